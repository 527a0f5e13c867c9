// Email sign-in and the session. Every function takes the runtime.
import { useMutation, useQuery } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';

import { useRuntime } from '../context/RuntimeContext';
import { getDatabaseName } from '../database/database';

const TOKEN_RENEWAL_AGE_MS = 24 * 60 * 60 * 1000;

/**
 * What secure storage holds.
 * @typedef {object} Credentials
 * @property {string} installation_id The installation that wrote these credentials.
 * @property {string} [user_id] The last user to sign in, with their `email` and `employee_id`.
 * @property {string | null} [token]
 * @property {{ salt: string, hash: string, length: number } | null} [pin]
 * @property {number} [pin_failure_count]
 * @property {boolean} [is_biometric_unlock_enabled]
 * @property {object | null} [pending_sign_in] The `email` and `employee_id` that await a code, and
 *   when it was `requested_at`. It is stored because Android may end the app while email is open.
 * @property {'signed_out' | 'pin_lockout' | 'new_pin' | 'deleted'} [sign_out_reason] Absent when
 *   the server ended the session.
 * @property {string} [ended_session_id] A session that the server may not know has ended.
 * @property {boolean} [is_deleted] The account is deleted and its local data is not yet erased.
 */

/** Runs `action(runtime, variables)` as a mutation. */
export function useRuntimeMutation(action) {
  const runtime = useRuntime();
  // The variables may hold a PIN or a code, so the cache does not keep them.
  return useMutation({ mutationFn: (variables) => action(runtime, variables), gcTime: 0 });
}

/** Discards the credentials of an earlier installation, which iOS keeps after an uninstall. */
export function useInstallationCheck() {
  const { credentials, device } = useRuntime();
  return useQuery({
    queryKey: ['installation'],
    async queryFn() {
      const id = await device.installation.getId();
      if (credentials.getValue().installation_id !== id) {
        await credentials.replace({ installation_id: id });
      }
      return id;
    },
    staleTime: Infinity,
  });
}

export async function requestCode({ api, credentials }, { email, employee_id }) {
  await api.post('/auth/request-code', { email, employee_id });
  await credentials.update({ pending_sign_in: { email, employee_id, requested_at: Date.now() } });
}

export const cancelSignIn = ({ credentials }) =>
  credentials.update({ pending_sign_in: null, sign_out_reason: 'signed_out' });

async function eraseLocalData({ closeAccount, device }, userId) {
  await closeAccount();
  await device.notifications.cancelAll();
  await device.photoFiles.deleteUserDirectory(userId);
  // Deleting a missing database throws, and an interrupted erasure may have deleted it already.
  const databaseName = getDatabaseName(userId);
  await (await device.sqlite.openDatabase(databaseName)).closeAsync();
  await device.sqlite.deleteDatabase(databaseName);
}

/** Erases this phone's copy of a deleted account. It does nothing for any other account. */
export async function eraseDeletedAccount(runtime) {
  const { is_deleted, user_id, installation_id } = runtime.credentials.getValue();
  if (!is_deleted) return;
  await eraseLocalData(runtime, user_id);
  await runtime.credentials.replace({ installation_id, sign_out_reason: 'deleted' });
}

/** If the server is unreachable, the session stays listed until the next sign-in revokes it. */
function revokeSessionInBackground(api, sessionId, token) {
  const headers = { Authorization: `Bearer ${token}` };
  api.delete(`/auth/sessions/${sessionId}`, { headers }).catch(() => {});
}

export async function verifyCode(runtime, code) {
  const { api, credentials, device } = runtime;
  const previous = credentials.getValue();
  const { email, employee_id } = previous.pending_sign_in;
  const { data } = await api.post('/auth/verify', {
    email,
    employee_id,
    code,
    previous_user_id: previous.email === email ? previous.user_id : null,
  });

  const isSameUser = data.user_id === previous.user_id;
  if (data.is_previous_user_deleted) await eraseLocalData(runtime, previous.user_id);
  if (!isSameUser) await device.notifications.cancelAll();
  if (isSameUser && previous.ended_session_id) {
    revokeSessionInBackground(api, previous.ended_session_id, data.token);
  }
  await credentials.replace({
    installation_id: previous.installation_id,
    user_id: data.user_id,
    token: data.token,
    email,
    employee_id,
    is_biometric_unlock_enabled: isSameUser && previous.is_biometric_unlock_enabled,
  });
}

/** Forgets the token and the PIN, and keeps the user's local data for their next sign-in. */
async function endSession({ api, credentials }, changes) {
  const { token } = credentials.getValue();
  const sessionId = token ? jwtDecode(token).sid : null;
  await credentials.update({ token: null, pin: null, ended_session_id: sessionId, ...changes });
  if (token) revokeSessionInBackground(api, sessionId, token);
}

/** Ends the session and opens the code screen for the same email. */
export function requireEmailCode(runtime, reason) {
  const { email, employee_id } = runtime.credentials.getValue();
  return endSession(runtime, {
    sign_out_reason: reason,
    pending_sign_in: { email, employee_id, requested_at: null },
  });
}

export async function signOut(runtime) {
  await endSession(runtime, { sign_out_reason: 'signed_out', is_biometric_unlock_enabled: false });
  await runtime.device.notifications.cancelAll();
}

export async function renewTokenIfDue({ api, credentials }) {
  const { token } = credentials.getValue();
  if (!token || Date.now() - jwtDecode(token).iat * 1000 < TOKEN_RENEWAL_AGE_MS) return;
  const { data } = await api.post('/auth/renew');
  // The user may have signed out during the request.
  if (credentials.getValue().token === token) await credentials.update({ token: data.token });
}

/** Renews the token at launch, on reconnecting and on returning to the app. */
export function useSessionRenewal() {
  const runtime = useRuntime();
  useQuery({
    queryKey: ['session-renewal'],
    async queryFn() {
      await renewTokenIfDue(runtime);
      return null;
    },
    gcTime: 0,
  });
}
