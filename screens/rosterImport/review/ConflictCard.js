import { StyleSheet } from 'react-native';

import { describeShiftDetails, describeShiftTimes } from './describeDay';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { formatDate } from '../../../domain/format';
import { TOUCH_TARGET, colors, radius, spacing } from '../../../styles/theme';

const SOURCE_LABELS = { manual: 'You added this', swap: 'From a swap' };

export function ConflictCard({ conflict, isKept, onChoose }) {
  const { date, storedShift, rosterShift } = conflict;
  const origin = SOURCE_LABELS[storedShift.source] ?? (storedShift.edited && 'You changed this');
  return (
    <Card role="radiogroup" aria-label={formatDate(date)}>
      <Row justify="space-between" isWrapping>
        <AppText variant="heading">{formatDate(date)}</AppText>
        {origin && <Chip label={origin} />}
      </Row>
      <ShiftOption
        label="Keep mine"
        shift={storedShift}
        date={date}
        isSelected={isKept}
        onPress={() => onChoose(true)}
      />
      <ShiftOption
        label="Use new roster"
        shift={rosterShift}
        date={date}
        isSelected={!isKept}
        onPress={() => onChoose(false)}
      />
    </Card>
  );
}

function ShiftOption({ label, shift, date, isSelected, onPress }) {
  const isPlanned = shift?.status === 'planned';
  const movedTo = isPlanned && shift.date !== date ? `, moved to ${formatDate(shift.date)}` : '';
  const details = isPlanned && describeShiftDetails(shift);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'accent' : 'secondary'}
      />
      <Column gap="none" isFlexible>
        <Row justify="space-between" isWrapping>
          <AppText variant="strong">{label}</AppText>
          <AppText>{isPlanned ? describeShiftTimes(shift) + movedTo : 'No shift'}</AppText>
        </Row>
        {Boolean(details) && <AppText variant="secondary">{details}</AppText>}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent },
});
