import { createEmitter, createObservable } from '../domain/observable';

const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 20 s.
const HEARTBEAT_TIMEOUT_MS = 45_000;

export const CLOSE_UNAUTHENTICATED = 4401;

function discardSocket(webSocket) {
  webSocket.onmessage = null;
  webSocket.onclose = null;
  // Android ignores `close()` during the handshake, and opens the socket anyway.
  webSocket.onopen = () => webSocket.close();
  webSocket.close();
}

/**
 * Creates the client of `/ws`. After `connect()` it reconnects until `disconnect()`, waiting
 * `getReconnectDelay(failureCount)` ms. `status` is `connecting` until the first attempt ends, then
 * `open` or `closed`. Subscribers get the server's events, `socket.opened` and `socket.closed`.
 */
export function createSocketClient({ apiUrl, getToken, getReconnectDelay }) {
  const status = createObservable('connecting');
  const { emit, subscribe } = createEmitter();
  let webSocket = null;
  let failureCount = 0;
  // The pending reconnection, or the timeout of the current socket.
  let timer;

  function setTimer(callback, delay) {
    clearTimeout(timer);
    timer = setTimeout(callback, delay);
  }

  function disconnect(code) {
    clearTimeout(timer);
    if (webSocket) discardSocket(webSocket);
    webSocket = null;
    status.setValue('closed');
    emit({ type: 'socket.closed', code });
  }

  function reconnectLater(code) {
    disconnect(code);
    failureCount += 1;
    setTimer(connect, getReconnectDelay(failureCount));
  }

  function handleFrame({ data }) {
    setTimer(reconnectLater, HEARTBEAT_TIMEOUT_MS);
    // The server accepts every handshake, so only its first event proves that the token is valid.
    if (status.getValue() !== 'open') {
      failureCount = 0;
      status.setValue('open');
      emit({ type: 'socket.opened' });
    }
    emit(JSON.parse(data));
  }

  /** Connects at once, unless a socket is already open or connecting. */
  function connect() {
    const token = getToken();
    if (webSocket || !token) return;
    webSocket = new WebSocket(
      `${apiUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`,
    );
    webSocket.onmessage = handleFrame;
    webSocket.onclose = ({ code }) => reconnectLater(code);
    // A `close` event follows every `error` event.
    webSocket.onerror = () => {};
    setTimer(reconnectLater, CONNECT_TIMEOUT_MS);
  }

  /** Returns whether the socket was open. That does not prove that `event` arrived. */
  function send(event) {
    if (status.getValue() !== 'open') return false;
    webSocket.send(JSON.stringify(event));
    return true;
  }

  return { status, subscribe, connect, disconnect, reconnectLater, send };
}
