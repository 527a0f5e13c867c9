import { CanceledError, create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Creates the axios client. A request with `userId` in its config is cancelled unless that user is
 * the one signed in, so that one user's queue is never sent with another's token.
 */
export function createApiClient({ apiUrl, credentials }) {
  const client = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  client.interceptors.request.use((config) => {
    const { token, user_id: signedInUserId } = credentials.getValue();
    if (config.userId && (!token || config.userId !== signedInUserId)) {
      throw new CanceledError(`User ${config.userId} is not signed in`);
    }
    if (token && !config.headers.Authorization) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });

  client.interceptors.response.use(undefined, async (error) => {
    const status = error.response?.status;
    const usedCurrentToken =
      error.config?.headers.Authorization === `Bearer ${credentials.getValue().token}`;
    if (usedCurrentToken && status === 401) await credentials.update({ token: null });
    if (usedCurrentToken && status === 410) {
      await credentials.update({ token: null, is_deleted: true });
    }
    throw error;
  });

  return client;
}
