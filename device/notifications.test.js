import * as IntentLauncher from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import * as notifications from './notifications';

jest.mock('expo', () => ({
  requireOptionalNativeModule: () => ({ canScheduleExactAlarms: () => false }),
}));
jest.mock('expo-application', () => ({ applicationId: 'au.dutyline.app' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'exact-alarm-settings' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  getNotificationChannelAsync: jest.fn(async () => null),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
}));

it('schedules with a date trigger and the given identifier', async () => {
  await notifications.schedule({ id: 'a', time: 1000, title: 'T', body: 'B', data: { key: 1 } });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'T', body: 'B', data: { key: 1 }, sound: true },
    trigger: { type: 'date', date: 1000, channelId: 'shift-reminders' },
  });
});

describe('listScheduled', () => {
  const FUTURE_TIME = Date.parse('2100-01-01T00:00:00Z');

  function mockRequest({ platform, id, time }) {
    jest.replaceProperty(Platform, 'OS', platform);
    const trigger =
      platform === 'android' ? { type: 'date', value: time } : { type: 'timeInterval' };
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: id, content: { data: { key: 1 } }, trigger },
    ]);
  }

  const presetPlatform = Platform.OS;
  afterEach(() => jest.replaceProperty(Platform, 'OS', presetPlatform));

  it('lists the data of a notification from an earlier launch on iOS', async () => {
    mockRequest({ platform: 'ios', id: 'earlier' });

    expect(await notifications.listScheduled()).toEqual([{ id: 'earlier', data: { key: 1 } }]);
  });

  it('omits the data of a notification from an earlier launch on Android', async () => {
    mockRequest({ platform: 'android', id: 'earlier', time: FUTURE_TIME });

    expect(await notifications.listScheduled()).toEqual([{ id: 'earlier', data: null }]);
  });

  it('lists the data of a notification from this launch on Android', async () => {
    mockRequest({ platform: 'android', id: 'current', time: FUTURE_TIME });
    await notifications.schedule({ id: 'current', time: FUTURE_TIME });

    expect(await notifications.listScheduled()).toEqual([{ id: 'current', data: { key: 1 } }]);
  });

  it('omits an overdue notification on Android', async () => {
    mockRequest({ platform: 'android', id: 'overdue', time: 1000 });

    expect(await notifications.listScheduled()).toEqual([]);
  });
});

it('reports a blocked channel as unable to notify', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await notifications.getPermissions()).toMatchObject({
    canNotify: false,
    canAskAgain: false,
  });
});

it('reports denied exact alarms on Android only', async () => {
  const { areAlarmsExact } = await notifications.getPermissions();

  expect(areAlarmsExact).toBe(Platform.OS === 'ios');
});

it('opens the exact alarm setting of this app', async () => {
  await notifications.openExactAlarmSettings();

  expect(IntentLauncher.startActivityAsync).toHaveBeenCalledWith('exact-alarm-settings', {
    data: 'package:au.dutyline.app',
  });
});

it('creates its channel before it asks for permission', async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementationOnce(() => calls.push('channel'));
  Notifications.requestPermissionsAsync.mockImplementationOnce(() => calls.push('permission'));

  await notifications.requestPermission();

  expect(calls).toEqual(['channel', 'permission']);
});

it('removes both pending and presented notifications', async () => {
  await notifications.cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
