// The app's real store and sync engine in Node, with a network that a test controls.
import { AxiosError, getAdapter } from 'axios';

import { createApiClient } from '../../api/client';
import { loadCredentials } from '../../api/credentials';
import { openAccount } from '../../sync/account';
import { createCoreDevice } from '../../test/coreDevice';

const sendRequest = getAdapter('http');
const createNetworkError = (config) => new AxiosError('Network Error', 'ERR_NETWORK', config);

/** Set `phone.network` to `online`, `offline` or `losing_responses`. */
export async function openHeadlessPhone({ apiUrl }, user) {
  const device = createCoreDevice();
  const credentials = await loadCredentials(device.secureStorage);
  await credentials.replace({ user_id: user.id, token: user.token });
  const phone = { network: 'online', credentials };

  async function launch() {
    const launchState = { isKilled: false };
    const api = createApiClient({ apiUrl, credentials });
    api.defaults.proxy = false;
    api.defaults.adapter = async (config) => {
      if (phone.network === 'offline' || launchState.isKilled) throw createNetworkError(config);
      const response = await sendRequest(config);
      if (phone.network !== 'online' || launchState.isKilled) throw createNetworkError(config);
      return response;
    };
    const account = await openAccount({ api, apiUrl, credentials, device }, user.id);
    phone.account = account;
    phone.store = account.store;
    phone.synchronize = account.sync.synchronize;
    phone.kill = () => {
      launchState.isKilled = true;
      return account.close();
    };
  }

  /** Kills the app, so that a request in flight reaches the server but is never answered. */
  phone.relaunch = async () => {
    await phone.kill();
    await launch();
    phone.synchronize();
  };

  await launch();
  await phone.synchronize();
  return phone;
}
