import { useNavigation } from '@react-navigation/native';

import { ActionTile } from '../../components/ActionTile';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { useFeedback } from '../../context/FeedbackContext';
import { formatShiftTimes } from '../../domain/format';
import { describeLeave } from '../../domain/leave';
import { getShiftDuty } from '../../domain/shift';
import { countCoveredOvertimeMinutes, doShiftsDiffer } from '../../domain/shiftChanges';
import { useNow } from '../../hooks/useNow';
import { useCancelShift, useEditShift, useRestoreShift } from '../../services/shifts.service';

export function ShiftTiles({ shift, onOpenSheet }) {
  const navigation = useNavigation();
  const hasStarted = shift.sign_on <= useNow();
  const openRoute = (name) => navigation.navigate(name, { shiftId: shift.id, date: shift.date });
  return (
    <Row isWrapping>
      <ActionTile
        icon="time-outline"
        label="Add overtime"
        onPress={() => onOpenSheet('overtime')}
      />
      <ActionTile
        icon="restaurant-outline"
        label="Add allowance"
        onPress={() => onOpenSheet('allowance')}
      />
      <ActionTile
        icon="swap-horizontal"
        label="Offer swap"
        disabled={hasStarted}
        onPress={() => openRoute('OfferSwap')}
      />
      <ActionTile
        icon="clipboard-outline"
        label="Bus check"
        onPress={() => openRoute('CheckForm')}
      />
      <ActionTile
        icon="warning-outline"
        label="Log incident"
        onPress={() => openRoute('IncidentForm')}
      />
      <ActionTile
        icon="airplane-outline"
        label="Mark leave"
        onPress={() => navigation.navigate('LeaveForm', { date: shift.date })}
      />
    </Row>
  );
}

export function ShiftChangeList({ entry }) {
  const { shift, rosteredShift } = entry;
  const navigation = useNavigation();
  const { confirm, showToast, showError } = useFeedback();
  const cancelShift = useCancelShift();
  const restoreShift = useRestoreShift();
  const editShift = useEditShift();

  async function handleRemove() {
    await cancelShift.mutateAsync(shift);
    showToast('Shift removed', {
      actionLabel: 'Undo',
      onAction: () => restoreShift.mutateAsync(entry).catch(showError),
    });
  }

  async function handleReset() {
    const isConfirmed = await confirm({
      title: 'Go back to your roster?',
      message: `Your changes are replaced by the rostered shift, ${formatShiftTimes(rosteredShift)}.`,
      confirmLabel: 'Use rostered shift',
    });
    if (!isConfirmed) return;
    const duty = getShiftDuty(rosteredShift);
    const coveredOvertimeMinutes = countCoveredOvertimeMinutes(entry, duty);
    await editShift.mutateAsync({ entry, duty, date: shift.date, coveredOvertimeMinutes });
  }

  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title="Move to another date"
        onPress={() =>
          navigation.navigate('ShiftForm', { shiftId: shift.id, date: shift.date, isMove: true })
        }
      />
      {rosteredShift && doShiftsDiffer(shift, rosteredShift) && (
        <ListRow
          icon="refresh-outline"
          title="Reset to roster"
          onPress={() => handleReset().catch(showError)}
        />
      )}
      <ListRow
        icon="trash-outline"
        color="error"
        title="Remove shift"
        onPress={() => handleRemove().catch(showError)}
      />
    </ListCard>
  );
}

/** Says why a shift has no pay, with the way back if there is one. */
export function InactiveShiftNotice({ entry }) {
  const { shift, day } = entry;
  const navigation = useNavigation();
  const restoreShift = useRestoreShift();
  const { showError } = useFeedback();

  if (shift.status === 'swapped_out') {
    return (
      <Banner
        icon="swap-horizontal"
        message="Another driver works this shift now. It isn’t in your pay and can’t be changed."
      />
    );
  }
  if (shift.status === 'cancelled') {
    return (
      <>
        <Banner message="This shift is removed, so it has no pay and no reminder." />
        <Button
          icon="arrow-undo-outline"
          label="Restore shift"
          isLoading={restoreShift.isPending}
          onPress={() => restoreShift.mutate(entry, { onError: showError })}
        />
      </>
    );
  }
  return (
    <>
      <Banner
        icon="airplane-outline"
        message={`${describeLeave(day.leave)} replaces this shift.`}
      />
      <Button
        variant="outline"
        label="Change or remove leave"
        onPress={() => navigation.navigate('LeaveForm', { date: shift.date })}
      />
    </>
  );
}
