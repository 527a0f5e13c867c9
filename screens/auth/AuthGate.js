export function AuthGate({ children }) {
  return children;
}
