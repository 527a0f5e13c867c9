import countBy from 'lodash/countBy';

import { getNotificationTab } from '../../domain/notifications';
import { useUnreadCounts } from '../../services/chat.service';
import { useNotifications } from '../../services/notifications.service';

/** Returns the unread count of each tab, by route name. */
export function useTabBadges() {
  const { data: notifications = [] } = useNotifications();
  const { data: unreadCounts } = useUnreadCounts();
  return {
    ...countBy(notifications.filter(getNotificationTab), getNotificationTab),
    Chat: unreadCounts?.chat,
    Inbox: unreadCounts?.inbox,
  };
}
