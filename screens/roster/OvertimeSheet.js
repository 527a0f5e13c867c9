import sumBy from 'lodash/sumBy';

import { AttachmentSheet } from './AttachmentSheet';
import { Banner } from '../../components/Banner';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { addMinutes } from '../../domain/calendar';
import { MAX_SHIFT_MINUTES } from '../../domain/dutyForm';
import { formatDuration, formatMoney, formatTime } from '../../domain/format';
import { priceOvertimeEntry } from '../../domain/pay';
import { countExtendedMinutes } from '../../domain/shiftChanges';
import { overtimeFormSchema, parseOvertimeMinutes } from '../../domain/shiftForm';
import { useSaveOvertimeEntry } from '../../services/shifts.service';

const MULTIPLIER_OPTIONS = [
  { value: 1.5, label: '× 1.5' },
  { value: 2, label: '× 2.0' },
];

/** Says which minutes are paid already, so that the driver does not enter them again. */
function describeCountedTime({ shift, rosteredShift }, otherMinutes) {
  const signOff = formatTime(shift.sign_off);
  const extendedMinutes = countExtendedMinutes(shift, rosteredShift);
  const countedUntil = formatTime(addMinutes(shift.sign_off, otherMinutes));
  return [
    extendedMinutes > 0 &&
      `You moved sign-off ${formatDuration(extendedMinutes)} later, to ${signOff}, so that time is already paid.`,
    otherMinutes > 0 && `You’ve already added ${formatDuration(otherMinutes)} of overtime.`,
    extendedMinutes + otherMinutes > 0
      ? `Enter only the time after ${countedUntil}.`
      : `Overtime is the time you worked after your ${signOff} sign-off.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function OvertimeSheet({ entry, record, onClose }) {
  const { shift, rosteredShift, overtimeEntries, day } = entry;
  const saveOvertimeEntry = useSaveOvertimeEntry();
  const otherMinutes = sumBy(
    overtimeEntries.filter(({ id }) => id !== record?.id),
    'minutes',
  );
  const hasCountedTime = otherMinutes + countExtendedMinutes(shift, rosteredShift) > 0;

  const parseForm = ({ minutes, multiplier, note }) => ({
    id: record?.id,
    minutes: parseOvertimeMinutes(minutes),
    multiplier,
    note: note.trim(),
  });

  function describeResult(values) {
    const overtime = parseForm(values);
    if (!overtime.minutes || overtime.minutes > MAX_SHIFT_MINUTES) return undefined;
    const finishTime = formatTime(addMinutes(shift.sign_off, otherMinutes + overtime.minutes));
    return `Finishing at ${finishTime} · ${formatMoney(priceOvertimeEntry(overtime, day.rateTable))}`;
  }

  return (
    <AttachmentSheet
      noun="overtime"
      recordType="overtime_entry"
      shift={shift}
      record={record}
      initialValues={{
        minutes: String(record?.minutes ?? ''),
        multiplier: record?.multiplier ?? 1.5,
        note: record?.note ?? '',
      }}
      validationSchema={overtimeFormSchema}
      onSave={(values) =>
        saveOvertimeEntry.mutateAsync({ entry, record: parseForm(values), initialRecord: record })
      }
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <Banner
            color={hasCountedTime ? 'warning' : 'secondary'}
            message={describeCountedTime(entry, otherMinutes)}
          />
          <TextField
            name="minutes"
            label="Minutes"
            inputMode="numeric"
            hint={describeResult(values)}
          />
          <ChoiceField name="multiplier" label="Rate" options={MULTIPLIER_OPTIONS} />
          <TextField name="note" label="Note (optional)" placeholder="Late running" />
        </>
      )}
    </AttachmentSheet>
  );
}
