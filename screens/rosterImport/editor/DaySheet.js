import { useFormikContext } from 'formik';
import xor from 'lodash/xor';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { Sheet } from '../../../components/Sheet';
import { Column, Row } from '../../../components/Stack';
import { ChoiceField, toOptions } from '../../../components/form/ChoiceField';
import { DutyFields } from '../../../components/form/DutyFields';
import { Form, SubmitButton } from '../../../components/form/Form';
import { SwitchField } from '../../../components/form/SwitchField';
import { useFeedback } from '../../../context/FeedbackContext';
import { formatDutyForm } from '../../../domain/dutyForm';
import { DAY_CODE_LABELS } from '../../../domain/roster';
import {
  SHIFT_KIND,
  dayFormSchema,
  formatDayForm,
  hasDutyFields,
  parseDayForm,
} from '../../../domain/rosterDraftForms';
import { DISCARD_CONFIRMATION } from '../../../hooks/useDiscardGuard';
import { spacing } from '../../../styles/theme';
import { describeReviewReason, formatDutyTimes, getDayName, getWeekdayName } from '../wording';

const KIND_OPTIONS = toOptions({ [SHIFT_KIND]: 'Shift', ...DAY_CODE_LABELS });

/** Leave is marked on a date, so a line offers it only where the PDF printed it. */
const listKindOptions = (day) =>
  KIND_OPTIONS.filter(({ value }) => value !== 'LEAVE' || day?.day_code === 'LEAVE');

/** Edits one day. `onSave(day, { copyTo, shouldContinue })` gets null for a cleared day. */
export function DaySheet({
  title,
  line,
  dayIndex,
  firstWeekday,
  recentDuties,
  hasNextDay,
  onSave,
  onClose,
}) {
  const { confirm } = useFeedback();
  const formRef = useRef(null);
  const shouldContinue = useRef(false);
  const day = line.days[dayIndex];

  async function handleClose() {
    if (!formRef.current?.dirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  function submit(isContinuing) {
    shouldContinue.current = isContinuing;
    formRef.current.submitForm();
  }

  const saveDay = (values) =>
    onSave(parseDayForm(values), {
      copyTo: values.copy_to,
      shouldContinue: shouldContinue.current,
    });

  return (
    <Sheet title={title} onClose={handleClose}>
      <Form
        innerRef={formRef}
        initialValues={formatDayForm(day)}
        validationSchema={dayFormSchema}
        onSubmit={saveDay}
      >
        {({ values }) => (
          <>
            {day?.review && (
              <ReviewDetails review={day.review} dayName={getWeekdayName(firstWeekday, dayIndex)} />
            )}
            <ChoiceField name="kind" label="This day is" options={listKindOptions(day)} />
            {values.kind === 'SPARE' && <SwitchField name="has_times" label="It has set times" />}
            {hasDutyFields(values) && !day && <RecentDuties duties={recentDuties} />}
            {hasDutyFields(values) && <DutyFields />}
            {!day?.review && (
              <CopyToField line={line} dayIndex={dayIndex} firstWeekday={firstWeekday} />
            )}
            <SubmitButton
              label={hasNextDay ? 'Save and go to next' : 'Save day'}
              onPress={() => submit(hasNextDay)}
            />
            <Row justify="space-evenly" isWrapping>
              {hasNextDay && (
                <Button variant="text" label="Save day" onPress={() => submit(false)} />
              )}
              {day && (
                <Button variant="text" label="Leave not entered" onPress={() => onSave(null)} />
              )}
            </Row>
          </>
        )}
      </Form>
    </Sheet>
  );
}

function ReviewDetails({ review, dayName }) {
  return (
    <>
      <Banner
        color="warning"
        message={review.reasons.map((reason) => describeReviewReason(reason, dayName)).join('\n')}
      />
      {Boolean(review.source_text) && (
        <Card>
          <AppText variant="secondary">Printed in the PDF</AppText>
          <AppText selectable>{review.source_text}</AppText>
        </Card>
      )}
    </>
  );
}

function RecentDuties({ duties }) {
  const { values, setValues } = useFormikContext();
  if (duties.length === 0) return null;
  return (
    <Column gap="xs">
      <AppText variant="secondary">Same as</AppText>
      <Row isWrapping>
        {duties.map((duty, index) => (
          <ChoiceChip
            key={index}
            role="button"
            label={formatDutyTimes(duty)}
            onPress={() => setValues({ ...values, ...formatDutyForm(duty) })}
          />
        ))}
      </Row>
    </Column>
  );
}

function CopyToField({ line, dayIndex, firstWeekday }) {
  const { values, setFieldValue } = useFormikContext();
  const getLabel = (index) => {
    const weekday = getWeekdayName(firstWeekday, index).slice(0, 3);
    return line.days.length > 7 ? `${weekday} ${Math.floor(index / 7) + 1}` : weekday;
  };
  return (
    <Column gap="xs">
      <AppText variant="secondary">Also copy to</AppText>
      <Row gap="xs" isWrapping>
        {line.days.map(
          (_, index) =>
            index !== dayIndex && (
              <ChoiceChip
                key={index}
                role="checkbox"
                aria-label={`Copy to ${getDayName(line, firstWeekday, index)}`}
                label={getLabel(index)}
                isSelected={values.copy_to.includes(index)}
                onPress={() => setFieldValue('copy_to', xor(values.copy_to, [index]))}
                style={styles.copyChip}
              />
            ),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  copyChip: { paddingHorizontal: spacing.sm },
});
