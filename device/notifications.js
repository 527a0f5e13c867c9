// Schedules shift reminders.
import { requireOptionalNativeModule } from 'expo';
import * as Application from 'expo-application';
import * as IntentLauncher from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'shift-reminders';

const idsScheduledSinceLaunch = new Set();

// Android shows its permission prompt only once a channel exists. On iOS this does nothing.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Shift reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Resolves with `{ canNotify, canAskAgain, areAlarmsExact }`. */
export async function getPermissions() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  const isChannelBlocked = channel?.importance === Notifications.AndroidImportance.NONE;
  return {
    canNotify: granted && !isChannelBlocked,
    canAskAgain: canAskAgain && !granted,
    areAlarmsExact:
      Platform.OS !== 'android' ||
      Boolean(requireOptionalNativeModule('ExactAlarms')?.canScheduleExactAlarms()),
  };
}

export async function requestPermission() {
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

export const openNotificationSettings = () => Linking.openSettings();

export const openExactAlarmSettings = () =>
  IntentLauncher.startActivityAsync(IntentLauncher.ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Application.applicationId}`,
  });

/**
 * Resolves with `{ id, data }` for each future notification. `data` is null if the notification
 * must be scheduled again.
 */
export async function listScheduled() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  if (Platform.OS !== 'android') {
    return requests.map(({ identifier, content }) => ({ id: identifier, data: content.data }));
  }
  // An inexact alarm stays listed after its time until it fires, and must not be cancelled.
  const futureRequests = requests.filter(({ trigger }) => trigger.value > Date.now());
  // A force stop removes the app's alarms, but not their entries in this list.
  return futureRequests.map(({ identifier, content }) => ({
    id: identifier,
    data: idsScheduledSinceLaunch.has(identifier) ? content.data : null,
  }));
}

/** Replaces any pending notification that has the same `id`. `time` is in epoch milliseconds. */
export async function schedule({ id, time, title, body, data }) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: time,
      channelId: CHANNEL_ID,
    },
  });
  idsScheduledSinceLaunch.add(id);
}

export const cancel = (id) => Notifications.cancelScheduledNotificationAsync(id);

export async function cancelAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}
