export function ProfileGate({ children }) {
  return children;
}
