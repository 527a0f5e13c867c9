import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import union from 'lodash/union';
import { useEffect } from 'react';

import { useChangeNotificationPermissions } from './reminders.service';
import { useAccount } from '../context/AccountContext';
import { saveLocalValue, selectLocalValue } from '../database/localValues';
import { planAlerts } from '../domain/notifications';

export const NOTIFICATIONS_PATH = '/notifications';

const PRESENTED_IDS_KEY = 'presented_notification_ids';
const HAS_ASKED_KEY = 'has_asked_for_notifications';
// Exceeds the 200 that the server lists, and each list moves its ids to the front.
const MAX_PRESENTED_IDS = 500;

/** Records `notifications` as presented, and resolves with those that were not already. */
const claimNotifications = ({ store }, notifications) =>
  store.transact(async (connection) => {
    const presentedIds = (await selectLocalValue(connection, PRESENTED_IDS_KEY)) ?? [];
    const ids = notifications.map(({ id }) => id);
    await saveLocalValue(
      connection,
      PRESENTED_IDS_KEY,
      union(ids, presentedIds).slice(0, MAX_PRESENTED_IDS),
    );
    return notifications.filter(({ id }) => !presentedIds.includes(id));
  });

async function presentOnce(account, notifications) {
  if (notifications.length === 0) return;
  const { userId, device } = account;
  const alerts = planAlerts(await claimNotifications(account, notifications), userId);
  for (const { title, body, screen } of alerts) {
    await device.pushGateway.send(userId, title, body, screen);
  }
}

export const presentNotification = (account, notification) => presentOnce(account, [notification]);

/**
 * Presents what this phone has not presented, and resolves with every unseen notification. Those
 * from before its sign-in only count towards badges.
 */
export async function presentMissedNotifications(account) {
  const { data } = await account.api.get(NOTIFICATIONS_PATH, { userId: account.userId });
  const signInTime = new Date(data.signed_in_at);
  await presentOnce(
    account,
    data.items.filter(({ created_at }) => new Date(created_at) >= signInTime),
  );
  return data.items;
}

/** `data` is the unseen notifications, newest first. Each load presents the missed ones. */
export function useNotifications() {
  const account = useAccount();
  return useQuery({
    queryKey: [NOTIFICATIONS_PATH],
    queryFn: () => presentMissedNotifications(account),
  });
}

/** Clears the badges of the given ids at once. If the request fails, the next load restores them. */
export function useMarkNotificationsSeen() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids) => api.post(`${NOTIFICATIONS_PATH}/seen`, { ids }),
    onMutate: (ids) =>
      queryClient.setQueryData([NOTIFICATIONS_PATH], (notifications) =>
        notifications?.filter(({ id }) => !ids.includes(id)),
      ),
  });
}

/** Records this installation, for the list of signed-in devices, at launch or on reconnecting. */
export function useInstallationRegistration() {
  const { api, device, userId } = useAccount();
  useQuery({
    queryKey: ['local', 'installation'],
    queryFn: async () => {
      const installation = await device.pushGateway.register();
      await api.put('/auth/sessions/current', installation, { userId });
      return installation;
    },
    staleTime: Infinity,
  });
}

/** Calls `openScreen(screen)` when the user taps one of this account's notifications. */
export function useNotificationTaps(openScreen) {
  const { device, userId } = useAccount();
  useEffect(
    () =>
      device.pushGateway.subscribeToTaps((data) => {
        if (data?.userId === userId && data.screen) openScreen(data.screen);
      }),
    [device, openScreen, userId],
  );
}

/** Returns a function that shows the system's permission prompt, the first time it is called. */
export function useRequestPermissionOnce() {
  const { device, store } = useAccount();
  const { mutate } = useChangeNotificationPermissions();
  return async () => {
    const { canAskAgain } = await device.notifications.getPermissions();
    if (!canAskAgain || (await store.getValue(HAS_ASKED_KEY))) return;
    await store.setValue(HAS_ASKED_KEY, true);
    mutate(device.notifications.requestPermission);
  };
}
