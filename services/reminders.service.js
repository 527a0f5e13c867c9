import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useLocalQuery } from './localQuery';
import { SETTINGS_TOPICS, loadSettings } from './profile.service';
import { SCHEDULE_TOPICS, loadSchedule } from './schedule.service';
import { useAccount } from '../context/AccountContext';
import { addDays, getDatePart } from '../domain/calendar';
import { planReminders } from '../domain/reminders';
import { instantToWallClock } from '../domain/timeZone';

const LOOKAHEAD_DAYS = 120;
const PERMISSIONS_QUERY_KEY = ['notificationPermissions'];

export const REMINDER_TOPICS = [...SCHEDULE_TOPICS, ...SETTINGS_TOPICS];

async function loadReminders(account) {
  const { preferences, rateTable, timeZone } = await loadSettings(account);
  if (!rateTable) return [];
  const now = Date.now();
  const today = getDatePart(instantToWallClock(now, timeZone));
  // Yesterday's roster day may sign on after midnight.
  const range = { from: addDays(today, -1), to: addDays(today, LOOKAHEAD_DAYS) };
  const days = await loadSchedule(account, range);
  return planReminders({ days, now, leadMinutes: preferences.reminder_minutes, timeZone });
}

async function applyReminders(account) {
  const { notifications } = account.device;
  const { canNotify, areAlarmsExact } = await notifications.getPermissions();
  const reminders = canNotify ? await loadReminders(account) : [];
  const scheduled = await notifications.listScheduled();

  const plannedIds = new Set(reminders.map(({ id }) => id));
  for (const { id } of scheduled) {
    if (id.startsWith('reminder/') && !plannedIds.has(id)) await notifications.cancel(id);
  }

  const signatureById = new Map(scheduled.map(({ id, data }) => [id, data?.signature]));
  for (const { id, time, title, body, screen } of reminders) {
    // An alarm that was set while exact alarms were off stays inexact until it is set again.
    const signature = [time, title, body, areAlarmsExact].join('|');
    if (signatureById.get(id) === signature) continue;
    // Sign-out cancels every notification, and may happen while this loop runs.
    if (!account.credentials.getValue().token) return;
    const data = { userId: account.userId, screen, signature };
    await notifications.schedule({ id, time, title, body, data });
  }
}

let lastReconciliation = Promise.resolve();

/** Makes the phone's pending reminders match the driver's shifts. Calls run one after another. */
export function reconcileReminders(account) {
  const reconciliation = lastReconciliation.then(() => applyReminders(account));
  lastReconciliation = Promise.allSettled([reconciliation]);
  return reconciliation;
}

export const useUpcomingReminders = () =>
  useLocalQuery({ key: ['reminders'], topics: REMINDER_TOPICS, load: loadReminders, staleTime: 0 });

/** `data` is `{ canNotify, canAskAgain, areAlarmsExact }`, read again when the app gains focus. */
export function useNotificationPermissions() {
  const { notifications } = useAccount().device;
  return useQuery({ queryKey: PERMISSIONS_QUERY_KEY, queryFn: notifications.getPermissions });
}

/** Runs a prompt or opens a system setting, then applies the permissions that result. */
export function useChangeNotificationPermissions() {
  const account = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changePermissions) => {
      await changePermissions();
      await queryClient.invalidateQueries({ queryKey: PERMISSIONS_QUERY_KEY });
      await reconcileReminders(account);
    },
  });
}
