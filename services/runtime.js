import { createApiClient } from '../api/client';
import { loadCredentials } from '../api/credentials';
import { openAccount } from '../sync/account';

const runtimesByDevice = new WeakMap();

async function createRuntime({ device, apiUrl }) {
  const credentials = await loadCredentials(device.secureStorage);
  const api = createApiClient({ apiUrl, credentials });
  const runtime = { device, apiUrl, credentials, api, getAccount, closeAccount };

  let current = null;
  let lastClose = Promise.resolve();

  /** Closes the open account, which stops its sync. Its data stays on the phone. */
  function closeAccount() {
    if (current) lastClose = Promise.allSettled([current.account.then(({ close }) => close())]);
    current = null;
    return lastClose;
  }

  /** Returns the signed-in user's account, opening it on first use. */
  function getAccount() {
    const userId = credentials.getValue().user_id;
    if (current?.userId !== userId) {
      current = { userId, account: closeAccount().then(() => openAccount(runtime, userId)) };
      current.account.catch(closeAccount);
    }
    return current.account;
  }

  credentials.subscribe(({ token }) => {
    if (!token) closeAccount();
  });
  return runtime;
}

/** Returns the one runtime that the screens and the background task share. */
export function getRuntime({ device, apiUrl }) {
  if (!runtimesByDevice.has(device)) {
    const runtime = createRuntime({ device, apiUrl });
    runtimesByDevice.set(device, runtime);
    // Secure storage is unreadable until the phone's first unlock, so a failure is not cached.
    runtime.catch(() => runtimesByDevice.delete(device));
  }
  return runtimesByDevice.get(device);
}
