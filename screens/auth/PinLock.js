export function PinLock({ children }) {
  return children;
}
