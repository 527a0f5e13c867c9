// Tests read `globalThis.scheduledNotifications` and may preset `globalThis.notificationPermissions`.
const scheduled = new Map();
globalThis.scheduledNotifications = scheduled;

const grantPermissions = (changes) => {
  globalThis.notificationPermissions = { ...globalThis.notificationPermissions, ...changes };
};

export const getPermissions = async () => ({
  canNotify: true,
  canAskAgain: false,
  areAlarmsExact: true,
  ...globalThis.notificationPermissions,
});

export const requestPermission = async () =>
  grantPermissions({ canNotify: true, canAskAgain: false });
export const openNotificationSettings = requestPermission;
export const openExactAlarmSettings = async () => grantPermissions({ areAlarmsExact: true });

export const listScheduled = async () => [...scheduled.values()];
export const schedule = async (notification) => scheduled.set(notification.id, notification);
export const cancel = async (id) => scheduled.delete(id);
export const cancelAll = async () => scheduled.clear();
