import groupBy from 'lodash/groupBy';

import { formatCount } from './format';

const MAX_PRESENTED_AT_ONCE = 4;

// The tab that counts each kind, and the screen that shows its `target_id`.
const TARGETS = {
  swap: { tab: 'Swaps', name: 'SwapDetail', paramName: 'swapId' },
  swap_approval: { tab: 'Approvals', name: 'SwapDetail', paramName: 'swapId' },
  fault_update: { tab: 'Log', name: 'CheckDetail', paramName: 'checkId' },
  fault: { tab: 'Faults', name: 'AdminCheckDetail', paramName: 'checkId' },
  incident: { tab: 'Incidents', name: 'AdminIncidentDetail', paramName: 'incidentId' },
  message: { name: 'Thread', paramName: 'driverId' },
};

/** Messages have no tab here, because their badges count unread messages. */
export const getNotificationTab = ({ kind }) => TARGETS[kind]?.tab;

/** Returns `{ name, params }`, or undefined for a kind that only a newer app knows. */
export function getNotificationScreen({ kind, target_id }, userId) {
  if (kind === 'message' && target_id === userId) return { name: 'Chat' };
  const target = TARGETS[kind];
  return target && { name: target.name, params: { [target.paramName]: target_id } };
}

export const isScreenOfRoute = (screen, route) =>
  screen?.name === route.name &&
  Object.entries(screen.params ?? {}).every(([name, value]) => route.params?.[name] === value);

/** Returns whether showing `route` counts as seeing `notification`. A read receipt clears a message. */
export function isSeenOnRoute(notification, route, userId) {
  const tab = getNotificationTab(notification);
  if (!tab) return false;
  return tab === route.name || isScreenOfRoute(getNotificationScreen(notification, userId), route);
}

/**
 * Turns `notifications`, newest first, into `{ title, body, screen }` alerts, oldest first. A
 * thread's messages share one alert, and a long backlog ends in a summary.
 */
export function planAlerts(notifications, userId) {
  const groups = groupBy(notifications, ({ id, kind, target_id }) =>
    kind === 'message' ? `thread/${target_id}` : `notification/${id}`,
  );
  const alerts = Object.values(groups).map(([latest, ...earlier]) => ({
    title: earlier.length > 0 ? `${latest.title} (${earlier.length + 1} messages)` : latest.title,
    body: latest.body,
    screen: getNotificationScreen(latest, userId),
  }));
  if (alerts.length > MAX_PRESENTED_AT_ONCE) {
    const omittedCount = alerts.splice(MAX_PRESENTED_AT_ONCE - 1).length;
    alerts.push({
      title: formatCount(omittedCount, 'more update'),
      body: 'Open Dutyline to see them.',
    });
  }
  return alerts.reverse();
}
