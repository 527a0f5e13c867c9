export function RestWarnings() {
  return null;
}
