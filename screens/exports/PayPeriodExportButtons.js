export function PayPeriodExportButtons() {
  return null;
}
