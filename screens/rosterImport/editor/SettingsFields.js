import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column, Row } from '../../../components/Stack';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { formatCount, formatDate } from '../../../domain/format';
import { getPositionOn } from '../../../domain/rosterDraft';
import { findNumberingGap, isBlankLine } from '../../../domain/rosterDraftLines';
import { TOUCH_TARGET } from '../../../styles/theme';

const DATE_LIMITS = { minimumDate: '2000-02-01', maximumDate: '2100-12-31' };
const NUMBER_FIELD_WIDTH = 70;
const WEEK_OPTIONS = [
  { value: 0, label: 'I’m in week 1' },
  { value: 1, label: 'I’m in week 2' },
];

/** In an edit, moves `my_line` along with the start date so that the rotation stays in step. */
function useContinuedRotation(draft) {
  const { values, setValues } = useFormikContext();
  const previousDate = useRef(values.effective_from);
  const handleDateChange = useEffectEvent((date) => {
    if (!draft.original || date === previousDate.current) return;
    const settings = { ...values, effective_from: previousDate.current };
    previousDate.current = date;
    setValues({ ...values, ...getPositionOn({ ...draft, settings }, date) });
  });
  useEffect(() => handleDateChange(values.effective_from), [values.effective_from]);
}

export function SettingsFields({ draft, lines }) {
  const { values, setFieldValue } = useFormikContext();
  useContinuedRotation(draft);
  const { fontScale } = useWindowDimensions();
  // With large text the date moves to its own row, so that the labels do not wrap.
  const numberStyle = { flexGrow: 1, flexBasis: NUMBER_FIELD_WIDTH * fontScale };
  const hasNumericLabels = lines.every((line) => /^\d+$/.test(line.label));
  return (
    <Column gap="sm">
      <Row align="flex-start" isWrapping>
        <TextField
          name="line_count"
          label="Lines"
          inputMode="numeric"
          selectTextOnFocus
          style={numberStyle}
        />
        {lines.length > 1 && (
          <TextField
            name="my_line"
            label="My line"
            inputMode={hasNumericLabels ? 'numeric' : 'text'}
            autoCorrect={false}
            selectTextOnFocus
            style={numberStyle}
          />
        )}
        <DateField name="effective_from" label="From" style={styles.date} {...DATE_LIMITS} />
      </Row>
      {draft.days_per_line === 14 && (
        <SegmentedControl
          options={WEEK_OPTIONS}
          value={values.week_index}
          onChange={(weekIndex) => setFieldValue('week_index', weekIndex)}
        />
      )}
      <Row isWrapping>
        <AppText variant="secondary" style={styles.hint}>
          {lines.length > 1
            ? `Give your line as of ${formatDate(values.effective_from)}.`
            : 'One line repeats. Raise “Lines” if yours rotates.'}
          {draft.original && ' Earlier days won’t change.'}
        </AppText>
        <EndDateField />
      </Row>
      <LineCountNotices draft={draft} lines={lines} />
    </Column>
  );
}

function EndDateField() {
  const { values, setFieldValue } = useFormikContext();
  const hasEndDate = Boolean(values.effective_to);
  return (
    <Row gap="none" align="flex-start" style={[styles.date, hasEndDate && styles.clearableDate]}>
      <DateField
        name="effective_to"
        label="Until"
        placeholder="No end date"
        defaultDate={values.effective_from}
        minimumDate={values.effective_from}
        maximumDate={DATE_LIMITS.maximumDate}
        style={styles.fill}
      />
      {hasEndDate && (
        <IconButton
          icon="close-circle"
          size={20}
          color="secondary"
          label="Remove the end date"
          onPress={() => setFieldValue('effective_to', '')}
        />
      )}
    </Row>
  );
}

function LineCountNotices({ draft, lines }) {
  const droppedCount = draft.lines.slice(lines.length).filter((line) => !isBlankLine(line)).length;
  const gap = draft.source_file && !draft.original && findNumberingGap(lines);
  return (
    <>
      {droppedCount > 0 && (
        <Banner
          color="warning"
          message={`${formatCount(droppedCount, 'line')} after line ${lines.at(-1).label} will be left out.`}
        />
      )}
      {gap && (
        <Banner
          color="warning"
          message={`The lines skip from ${gap[0]} to ${gap[1]}. If your rotation has lines between them, count them in “Lines”.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 2, flexBasis: 148 },
  date: { flexGrow: 1, flexBasis: 172 },
  clearableDate: { flexBasis: 172 + TOUCH_TARGET },
  fill: { flex: 1 },
});
