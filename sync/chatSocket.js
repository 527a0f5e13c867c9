import pick from 'lodash/pick';

import { getBackoffDelay } from './backoff';
import { uploadPhoto } from './photoUpload';
import { UserError, getErrorCode } from '../api/errors';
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
        reject(new UserError(event.error.message, { cause: event.error }));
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

/** Uses HTTP while the socket is closed, as it is in the background task. */
async function sendMessage(account, message) {
  const socket = getSocket(account);
  if (socket.status.getValue() === 'open') return sendOverSocket(socket, message);
  const response = await account.api.post('/chat/messages', message, { userId: account.userId });
  return response.data;
}

/** Sends a queued message and resolves with the server's row. The server ignores a resend. */
export async function uploadMessage({ record_id, fields }, account) {
  const message = { id: record_id, ...pick(fields, WIRE_FIELDS) };
  try {
    return await sendMessage(account, message);
  } catch (error) {
    // The server purges a photo that no record has claimed for weeks.
    if ((getErrorCode(error) ?? error.cause?.code) !== 'photo_missing') throw error;
    await uploadPhoto(account, message.photo_id);
    return sendMessage(account, message);
  }
}
