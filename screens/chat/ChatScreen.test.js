import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ChatScreen } from './ChatScreen';
import { catchUpThread } from '../../sync/chatHistory';
import { getDraftKey } from '../../sync/chatOutbox';
import { getSocket } from '../../sync/chatSocket';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { DEPOT_ID, USER_ID } from '../../test/builders';
import { OWN_ADDRESS, buildMessage, buildMessages, mockHistory } from '../../test/chat';
import { renderScreen } from '../../test/renderScreen';

const OWN_FIELDS = { sender_id: USER_ID, sender_role: 'driver' };

const renderChat = (history, { mockServer, ...options } = {}) =>
  renderScreen(ChatScreen, {
    now: '2027-01-11T19:00+11:00',
    mockServer(server) {
      if (history) mockHistory(server, history);
      mockServer?.(server);
    },
    ...options,
  });

const typeMessage = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

async function sendMessage(text) {
  await typeMessage(text);
  fireEvent.press(getSendButton());
}

function openSocket(account) {
  getSocket(account).connect();
  FakeWebSocket.latest.receiveHeartbeat();
}

const refuseMessages = (server) =>
  server.onPost('/chat/messages').reply(409, { code: 'depot_changed', message: 'Wrong depot.' });

afterEach(() => {
  delete globalThis.notificationPermissions;
  act(() => focusManager.setFocused(undefined));
});

it('invites the first message', async () => {
  await renderChat({ messages: [] });

  expect(await screen.findByText('Message your depot admin')).toBeOnTheScreen();
});

it('offers a retry when the history fails to load', async () => {
  await renderChat(null, {
    mockServer: (server) => server.onGet(/messages$/).reply(400, { message: 'Not now.' }),
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('says that nobody will see messages when the depot has no admin', async () => {
  await renderChat(null, {
    mockServer: (server) =>
      server.onGet('/profile/depot').reply(200, { id: DEPOT_ID, has_admin: false }),
  });

  expect(await screen.findByText(/nobody will see your messages/)).toBeOnTheScreen();
});

it('asks a driver who is in no depot to choose one', async () => {
  await renderChat(null, { profile: { depot_id: null } });

  expect(await screen.findByText('You aren’t in a depot')).toBeOnTheScreen();
});

it('separates days in the driver’s time zone', async () => {
  await renderChat({
    messages: [
      buildMessage(1, { sent_at: '2027-01-10T12:59:00Z' }),
      buildMessage(2, { sent_at: '2027-01-10T13:00:00Z' }),
    ],
  });

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

it('marks the driver’s messages as read, delivered and sent', async () => {
  await renderChat({
    messages: [1, 2, 3].map((sequence) => buildMessage(sequence, OWN_FIELDS)),
    thread: { admin_read_sequence: 1, admin_delivered_sequence: 2 },
  });

  const marks = await screen.findAllByText(/^17:48/);

  expect(marks.map((mark) => mark.props.children)).toEqual([
    '17:48 · Sent',
    '17:48 · Delivered',
    '17:48 · Read',
  ]);
});

it('marks a message written offline', async () => {
  await renderChat(null, { isOnline: false });

  await sendMessage('Which bay?');

  expect(await screen.findByText('offline – will send')).toBeOnTheScreen();
});

it('queues one message when Send is tapped twice', async () => {
  const { store } = await renderChat(null, { isOnline: false });
  await typeMessage('Which bay?');
  const sendButton = getSendButton();

  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  await screen.findByText('offline – will send');
  expect(await store.list('message')).toHaveLength(1);
});

it('names the limit and disables Send past 4,000 characters', async () => {
  await renderChat({ messages: [] });

  await typeMessage('a'.repeat(4002));

  expect(screen.getByText('A message holds 4,000 characters. Remove 2.')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

it('stores the draft as it is typed', async () => {
  const { store } = await renderChat({ messages: [] });

  await typeMessage('Half a th');

  await waitFor(async () =>
    expect((await store.getValue(getDraftKey(OWN_ADDRESS))).body).toBe('Half a th'),
  );
});

it('queues the photo of a restored draft with its message', async () => {
  const draft = { body: '', photo: { id: 'photo-1', width: 1600, height: 1200 } };
  const { store } = await renderChat(null, {
    prepare: ({ store }) => store.setValue(getDraftKey(OWN_ADDRESS), draft),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Send' }));

  await screen.findByRole('button', { name: 'View photo' });
  expect(await store.list('photo')).toMatchObject([{ id: 'photo-1' }]);
});

it('shows why a message was refused', async () => {
  await renderChat({ messages: [] }, { mockServer: refuseMessages });

  await sendMessage('Which bay?');

  expect(await screen.findByText('Wrong depot.')).toBeOnTheScreen();
});

it('deletes a refused message after confirmation', async () => {
  await renderChat({ messages: [] }, { mockServer: refuseMessages });
  await sendMessage('Which bay?');

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete message' }));

  expect(await screen.findByText('Message your depot admin')).toBeOnTheScreen();
});

it('fetches earlier messages on scrolling to the oldest one', async () => {
  await renderChat({ messages: buildMessages(5000) });
  await screen.findByText('Message 5000');

  fireEvent(screen.getByTestId('message-list'), 'endReached');

  await waitFor(() => expect(screen.getByTestId('message-list').props.data).toHaveLength(100));
});

it('reads one page of 5,000 stored messages', async () => {
  await renderChat(null, { records: { message: buildMessages(5000) }, isOnline: false });

  expect((await screen.findByTestId('message-list')).props.data).toHaveLength(50);
});

it('reports the latest reply as read', async () => {
  await renderChat({ messages: buildMessages(2) }, { prepare: openSocket });

  await waitFor(() =>
    expect(FakeWebSocket.latest.sentEvents).toEqual([
      { type: 'message.read', ...OWN_ADDRESS, sequence: 2 },
    ]),
  );
});

it('reports nothing as read while the app is in the background', async () => {
  focusManager.setFocused(false);
  const { store } = await renderChat(
    { messages: buildMessages(2) },
    {
      async prepare(account) {
        await catchUpThread(account, USER_ID);
        openSocket(account);
      },
    },
  );

  await screen.findByText('Message 2');
  await act(() => store.list('message'));

  expect(FakeWebSocket.latest.sentEvents).toEqual([]);
});

it('asks for notification permission after the first message', async () => {
  globalThis.notificationPermissions = { canNotify: false, canAskAgain: true };
  await renderChat({ messages: [] });

  await sendMessage('Which bay?');

  await waitFor(() => expect(globalThis.notificationPermissions.canNotify).toBe(true));
});
