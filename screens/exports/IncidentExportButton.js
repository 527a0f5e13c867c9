export function IncidentExportButton() {
  return null;
}
