import { createSocketClient } from './socket';
import { FakeWebSocket } from '../test/FakeWebSocket';

function connectClient() {
  const client = createSocketClient({
    apiUrl: 'https://api.test',
    getToken: () => 'test-token',
    getReconnectDelay: (failureCount) => failureCount * 1000,
  });
  client.connect();
  return client;
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it('connects to /ws over TLS with the token', () => {
  connectClient();

  expect(FakeWebSocket.latest.url).toBe('wss://api.test/ws?token=test-token');
});

it('sends nothing before the first heartbeat', () => {
  const client = connectClient();

  expect(client.send({ type: 'message.read' })).toBe(false);
});

it('waits longer after each failed connection', () => {
  connectClient();
  FakeWebSocket.latest.receiveClose();
  jest.advanceTimersByTime(1000);
  FakeWebSocket.latest.receiveClose();

  jest.advanceTimersByTime(1999);
  expect(FakeWebSocket.instances).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(FakeWebSocket.instances).toHaveLength(3);
});

it('resets the backoff once a connection succeeds', () => {
  connectClient();
  FakeWebSocket.latest.receiveClose();
  jest.advanceTimersByTime(1000);
  FakeWebSocket.latest.receiveHeartbeat();

  FakeWebSocket.latest.receiveClose();
  jest.advanceTimersByTime(1000);

  expect(FakeWebSocket.instances).toHaveLength(3);
});

it('closes a socket that has had no heartbeat for 45 s', () => {
  const client = connectClient();
  FakeWebSocket.latest.receiveHeartbeat();

  jest.advanceTimersByTime(45_000);

  expect(client.status.getValue()).toBe('closed');
  expect(FakeWebSocket.latest.isClosed).toBe(true);
});

it('stays open while heartbeats arrive', () => {
  const client = connectClient();

  for (let count = 0; count < 5; count += 1) {
    FakeWebSocket.latest.receiveHeartbeat();
    jest.advanceTimersByTime(20_000);
  }

  expect(client.status.getValue()).toBe('open');
});

it('does not reconnect after disconnect', () => {
  const client = connectClient();
  FakeWebSocket.latest.receiveClose();

  client.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('closes a socket whose handshake completes after a disconnect', () => {
  connectClient().disconnect();

  FakeWebSocket.latest.completeHandshake();

  expect(FakeWebSocket.latest.isClosed).toBe(true);
});
