// Keeps the socket connected and applies its chat events to the store.
import { catchUpThread, getThreadStateKey, storeMessage, storeThreadState } from './chatHistory';
import { reportDelivery, sendReadReceipts } from './chatReceipts';
import { getSocket } from './chatSocket';
import { createRetryLoop } from './retryLoop';
import { isRefusal } from '../api/errors';
import { CLOSE_UNAUTHENTICATED } from '../api/socket';
import { SEQUENCE_FIELDS, getThreadRole } from '../domain/chat';

const isUpToDate = (state, serverState) =>
  state?.complete_sequence === serverState.last_sequence &&
  SEQUENCE_FIELDS.every((name) => state[name] === serverState[name]);

/** Opens the account's socket. Returns the function that closes it. */
export function startChatConnection(account) {
  const socket = getSocket(account);

  // Other drivers' threads catch up when an admin opens them.
  const ownThreadLoop = createRetryLoop(async () => {
    try {
      const state = await catchUpThread(account, account.userId);
      reportDelivery(account, state, state.complete_sequence);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
  });

  async function handleMessage({ message }) {
    const state = await storeMessage(account, message);
    const role = getThreadRole(state, account.userId);
    const hasGap = (state.complete_sequence ?? 0) < message.sequence;
    if (role === 'driver' && hasGap) ownThreadLoop.requestRun();
    else if (message.sender_role !== role) reportDelivery(account, state, message.sequence);
  }

  async function handleHeartbeat({ thread }) {
    if (!thread) return;
    const state = await account.store.getValue(getThreadStateKey(thread));
    if (isUpToDate(state, thread)) reportDelivery(account, state, state.complete_sequence);
    else ownThreadLoop.requestRun();
  }

  const handlers = {
    heartbeat: handleHeartbeat,
    'message.new': handleMessage,
    'message.delivered': ({ thread }) => storeThreadState(account, thread),
    'message.read': ({ thread }) => storeThreadState(account, thread),
    'socket.opened': () => Promise.all([sendReadReceipts(account), account.sync.synchronize()]),
    // The next request gets the 401 or 410 that ends the sign-in.
    'socket.closed': ({ code }) => code === CLOSE_UNAUTHENTICATED && account.sync.synchronize(),
  };
  // A failed handler leaves the store behind the server, which the next heartbeat detects.
  const unsubscribeFromSocket = socket.subscribe((event) =>
    Promise.allSettled([handlers[event.type]?.(event)]),
  );
  const unsubscribeFromNetwork = account.device.network.subscribe((isConnected) =>
    isConnected ? socket.connect() : socket.reconnectLater(),
  );
  socket.connect();

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromSocket();
    ownThreadLoop.stop();
    socket.disconnect();
  };
}
