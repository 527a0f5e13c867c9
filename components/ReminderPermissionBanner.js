import { Banner } from './Banner';
import { useFeedback } from '../context/FeedbackContext';
import { useDevice } from '../context/RuntimeContext';
import {
  useChangeNotificationPermissions,
  useNotificationPermissions,
} from '../services/reminders.service';

function findProblem({ canNotify, canAskAgain, areAlarmsExact }, notifications) {
  if (!canNotify) {
    return {
      message: 'Notifications are off, so you won’t get shift reminders.',
      fix: canAskAgain ? notifications.requestPermission : notifications.openNotificationSettings,
    };
  }
  if (areAlarmsExact) return null;
  return {
    message: '“Alarms and reminders” is off, so Android may deliver shift reminders late.',
    fix: notifications.openExactAlarmSettings,
  };
}

/** Says when the phone's settings stop reminders from arriving on time, and offers the fix. */
export function ReminderPermissionBanner() {
  const { notifications } = useDevice();
  const { showError } = useFeedback();
  const { data: permissions } = useNotificationPermissions();
  const changePermissions = useChangeNotificationPermissions();
  const problem = permissions && findProblem(permissions, notifications);
  if (!problem) return null;
  return (
    <Banner
      color="warning"
      icon="notifications-off-outline"
      message={problem.message}
      actionLabel="Turn on"
      onAction={() => changePermissions.mutate(problem.fix, { onError: showError })}
    />
  );
}
