import { createContext, useContext, useSyncExternalStore } from 'react';

export const RuntimeContext = createContext(null);

/** Returns `{ api, apiUrl, credentials, device }`. */
export const useRuntime = () => useContext(RuntimeContext);

export const useDevice = () => useRuntime().device;

export function useCredentials() {
  const { credentials } = useRuntime();
  return useSyncExternalStore(credentials.subscribe, credentials.getValue);
}
