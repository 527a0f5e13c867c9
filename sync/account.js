import { createRecordStore } from './recordStore';
import { createSyncEngine } from './syncEngine';
import { openDatabase } from '../database/database';

/**
 * Opens one user's local data. The result has `userId`, `store` and `sync`, beside the runtime's
 * `api`, `apiUrl`, `credentials` and `device`. Functions in `closeCallbacks` run when it closes.
 */
export async function openAccount({ api, apiUrl, credentials, device }, userId) {
  const database = await openDatabase(device.sqlite, userId);
  const store = createRecordStore({ database, createId: device.crypto.createId });
  const account = { api, apiUrl, credentials, device, userId, store, closeCallbacks: [] };
  account.sync = createSyncEngine(account);
  account.close = () => {
    account.sync.stop();
    account.closeCallbacks.forEach((callback) => callback());
    return database.close();
  };
  return account;
}
