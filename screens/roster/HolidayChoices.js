import { useLeaveChanges } from './useLeaveChanges';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFeedback } from '../../context/FeedbackContext';
import { isHolidayShift } from '../../domain/scheduleStatus';
import { useUpdateShift } from '../../services/shifts.service';

/** Asks what happens to a shift on a public holiday, when many depots run another timetable. */
export function HolidayChoices({ entry, onEdit }) {
  const { shift, day } = entry;
  const { showError } = useFeedback();
  const updateShift = useUpdateShift();
  const { markLeave } = useLeaveChanges();
  // Editing a shift, or taking it in a swap, answers the question too.
  const isSettled = shift.holiday_confirmed || shift.edited || shift.source === 'swap';
  if (!isHolidayShift(entry, day) || isSettled) return null;

  const confirmShift = () =>
    updateShift.mutate({ shift, changes: { holiday_confirmed: true } }, { onError: showError });
  const markNotWorking = () =>
    markLeave({ from: shift.date, to: shift.date, kind: 'public_holiday' }).catch(showError);
  const isCasual = day.rateTable.employment === 'casual';
  return (
    <Section title="Are you working this public holiday?">
      <ListCard>
        <ListRow
          icon="checkmark-circle-outline"
          title="Working as rostered"
          onPress={confirmShift}
        />
        <ListRow icon="create-outline" title="Different times" onPress={onEdit} />
        <ListRow
          icon="home-outline"
          title="Not working"
          subtitle={isCasual ? 'Unpaid for a casual' : 'Your rostered hours at the base rate'}
          onPress={markNotWorking}
        />
      </ListCard>
    </Section>
  );
}
