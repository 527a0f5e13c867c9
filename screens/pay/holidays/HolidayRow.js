import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useFeedback } from '../../../context/FeedbackContext';
import { formatDate } from '../../../domain/format';
import { ALL_DAY_START_TIME } from '../../../domain/holidays';
import {
  useDeleteHolidayOverride,
  useSaveHolidayOverride,
} from '../../../services/holidays.service';

const describeHoliday = (holiday) =>
  [
    formatDate(holiday.date),
    holiday.start_time !== ALL_DAY_START_TIME && `From ${holiday.start_time}`,
    holiday.is_custom && 'Added by you',
    holiday.is_removed && 'Removed by you',
  ]
    .filter(Boolean)
    .join(' · ');

export function HolidayRow({ holiday }) {
  const { showError, showToast } = useFeedback();
  const saveOverride = useSaveHolidayOverride().mutateAsync;
  const deleteOverride = useDeleteHolidayOverride().mutateAsync;

  const restoreHoliday = () =>
    (holiday.is_custom ? saveOverride(holiday) : deleteOverride(holiday)).catch(showError);

  async function removeHoliday() {
    try {
      await (holiday.is_custom
        ? deleteOverride(holiday)
        : saveOverride({ ...holiday, is_removed: true }));
      showToast(`${holiday.name} removed`, { actionLabel: 'Undo', onAction: restoreHoliday });
    } catch (error) {
      showError(error);
    }
  }

  const name = `${holiday.name}, ${formatDate(holiday.date)}`;
  return (
    <ListRow
      title={holiday.name}
      subtitle={describeHoliday(holiday)}
      color={holiday.is_removed ? 'secondary' : undefined}
      accessory={
        holiday.is_removed ? (
          <Button
            variant="text"
            label="Restore"
            aria-label={`Restore ${name}`}
            onPress={restoreHoliday}
          />
        ) : (
          <IconButton
            icon="remove-circle-outline"
            color="secondary"
            label={`Remove ${name}`}
            onPress={removeHoliday}
          />
        )
      }
    />
  );
}
