import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InboxScreen } from './InboxScreen';
import { getSocket } from '../../sync/chatSocket';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { OTHER_USER_ID, buildMessage, buildThread } from '../../test/chat';
import { renderScreen } from '../../test/renderScreen';

const entry = {
  id: OTHER_USER_ID,
  driver: { id: OTHER_USER_ID, name: 'Night Driver', employee_id: 'N7700' },
  thread: buildThread({ driver_id: OTHER_USER_ID, last_sequence: 2 }),
  last_message: buildMessage(2, { sender_role: 'driver', body: 'Which bay?' }),
  unread_count: 2,
};

const renderInbox = (items, options) =>
  renderScreen(InboxScreen, {
    now: '2027-01-11T19:00+11:00',
    profile: { role: 'admin' },
    routes: { Thread: null },
    mockServer: (server) =>
      items && server.onGet('/chat/threads').reply(200, { items, next_cursor: null }),
    ...options,
  });

afterEach(() => delete globalThis.notificationPermissions);

it('shows each thread’s driver, unread count and latest message', async () => {
  await renderInbox([entry]);

  expect(
    await screen.findByRole('button', { name: 'Night Driver, 2 unread, 17:48, Which bay?' }),
  ).toBeOnTheScreen();
});

it('opens a thread', async () => {
  const { navigation } = await renderInbox([entry]);

  fireEvent.press(await screen.findByText('Night Driver'));

  expect(navigation.getCurrentRoute().params.driverId).toBe(OTHER_USER_ID);
});

it('reports unread messages as delivered', async () => {
  await renderInbox([entry], {
    prepare(account) {
      getSocket(account).connect();
      FakeWebSocket.latest.receiveHeartbeat();
    },
  });

  await waitFor(() =>
    expect(FakeWebSocket.latest.sentEvents).toMatchObject([
      { type: 'message.delivered', sequence: 2 },
    ]),
  );
});

it('offers to message a driver when there are no threads', async () => {
  await renderInbox([]);

  expect(await screen.findByRole('button', { name: 'Message a driver' })).toBeOnTheScreen();
});

it('says that it needs a connection', async () => {
  await renderInbox(null, { isOnline: false });

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});

it('offers to turn notifications on', async () => {
  globalThis.notificationPermissions = { canNotify: false, canAskAgain: true };
  await renderInbox([entry]);

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
});
