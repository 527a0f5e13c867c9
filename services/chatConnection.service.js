import { useQueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { HISTORY_KEY, INBOX_PATH, UNREAD_PATH } from './chat.service';
import { NOTIFICATIONS_PATH, presentNotification } from './notifications.service';
import { useAccount } from '../context/AccountContext';
import { startChatConnection } from '../sync/chatConnection';
import { getSocket } from '../sync/chatSocket';

// A burst of events causes at most one reload in this time.
const RELOAD_INTERVAL_MS = 500;

/** Creates the socket listener that presents notifications and reloads what an event outdated. */
function createEventListener(account, queryClient) {
  const createReload = (isAffected, onReload) =>
    throttle(async () => {
      onReload?.();
      const filters = { predicate: ({ queryKey }) => isAffected(queryKey[0]) };
      // Invalidation alone keeps a first load that is in flight, which may predate the event.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
    }, RELOAD_INTERVAL_MS);
  const reloads = {
    counts: createReload((key) => [INBOX_PATH, UNREAD_PATH].includes(key)),
    threads: createReload((key) => [INBOX_PATH, UNREAD_PATH, HISTORY_KEY].includes(key)),
    notifications: createReload((key) => key === NOTIFICATIONS_PATH),
    everything: createReload((key) => key !== 'local', account.sync.synchronize),
  };

  let lastHeartbeat = null;
  function handleHeartbeat(heartbeat) {
    // Any event may have been missed before a socket's first heartbeat.
    const isFirst = lastHeartbeat === null;
    if (isFirst || heartbeat.latest_notification_id !== lastHeartbeat.latest_notification_id) {
      reloads.everything();
    } else if (heartbeat.inbox_version !== lastHeartbeat.inbox_version) {
      reloads.threads();
    }
    lastHeartbeat = heartbeat;
  }

  const handlers = {
    heartbeat: handleHeartbeat,
    'socket.closed': () => (lastHeartbeat = null),
    'message.new': reloads.counts,
    'message.read': reloads.counts,
    'notification.seen': reloads.notifications,
    'notification.new'({ notification }) {
      reloads.everything();
      // If this fails, the reloaded list presents it.
      Promise.allSettled([presentNotification(account, notification)]);
    },
  };
  return {
    handleEvent: (event) => handlers[event.type]?.(event),
    cancelReloads: () => Object.values(reloads).forEach((reload) => reload.cancel()),
  };
}

/** Keeps the account's socket open, and the screens' data current, while the caller is mounted. */
export function useChatConnection() {
  const account = useAccount();
  const queryClient = useQueryClient();
  useEffect(() => {
    const socket = getSocket(account);
    const { handleEvent, cancelReloads } = createEventListener(account, queryClient);
    const unsubscribe = socket.subscribe(handleEvent);
    const stopConnection = startChatConnection(account);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') socket.connect();
    });
    return () => {
      appStateSubscription.remove();
      stopConnection();
      unsubscribe();
      cancelReloads();
    };
  }, [account, queryClient]);
}
