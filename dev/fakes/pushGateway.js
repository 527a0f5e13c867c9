// Tests read `globalThis.sentNotifications` and call `globalThis.tapNotification(data)`. To launch
// from a tap, they preset `globalThis.launchNotification`.
import { createEmitter } from '../../domain/observable';

const taps = createEmitter();
globalThis.sentNotifications = [];
globalThis.tapNotification = taps.emit;

export const register = async () => ({ platform: 'web', device_name: 'Browser preview' });

export async function send(userId, title, body, screen) {
  globalThis.sentNotifications.push({ userId, title, body, screen });
  if (process.env.NODE_ENV === 'development') console.info(`Notification: ${title}: ${body}`);
}

export function setVisibleScreenPredicate() {}

export function subscribeToTaps(listener) {
  if (globalThis.launchNotification) listener(globalThis.launchNotification);
  delete globalThis.launchNotification;
  return taps.subscribe(listener);
}
