import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { NotificationListener } from './NotificationListener';
import { useTabBadges } from './useTabBadges';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { USER_ID } from '../../test/builders';
import { buildNotification, mockNotifications } from '../../test/chat';
import { renderScreen } from '../../test/renderScreen';

const SWAP_SCREEN = { name: 'SwapDetail', params: { swapId: 'swap-1' } };

function ListenerWithBadges() {
  return (
    <>
      <NotificationListener />
      <Text>{JSON.stringify(useTabBadges())}</Text>
    </>
  );
}

const renderListener = (notifications = []) =>
  renderScreen(ListenerWithBadges, {
    routes: { SwapDetail: null, Swaps: null },
    mockServer(server) {
      mockNotifications(server, notifications);
      server.onGet('/chat/unread').reply(200, { chat: 3, inbox: 0 });
      server.onPost('/notifications/seen').reply(204);
      server.onPut('/auth/sessions/current').reply(204);
    },
  });

beforeEach(() => {
  globalThis.sentNotifications = [];
});

it('presents a notification that arrives over the socket', async () => {
  await renderListener();

  act(() =>
    FakeWebSocket.latest.receiveEvent({
      type: 'notification.new',
      notification: buildNotification('1'),
    }),
  );

  await waitFor(() =>
    expect(globalThis.sentNotifications).toEqual([
      { userId: USER_ID, title: 'Title 1', body: 'Body 1', screen: SWAP_SCREEN },
    ]),
  );
});

it('presents a notification that only a heartbeat reveals', async () => {
  const notifications = [];
  await renderListener(notifications);
  act(() => FakeWebSocket.latest.receiveHeartbeat());
  await screen.findByText(/"Chat":3/);
  notifications.push(buildNotification('1'));

  act(() => FakeWebSocket.latest.receiveHeartbeat({ latest_notification_id: '1' }));

  await waitFor(() => expect(globalThis.sentNotifications).toHaveLength(1));
});

it('counts unseen notifications and unread messages by tab', async () => {
  await renderListener([
    buildNotification('1'),
    buildNotification('2'),
    buildNotification('3', { kind: 'fault_update' }),
    buildNotification('4', { kind: 'message' }),
  ]);

  expect(await screen.findByText('{"Swaps":2,"Log":1,"Chat":3,"Inbox":0}')).toBeOnTheScreen();
});

it.each([{ name: 'Swaps' }, SWAP_SCREEN])('marks a swap seen on $name', async (route) => {
  const { navigation, server } = await renderListener([
    buildNotification('1'),
    buildNotification('2', { kind: 'fault_update' }),
  ]);

  act(() => navigation.navigate(route.name, route.params));

  await waitFor(() => expect(server.history.post).toMatchObject([{ data: '{"ids":["1"]}' }]));
});

it('opens the screen of a tapped notification', async () => {
  const { navigation } = await renderListener();

  act(() => globalThis.tapNotification({ userId: USER_ID, screen: SWAP_SCREEN }));

  expect(navigation.getCurrentRoute()).toMatchObject(SWAP_SCREEN);
});

it('opens the screen of the notification that launched the app', async () => {
  globalThis.launchNotification = { userId: USER_ID, screen: SWAP_SCREEN };

  const { navigation } = await renderListener();

  await waitFor(() => expect(navigation.getCurrentRoute()).toMatchObject(SWAP_SCREEN));
});

it('ignores a tapped notification of another account', async () => {
  const { navigation } = await renderListener();

  act(() => globalThis.tapNotification({ userId: 'other-user', screen: SWAP_SCREEN }));

  expect(navigation.getCurrentRoute().name).toBe('Subject');
});

it('records the installation', async () => {
  const { server } = await renderListener();

  await waitFor(() => expect(server.history.put).toHaveLength(1));
  expect(JSON.parse(server.history.put[0].data).device_name).toBe('Browser preview');
});
