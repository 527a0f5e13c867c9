import pick from 'lodash/pick';

import { getBackoffDelay } from './backoff';
import { UserError } from '../api/errors';
import { createSocketClient } from '../api/socket';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const WIRE_FIELDS = ['depot_id', 'thread_driver_id', 'body', 'photo_id'];

const socketsByAccount = new WeakMap();

/** Returns the account's one socket client, which stays closed until something connects it. */
export function getSocket(account) {
  if (!socketsByAccount.has(account)) {
    const socket = createSocketClient({
      apiUrl: account.apiUrl,
      getToken() {
        const { token, user_id } = account.credentials.getValue();
        return user_id === account.userId ? token : null;
      },
      getReconnectDelay: getBackoffDelay,
    });
    account.closeCallbacks.push(() => socket.disconnect());
    socketsByAccount.set(account, socket);
  }
  return socketsByAccount.get(account);
}

function sendOverSocket(socket, message) {
  return new Promise((resolve, reject) => {
    // A socket that does not answer is dead, and closing it rejects this promise.
    const timer = setTimeout(socket.reconnectLater, ACKNOWLEDGEMENT_TIMEOUT_MS);
    const unsubscribe = socket.subscribe((event) => {
      if (event.type === 'message.sent' && event.message.id === message.id) {
        resolve(event.message);
      } else if (event.type === 'error' && event.message_id === message.id) {
        reject(new UserError(event.error.message));
      } else if (event.type === 'socket.closed') {
        reject(new Error(`The socket closed before message ${message.id} was acknowledged`));
      } else {
        return;
      }
      clearTimeout(timer);
      unsubscribe();
    });
    socket.send({ type: 'message.send', message });
  });
}

/** Sends a queued message. It uses HTTP while the socket is closed, as in the background task. */
export async function uploadMessage({ record_id, fields }, account) {
  const message = { id: record_id, ...pick(fields, WIRE_FIELDS) };
  const socket = getSocket(account);
  if (socket.status.getValue() === 'open') return sendOverSocket(socket, message);
  const response = await account.api.post('/chat/messages', message, { userId: account.userId });
  return response.data;
}
