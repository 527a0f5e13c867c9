import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useLocalMutation, useLocalQuery } from './localQuery';
import { useServerPages } from './pagedQuery';
import { deletePhotoFiles } from './photos.service';
import { useSettings } from './profile.service';
import { useIsOnline } from './sync.service';
import { useAccount } from '../context/AccountContext';
import { getThreadRole } from '../domain/chat';
import {
  catchUpThread,
  fetchMessagePage,
  getThreadStateKey,
  loadThread,
} from '../sync/chatHistory';
import { getDraftKey, queueMessage } from '../sync/chatOutbox';
import { reportDelivery, reportRead } from '../sync/chatReceipts';
import { getSocket } from '../sync/chatSocket';
import { discardUpload } from '../sync/outboxReview';

const PAGE_SIZE = 50;

export const INBOX_PATH = '/chat/threads';
export const UNREAD_PATH = '/chat/unread';
export const HISTORY_KEY = 'chatHistory';

function useSocketStatus() {
  const { status } = getSocket(useAccount());
  return useSyncExternalStore(status.subscribe, status.getValue);
}

export function useIsChatOffline() {
  const isOnline = useIsOnline();
  return useSocketStatus() === 'closed' || !isOnline;
}

/** Returns the address of the thread that `driverId` has at the user's depot. */
export function useThreadAddress(driverId) {
  const depotId = useSettings().profile.depot_id;
  return useMemo(() => ({ depot_id: depotId, driver_id: driverId }), [depotId, driverId]);
}

/**
 * Reads the end of a thread from SQLite and fetches what that part lacks. `local.data` is
 * `{ thread, messages }`, and `remote` is the request that is loading or that failed.
 */
export function useThread(address) {
  const account = useAccount();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const local = useLocalQuery({
    key: ['thread', address, limit],
    topics: ['message', getThreadStateKey(address)],
    load: () => loadThread(account, address, limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const latestPage = useQuery({
    queryKey: [HISTORY_KEY, address],
    queryFn: () => catchUpThread(account, address.driver_id),
  });
  const cursor = local.data?.missingSequence ?? null;
  const missingPage = useQuery({
    queryKey: [HISTORY_KEY, address, cursor],
    queryFn: async () => (await fetchMessagePage(account, address.driver_id, cursor)).next_cursor,
    enabled: cursor !== null,
    gcTime: 0,
  });
  return {
    local,
    remote: cursor === null ? latestPage : missingPage,
    hasMissingMessages: cursor !== null,
    loadOlder() {
      if (local.data?.messages.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}

/** Reports the other side's messages as read while `isVisible`. */
export function useReadReceipts(address, { thread, messages } = {}, isVisible) {
  const account = useAccount();
  const queryClient = useQueryClient();
  const role = getThreadRole(address, account.userId);
  const sequence = messages?.find((message) => message.sender_role !== role)?.sequence;
  const isUnread = sequence > (thread?.[`${role}_read_sequence`] ?? 0);
  // A receipt is lost if the socket was already dead, so reconnecting reports it again.
  const socketStatus = useSocketStatus();
  useEffect(() => {
    if (!isVisible || !isUnread) return;
    Promise.allSettled([reportRead(account, address, sequence)]);
    // Clears the badge while offline too.
    if (role === 'driver') queryClient.setQueryData([UNREAD_PATH], (old) => ({ ...old, chat: 0 }));
  }, [account, address, isUnread, isVisible, queryClient, role, sequence, socketStatus]);
}

/** Reads the thread's draft once. It is not cached, because the composer then changes it. */
export const useStoredDraft = (address) =>
  useLocalQuery({
    key: ['draft', address],
    topics: [],
    load: ({ store }) => store.getValue(getDraftKey(address)),
    gcTime: 0,
  });

export const useSendMessage = () => useLocalMutation(queueMessage);

/** Deletes an unsent message, and its photo unless the server has that already. */
export function useDiscardMessage() {
  const account = useAccount();
  return useMutation({
    async mutationFn({ id, photo_id }) {
      await discardUpload(account.store, { record_type: 'message', record_id: id });
      if (!photo_id) return;
      await discardUpload(account.store, { record_type: 'photo', record_id: photo_id });
      await deletePhotoFiles(account, [{ id: photo_id }]);
    },
  });
}

/** Pages the depot's threads, and reports the messages that they preview as delivered. */
export function useInbox() {
  const account = useAccount();
  const query = useServerPages(INBOX_PATH);
  const socketStatus = useSocketStatus();
  useEffect(() => {
    for (const { thread, unread_count } of query.data ?? []) {
      if (unread_count > 0) reportDelivery(account, thread, thread.last_sequence);
    }
  }, [account, query.data, socketStatus]);
  return query;
}

/** `data` is `{ chat, inbox }`. */
export function useUnreadCounts() {
  const { api } = useAccount();
  return useQuery({
    queryKey: [UNREAD_PATH],
    queryFn: async ({ signal }) => (await api.get(UNREAD_PATH, { signal })).data,
  });
}

export function useMemberSearch(search) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['/chat/members', search],
    queryFn: async ({ signal }) =>
      (await api.get('/chat/members', { params: { search }, signal })).data,
    placeholderData: keepPreviousData,
  });
}
