// Changes to the account itself. Unlike the driver's records, these need a connection.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { UserError, getErrorCode } from '../api/errors';
import { useAccount } from '../context/AccountContext';
import { getDatePart } from '../domain/calendar';
import { deriveRecordId } from '../domain/recordIds';
import { TIME_ZONE_BY_STATE, instantToWallClock } from '../domain/timeZone';
import { listUploads } from '../sync/outboxReview';

const SESSIONS_QUERY_KEY = ['/auth/sessions'];
const DEPOT_RECORD_TYPES = ['bus_check', 'incident', 'message'];

const hasQueuedDepotRecords = async (store) =>
  (await listUploads(store)).some(
    (upload) => DEPOT_RECORD_TYPES.includes(upload.record_type) && !upload.error_message,
  );

/** A check, incident or message that uploads after its driver has left reaches no admin. */
async function uploadDepotRecords({ store, sync }) {
  if (!(await hasQueuedDepotRecords(store))) return;
  await sync.synchronize();
  if (await hasQueuedDepotRecords(store)) {
    throw new UserError(
      'A check, incident or message is still waiting to upload to your current depot. Check Uploads, then try again.',
    );
  }
}

async function joinDepot(account, depotId) {
  const { api, credentials, store, userId } = account;
  const previousProfile = await store.get('profile', userId);
  if (previousProfile.depot_id === depotId) return;
  if (previousProfile.depot_id) await uploadDepotRecords(account);
  const { data: profile } = await api.put('/profile/depot', { depot_id: depotId });
  await store.write((writer) => writer.cache('profile', [profile]));
  // The server revokes every session of an admin whose role ends.
  if (profile.role !== previousProfile.role) await credentials.update({ token: null });
}

export function useJoinDepot() {
  const account = useAccount();
  return useMutation({ mutationFn: (depotId) => joinDepot(account, depotId) });
}

function buildFirstRateTable(userId, rates) {
  const today = getDatePart(
    instantToWallClock(Date.now(), TIME_ZONE_BY_STATE[rates.holiday_state]),
  );
  return { ...rates, id: deriveRecordId(userId, 'rate_table', today), effective_from: today };
}

/** Takes `{ depotId, profile, rates }`, where `rates` is null for someone who does not drive. */
export function useFinishProfileSetup() {
  const account = useAccount();
  return useMutation({
    async mutationFn({ depotId, profile, rates }) {
      await joinDepot(account, depotId);
      await account.store.write(async (writer) => {
        await writer.update('profile', account.userId, profile);
        if (rates) await writer.upsert('rate_table', buildFirstRateTable(account.userId, rates));
      });
    },
  });
}

export function useSessions() {
  const { api } = useAccount();
  return useQuery({
    queryKey: SESSIONS_QUERY_KEY,
    queryFn: async () => (await api.get('/auth/sessions')).data,
  });
}

export function useSignOutDevice() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sessionId) =>
      api.delete(`/auth/sessions/${sessionId}`).catch((error) => {
        if (getErrorCode(error) !== 'not_found') throw error;
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY }),
  });
}

/** Takes the runtime. `AuthGate` then erases this phone's copy. */
export async function deleteAccount({ api, credentials }, pin) {
  await api.post('/auth/delete-account', { pin });
  await credentials.update({ token: null, is_deleted: true });
}
