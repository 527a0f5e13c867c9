import { useFormikContext } from 'formik';
import xor from 'lodash/xor';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Column, Row } from '../../components/Stack';
import { formatDate } from '../../domain/format';
import { joinDetails } from '../../domain/scheduleText';
import { listRepeatDates } from '../../domain/shiftForm';
import { useShiftPresets } from '../../services/shifts.service';
import { spacing } from '../../styles/theme';

/** Fills the duty fields from one of the driver's recent shifts. */
export function ShiftPresets() {
  const { values, setValues } = useFormikContext();
  const { data: presets = [] } = useShiftPresets();
  if (presets.length === 0) return null;
  return (
    <Column gap="xs">
      <AppText variant="secondary">Recent shifts</AppText>
      <Row role="radiogroup" aria-label="Recent shifts" isWrapping>
        {presets.map((preset) => {
          const label = joinDetails(`${preset.sign_on}–${preset.sign_off}`, preset.routes);
          return (
            <ChoiceChip
              key={label}
              label={label}
              isSelected={['sign_on', 'sign_off', 'routes'].every(
                (name) => preset[name] === values[name],
              )}
              onPress={() => setValues({ ...values, ...preset })}
            />
          );
        })}
      </Row>
    </Column>
  );
}

export function RepeatDatesField() {
  const { values, setFieldValue } = useFormikContext();
  const [isOpen, setIsOpen] = useState(false);
  const label = 'Repeat on these dates';
  if (!isOpen)
    return <Button variant="text" icon="repeat" label={label} onPress={() => setIsOpen(true)} />;
  return (
    <Column gap="xs">
      <AppText variant="secondary">{label}</AppText>
      <Row role="group" aria-label={label} isWrapping>
        {listRepeatDates(values.date).map((date) => (
          <ChoiceChip
            key={date}
            role="checkbox"
            label={formatDate(date)}
            isSelected={values.repeat_dates.includes(date)}
            onPress={() => setFieldValue('repeat_dates', xor(values.repeat_dates, [date]))}
            style={styles.date}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.sm },
});
