export function ShiftLogSection() {
  return null;
}
