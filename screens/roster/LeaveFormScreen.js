import { useFormikContext } from 'formik';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { EstimateCard } from './EstimateCard';
import { IconText } from './IconText';
import { useLeaveChanges } from './useLeaveChanges';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { ChoiceField, toOptions } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useFeedback } from '../../context/FeedbackContext';
import { formatCount, formatDate, formatDateRange } from '../../domain/format';
import {
  LEAVE_KIND_LABELS,
  PAID_DAYS_LABELS,
  buildLeaveEntries,
  formatLeaveForm,
  isValidLeaveRange,
  leaveFormSchema,
} from '../../domain/leave';
import { priceLeaveEntry } from '../../domain/pay';
import { DATE_LIMITS } from '../../domain/shiftForm';
import { useToday } from '../../hooks/useNow';
import { useLeaveDay } from '../../services/leave.service';
import { useSchedule } from '../../services/schedule.service';

export function LeaveFormScreen({ route, navigation }) {
  const today = useToday();
  const query = useLeaveDay(route.params?.date ?? today);
  const { markLeave } = useLeaveChanges();
  if (!query.data) {
    return (
      <Screen title="Leave">
        <QueryState query={query} />
      </Screen>
    );
  }

  const { day, leaveRange } = query.data;
  const isCasual = day.rateTable.employment === 'casual';

  async function handleSubmit(values) {
    await markLeave(values);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={day.leave ? 'Edit leave' : 'Mark leave'}
      submitLabel="Save leave"
      initialValues={formatLeaveForm(day)}
      validationSchema={leaveFormSchema}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <>
          <ChoiceField name="kind" label="Type of leave" options={toOptions(LEAVE_KIND_LABELS)} />
          <LeaveDates />
          {isCasual && <Banner message="Leave is unpaid for a casual." />}
          {!isCasual && values.kind !== 'unpaid' && <LeavePayFields />}
          {isValidLeaveRange(values) && <LeavePreview values={values} />}
          {leaveRange && (
            <RemoveLeaveButtons
              date={day.date}
              leaveRange={leaveRange}
              onDone={navigation.goBack}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}

function LeaveDates() {
  const { values, setFieldValue } = useFormikContext();
  useEffect(() => {
    if (values.to < values.from) setFieldValue('to', values.from);
  }, [values.from, values.to, setFieldValue]);
  return (
    <Row align="flex-start" isWrapping>
      <DateField name="from" label="First day" {...DATE_LIMITS} style={styles.date} />
      <DateField
        name="to"
        label="Last day"
        {...DATE_LIMITS}
        minimumDate={values.from}
        style={styles.date}
      />
    </Row>
  );
}

function LeavePayFields() {
  const { values } = useFormikContext();
  return (
    <>
      <ChoiceField name="paid_days" label="Paid days" options={toOptions(PAID_DAYS_LABELS)} />
      <Row align="flex-start">
        <TextField
          name="hours"
          label="Paid hours a day"
          placeholder={values.paid_days === 'rostered' ? 'As rostered' : '7.6'}
          inputMode="decimal"
          style={styles.field}
        />
        <TextField
          name="loading"
          label="Loading (optional)"
          suffix="%"
          inputMode="decimal"
          style={styles.field}
        />
      </Row>
    </>
  );
}

function LeavePreview({ values }) {
  const { data: days } = useSchedule(values);
  if (!days) return null;
  const entries = buildLeaveEntries(days, values);
  const amounts = entries.map((entry, index) => priceLeaveEntry(entry, days[index].rateTable));
  const paidDayCount = entries.filter((entry) => entry.paid_minutes > 0).length;
  const shiftCount = sumBy(days, (day) => day.entries.length);
  return (
    <EstimateCard
      title={`${formatCount(days.length, 'day')}, ${paidDayCount} paid`}
      minutes={sumBy(entries, 'paid_minutes')}
      amountCents={sum(amounts)}
    >
      {shiftCount > 0 && (
        <IconText icon="bus-outline" color="highlightText">
          Replaces {formatCount(shiftCount, 'shift')}
        </IconText>
      )}
    </EstimateCard>
  );
}

function RemoveLeaveButtons({ date, leaveRange, onDone }) {
  const { setSubmitting } = useFormikContext();
  const { showError } = useFeedback();
  const { removeLeave } = useLeaveChanges();

  function handleRemove(range) {
    // While the form is submitting, it closes without asking about unsaved changes.
    setSubmitting(true);
    removeLeave(range).then(onDone, (error) => {
      setSubmitting(false);
      showError(error);
    });
  }

  return (
    <>
      <Button
        variant="danger"
        label={`Remove leave on ${formatDate(date)}`}
        onPress={() => handleRemove({ from: date, to: date })}
      />
      {leaveRange.from !== leaveRange.to && (
        <Button
          variant="danger"
          label={`Remove all of ${formatDateRange(leaveRange)}`}
          onPress={() => handleRemove(leaveRange)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  date: { flexGrow: 1, flexBasis: 172 },
});
