import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useFeedback } from '../../context/FeedbackContext';
import { useDevice } from '../../context/RuntimeContext';
import {
  useChangeNotificationPermissions,
  useNotificationPermissions,
} from '../../services/reminders.service';
import { useIsOnline } from '../../services/sync.service';

/** Returns the banner that says why an admin is not hearing from drivers, or null. */
export function useAdminNotice() {
  const { notifications } = useDevice();
  const { showError } = useFeedback();
  const isOnline = useIsOnline();
  const { data: permissions } = useNotificationPermissions();
  const changePermissions = useChangeNotificationPermissions();

  if (!isOnline) return <OfflineBanner message="New messages will arrive when you reconnect." />;
  if (!permissions || permissions.canNotify) return null;
  const turnOn = permissions.canAskAgain
    ? notifications.requestPermission
    : notifications.openNotificationSettings;
  return (
    <Banner
      color="warning"
      icon="notifications-off-outline"
      message="Notifications are off, so you won’t hear about messages, faults or incidents."
      actionLabel="Turn on"
      onAction={() => changePermissions.mutate(turnOn, { onError: showError })}
    />
  );
}
