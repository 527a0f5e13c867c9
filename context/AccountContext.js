import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** Returns the signed-in account: `{ userId, store, sync, api, device }`. */
export const useAccount = () => useContext(AccountContext);
