import { waitFor } from '@testing-library/react-native';

import { startChatConnection } from './chatConnection';
import { catchUpThread, loadThread } from './chatHistory';
import { queueMessage } from './chatOutbox';
import { reportRead } from './chatReceipts';
import { FakeWebSocket } from '../test/FakeWebSocket';
import { createTestAccount } from '../test/account';
import { OWN_ADDRESS, buildMessage, buildMessages, buildThread, mockHistory } from '../test/chat';

let stopConnection;
afterEach(() => stopConnection?.());

/** Opens an account that has stored `history`, with a socket that is still connecting. */
async function connectAccount(history = { messages: [] }, mockServer) {
  const context = await createTestAccount({
    mockServer(server) {
      mockHistory(server, history);
      mockServer?.(server);
    },
  });
  await catchUpThread(context.account, context.account.userId);
  stopConnection = startChatConnection(context.account);
  return { ...context, socket: FakeWebSocket.latest };
}

const sendText = (account, body) =>
  account.store.write((writer) => queueMessage(writer, { address: OWN_ADDRESS, body }, account));

async function listBodies(account) {
  const { messages } = await loadThread(account, OWN_ADDRESS, 1000);
  return messages.map(({ body }) => body).reverse();
}

async function waitForSentMessage(socket) {
  await waitFor(() => expect(socket.sentEvents[0]?.type).toBe('message.send'));
  return socket.sentEvents[0].message;
}

it('stores the acknowledged message with its sequence number', async () => {
  const { account, store, socket } = await connectAccount();
  socket.receiveHeartbeat();
  await sendText(account, 'Which bay?');
  const message = await waitForSentMessage(socket);

  socket.receiveEvent({ type: 'message.sent', message: buildMessage(1, message) });

  await waitFor(async () =>
    expect(await store.list('message')).toMatchObject([{ sequence: 1, sync: 'uploaded' }]),
  );
});

it('resends an unacknowledged message with the same id after reconnecting', async () => {
  const { account, device, socket } = await connectAccount();
  socket.receiveHeartbeat();
  await sendText(account, 'Which bay?');
  const message = await waitForSentMessage(socket);

  socket.receiveClose();
  device.network.emit(true);
  FakeWebSocket.latest.receiveHeartbeat();

  expect(await waitForSentMessage(FakeWebSocket.latest)).toEqual(message);
});

it('marks a message that the socket refuses as needing attention', async () => {
  const { account, store, socket } = await connectAccount();
  socket.receiveHeartbeat();
  await sendText(account, 'Which bay?');
  const { id } = await waitForSentMessage(socket);

  socket.receiveEvent({ type: 'error', message_id: id, error: { message: 'Refused.' } });

  await waitFor(async () => expect((await store.get('message', id)).sync).toBe('needs_attention'));
});

it('sends queued messages in order over HTTP while the socket is closed', async () => {
  let sequence = 0;
  const { account, store } = await connectAccount(undefined, (server) =>
    server
      .onPost('/chat/messages')
      .reply(({ data }) => [200, buildMessage((sequence += 1), JSON.parse(data))]),
  );

  await sendText(account, 'First');
  await sendText(account, 'Second');
  await account.sync.synchronize();

  expect(await store.list('message')).toMatchObject([
    { sequence: 1, body: 'First' },
    { sequence: 2, body: 'Second' },
  ]);
});

it('reports an incoming message as delivered', async () => {
  const { socket } = await connectAccount();

  socket.receiveEvent({ type: 'message.new', message: buildMessage(1) });

  await waitFor(() =>
    expect(socket.sentEvents).toEqual([{ type: 'message.delivered', ...OWN_ADDRESS, sequence: 1 }]),
  );
});

it('fetches every page that a heartbeat shows was missed', async () => {
  const history = { messages: buildMessages(2) };
  const { account, socket } = await connectAccount(history);
  history.messages = buildMessages(120);

  socket.receiveHeartbeat({ thread: buildThread({ last_sequence: 120 }) });

  await waitFor(async () => expect(await listBodies(account)).toHaveLength(120));
});

it('fetches the gap before a message that arrives out of sequence', async () => {
  const history = { messages: buildMessages(1) };
  const { account, socket } = await connectAccount(history);
  history.messages = buildMessages(3);

  socket.receiveEvent({ type: 'message.new', message: buildMessage(3) });

  await waitFor(async () =>
    expect(await listBodies(account)).toEqual(['Message 1', 'Message 2', 'Message 3']),
  );
});

it('fetches one page of a 5,000-message thread on a new phone', async () => {
  const { account } = await connectAccount({ messages: buildMessages(5000) });

  expect(await listBodies(account)).toHaveLength(50);
});

it('replaces its history after the server is restored from a backup', async () => {
  const history = { messages: buildMessages(3) };
  const { account, socket } = await connectAccount(history);
  history.epoch = 'second';
  history.messages = [buildMessage(1), buildMessage(2, { id: 'new', body: 'After restore' })];

  socket.receiveHeartbeat({ thread: buildThread({ last_sequence: 2 }) });

  await waitFor(async () =>
    expect(await listBodies(account)).toEqual(['Message 1', 'After restore']),
  );
});

it('sends a read receipt from offline once the socket opens', async () => {
  const { account, socket } = await connectAccount({ messages: buildMessages(1) });
  await reportRead(account, OWN_ADDRESS, 1);

  socket.receiveHeartbeat();

  await waitFor(() =>
    expect(socket.sentEvents).toEqual([{ type: 'message.read', ...OWN_ADDRESS, sequence: 1 }]),
  );
});

it('ends the sign-in when the server closes the socket of a revoked token', async () => {
  const { runtime, socket } = await connectAccount(undefined, (server) =>
    server.onGet('/sync/pull').reply(401),
  );

  socket.receiveClose(4401);

  await waitFor(() => expect(runtime.credentials.getValue().token).toBeNull());
});

it('closes the socket with the account', async () => {
  const { runtime, socket } = await connectAccount();

  await runtime.closeAccount();

  expect(socket.isClosed).toBe(true);
});
