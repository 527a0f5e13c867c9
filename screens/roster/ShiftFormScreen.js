import { useState } from 'react';

import { RepeatDatesField, ShiftPresets } from './AddShiftFields';
import { MissingShift } from './ShiftDetailScreen';
import { ShiftPreview } from './ShiftPreview';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { DateField } from '../../components/form/DateField';
import { DutyFields } from '../../components/form/DutyFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { useFeedback } from '../../context/FeedbackContext';
import { EMPTY_DUTY_FORM, parseDutyForm } from '../../domain/dutyForm';
import { formatCount, formatDate, formatDuration } from '../../domain/format';
import { doesPickOwnShifts } from '../../domain/rates';
import { countCoveredOvertimeMinutes, reduceOvertime } from '../../domain/shiftChanges';
import {
  DATE_LIMITS,
  applyShiftFormChanges,
  formatShiftForm,
  listChosenDates,
  parseValidDuty,
  shiftFormSchema,
} from '../../domain/shiftForm';
import { useToday } from '../../hooks/useNow';
import { useSettings } from '../../services/profile.service';
import { useAddShifts, useEditShift, useShiftEntry } from '../../services/shifts.service';

/** Adds a shift on `date`, or edits the one with `shiftId`. With `isMove`, only its date. */
export function ShiftFormScreen({ route, navigation }) {
  const { shiftId, date, isMove } = route.params ?? {};
  const query = useShiftEntry({ shiftId, date });
  if (!shiftId) return <AddShiftForm date={date} onDone={navigation.goBack} />;
  if (query.data?.pay)
    return <EditShiftForm entry={query.data} isMove={isMove} onDone={navigation.goBack} />;
  return (
    <Screen title="Edit shift">
      <QueryState query={query}>{() => <MissingShift onBack={navigation.goBack} />}</QueryState>
    </Screen>
  );
}

function AddShiftForm({ date, onDone }) {
  const { rateTable } = useSettings();
  const { showToast } = useFeedback();
  const today = useToday();
  const addShifts = useAddShifts();

  async function handleSubmit(values) {
    const dates = listChosenDates(values);
    await addShifts.mutateAsync({ duty: parseDutyForm(values), dates });
    onDone();
    showToast(
      dates.length > 1
        ? `${dates.length} shifts added`
        : `Shift added on ${formatDate(values.date)}`,
    );
  }

  function getSubmitLabel({ values }) {
    const shiftCount = listChosenDates(values).length;
    return shiftCount > 1 ? `Save ${formatCount(shiftCount, 'shift')}` : 'Save shift';
  }

  return (
    <FormScreen
      title={doesPickOwnShifts(rateTable.employment) ? 'Add shift' : 'Work this day'}
      submitLabel={getSubmitLabel}
      initialValues={{ ...EMPTY_DUTY_FORM, date: date ?? today, repeat_dates: [] }}
      validationSchema={shiftFormSchema}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <>
          <DateField name="date" label="Date" {...DATE_LIMITS} />
          <ShiftPresets />
          <DutyFields />
          <RepeatDatesField />
          <ShiftPreview duty={parseValidDuty(values)} dates={listChosenDates(values)} />
        </>
      )}
    </FormScreen>
  );
}

function EditShiftForm({ entry, isMove, onDone }) {
  const { shift } = entry;
  const editShift = useEditShift();
  const [initialValues] = useState({ ...formatShiftForm(shift), reduces_overtime: true });

  function countCoveredMinutes(values) {
    const duty = parseValidDuty(values);
    return duty ? countCoveredOvertimeMinutes(entry, duty) : 0;
  }
  const countReducedMinutes = (values) =>
    values.reduces_overtime ? countCoveredMinutes(values) : 0;

  async function handleSubmit(values) {
    const savedValues = applyShiftFormChanges(shift, initialValues, values);
    await editShift.mutateAsync({
      entry,
      duty: parseDutyForm(savedValues),
      date: savedValues.date,
      coveredOvertimeMinutes: countReducedMinutes(savedValues),
    });
    onDone();
  }

  return (
    <FormScreen
      title={isMove ? 'Move shift' : 'Edit shift'}
      submitLabel={isMove ? 'Move shift' : 'Save shift'}
      initialValues={initialValues}
      validationSchema={shiftFormSchema}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <>
          <DateField name="date" label={isMove ? 'New date' : 'Date'} {...DATE_LIMITS} />
          {!isMove && <DutyFields />}
          {countCoveredMinutes(values) > 0 && (
            <SwitchField
              name="reduces_overtime"
              icon="time-outline"
              label={`Take ${formatDuration(countCoveredMinutes(values))} off my overtime`}
              hint="The later sign-off already pays that time, so it would be counted twice."
            />
          )}
          <ShiftPreview
            duty={parseValidDuty(values)}
            dates={[values.date]}
            entry={{
              ...entry,
              overtimeEntries: reduceOvertime(entry.overtimeEntries, countReducedMinutes(values)),
            }}
          />
        </>
      )}
    </FormScreen>
  );
}
