// The PushGateway. There is no push vendor, so `send` presents a local notification.
import * as Device from 'expo-device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'depot-updates';

let isScreenVisible = () => false;

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const shouldShow = !isScreenVisible(request.content.data?.screen);
    return {
      shouldShowBanner: shouldShow,
      shouldShowList: shouldShow,
      shouldPlaySound: shouldShow,
      shouldSetBadge: false,
    };
  },
});

// On iOS this does nothing.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Messages and depot updates',
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Prepares the phone to present notifications, and resolves with the installation to record. */
export async function register() {
  await createChannel();
  return { platform: Platform.OS, device_name: Device.modelName ?? 'Phone' };
}

/** Presents a notification for `userId`. A tap opens `screen`, which is `{ name, params }`. */
export async function send(userId, title, body, screen) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { userId, screen: screen ?? null } },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** While the app is open, hides each notification whose `screen` satisfies `predicate`. */
export function setVisibleScreenPredicate(predicate) {
  isScreenVisible = predicate;
}

/**
 * Calls `listener(data)` for each tapped notification, starting with one that launched the app.
 * Returns the unsubscribe function.
 */
export function subscribeToTaps(listener) {
  function handleResponse(response) {
    // Otherwise the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
