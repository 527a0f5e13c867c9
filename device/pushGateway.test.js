import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { register, send, setVisibleScreenPredicate, subscribeToTaps } from './pushGateway';

jest.mock('expo-device', () => ({ modelName: 'Test Phone' }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
const data = { userId: 'user-1', screen: { name: 'Chat' } };
const notification = { request: { content: { data } } };

beforeEach(jest.clearAllMocks);

it('describes the installation', async () => {
  expect(await register()).toEqual({ platform: Platform.OS, device_name: 'Test Phone' });
});

it('presents at once on its own channel', async () => {
  await send('user-1', 'Depot admin', 'Bay 4', { name: 'Chat' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Depot admin', body: 'Bay 4', sound: true, data },
    trigger: { channelId: 'depot-updates' },
  });
});

it('presents nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await send('user-1', 'Depot admin', 'Bay 4');

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it.each([
  ['Roster', true],
  ['Chat', false],
])('while %s is visible, sets shouldShowBanner to %s', async (visibleName, expected) => {
  setVisibleScreenPredicate((screen) => screen.name === visibleName);

  expect((await handleNotification(notification)).shouldShowBanner).toBe(expected);
});

it('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const listener = jest.fn();

  subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification });

  expect(listener.mock.calls).toEqual([[data]]);
});
