import { createContext, useContext } from 'react';

export const LockContext = createContext(false);

/** Returns whether the PIN pad covers the screens, which stay mounted below it. */
export const useIsLocked = () => useContext(LockContext);
