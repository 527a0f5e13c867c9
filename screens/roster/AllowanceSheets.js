import { AttachmentSheet } from './AttachmentSheet';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/form/TextField';
import { useFeedback } from '../../context/FeedbackContext';
import { formatInterval, formatMoney } from '../../domain/format';
import { parseCents } from '../../domain/input';
import { listAutomaticAllowances } from '../../domain/pay';
import { AUTOMATIC_ALLOWANCE_LABELS } from '../../domain/scheduleText';
import { buildAllowanceRemoval } from '../../domain/shiftChanges';
import { allowanceFormSchema } from '../../domain/shiftForm';
import { useSaveAttachment, useUpdateShift } from '../../services/shifts.service';

const RATE_FIELDS = { meal: 'meal_allowance_cents', broken_shift: 'broken_shift_allowance_cents' };

export function AllowanceSheet({ entry: { shift, day }, record, onClose }) {
  const saveAttachment = useSaveAttachment();
  const automaticNames = listAutomaticAllowances(shift, day.rateTable)
    .filter((allowance) => !allowance.is_removed)
    .map((allowance) => AUTOMATIC_ALLOWANCE_LABELS[allowance.kind]);
  const saveAllowance = ({ name, amount }) =>
    saveAttachment.mutateAsync({
      recordType: 'allowance',
      shift,
      record: { id: record?.id, name: name.trim(), amount_cents: parseCents(amount) },
      initialRecord: record,
    });

  return (
    <AttachmentSheet
      noun="allowance"
      recordType="allowance"
      shift={shift}
      record={record}
      initialValues={{
        name: record?.name ?? '',
        amount: record ? formatMoney(record.amount_cents).slice(1) : '',
      }}
      validationSchema={allowanceFormSchema}
      onSave={saveAllowance}
      onClose={onClose}
    >
      {() => (
        <>
          <Banner
            message={
              automaticNames.length > 0
                ? `Already on this shift: ${automaticNames.join(', ')}.`
                : 'A meal allowance is added by itself when you mark a break as outside the depot.'
            }
          />
          <TextField name="name" label="Name" placeholder="Articulated bus" />
          <TextField name="amount" label="Amount" prefix="$" inputMode="decimal" />
        </>
      )}
    </AttachmentSheet>
  );
}

/** `record` is one of `listAutomaticAllowances(shift)`. Its amount is part of the driver's rates. */
export function AutomaticAllowanceSheet({ entry: { shift }, record, onOpenRates, onClose }) {
  const { kind, amount_cents, is_removed, break_index } = record;
  const { showError } = useFeedback();
  const updateShift = useUpdateShift();

  function handleToggle() {
    const changes = buildAllowanceRemoval(shift, record, !is_removed);
    updateShift.mutate({ shift, changes }, { onSuccess: onClose, onError: showError });
  }

  function handleSetAmount() {
    onClose();
    onOpenRates(RATE_FIELDS[kind]);
  }

  return (
    <Sheet title={AUTOMATIC_ALLOWANCE_LABELS[kind]} onClose={onClose}>
      <AppText color="secondary">
        {kind === 'meal'
          ? `For your ${formatInterval(shift.breaks[break_index])} break outside the depot.`
          : 'For a shift with an unpaid break of 90 minutes or more.'}{' '}
        The amount comes from your rates.
      </AppText>
      {amount_cents === null ? (
        <Button label="Set amount" onPress={handleSetAmount} />
      ) : (
        <Button variant="outline" label="Change amount" onPress={handleSetAmount} />
      )}
      <Button
        variant={is_removed ? 'outline' : 'danger'}
        label={is_removed ? 'Restore allowance' : 'Remove from this shift'}
        onPress={handleToggle}
      />
    </Sheet>
  );
}
