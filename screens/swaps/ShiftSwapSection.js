export function ShiftSwapSection() {
  return null;
}
