import sumBy from 'lodash/sumBy';
import { StyleSheet } from 'react-native';

import { IconText } from './IconText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';
import { SyncMark } from '../../components/SyncMark';
import {
  formatDate,
  formatDuration,
  formatInterval,
  formatMoney,
  formatShiftTimes,
} from '../../domain/format';
import { describeNightSignOn, doesCrossMidnight } from '../../domain/scheduleText';
import { SHIFT_KIND_LABELS, getShiftKind } from '../../domain/shift';
import { colors, spacing } from '../../styles/theme';

export function NightSignOnNote({ shift }) {
  const note = describeNightSignOn(shift);
  if (!note) return null;
  return (
    <IconText icon="moon" color="accent">
      {note}
    </IconText>
  );
}

function describeForScreenReader({ shift, pay }, { isHoliday, hasRestWarning }) {
  return [
    formatDate(shift.date),
    formatShiftTimes(shift),
    describeNightSignOn(shift),
    SHIFT_KIND_LABELS[getShiftKind(shift)],
    isHoliday && 'public holiday',
    ...shift.breaks.map((item) => `break ${formatInterval(item)}`),
    shift.routes.length > 0 && `routes ${shift.routes.join(' ')}`,
    hasRestWarning && 'rest warning',
    formatMoney(pay.total_cents),
  ]
    .filter(Boolean)
    .join(', ');
}

export function ShiftCard({ entry, isHoliday, isSpare, hasRestWarning, onPress }) {
  const { shift, overtimeEntries, pay } = entry;
  const kind = getShiftKind(shift);
  const overtimeMinutes = sumBy(overtimeEntries, 'minutes');
  const details = [
    { icon: 'cafe-outline', text: shift.breaks.map(formatInterval).join(', ') },
    { icon: 'bus-outline', text: shift.routes.join(', ') },
    { icon: 'hourglass-outline', text: isSpare && 'Spare' },
    { icon: 'time-outline', text: overtimeMinutes > 0 && `+${formatDuration(overtimeMinutes)}` },
    { icon: 'swap-horizontal', text: shift.source === 'swap' && 'Swapped in' },
    { icon: 'bed-outline', color: 'warning', text: hasRestWarning && 'Rest warning' },
  ].filter(({ text }) => text);

  return (
    <Card
      aria-label={describeForScreenReader(entry, { isHoliday, hasRestWarning })}
      onPress={onPress}
      style={[styles.card, { borderLeftColor: colors[kind] }]}
    >
      <Row align="flex-start" gap="xs">
        <Row gap="none" isWrapping isFlexible style={styles.heading}>
          <AppText variant="heading">
            {formatShiftTimes(shift)}
            {doesCrossMidnight(shift) && <AppText variant="secondary"> +1</AppText>}
          </AppText>
          {isHoliday ? (
            <Chip label="Holiday" color="success" />
          ) : (
            <AppText variant="secondary" color={kind}>
              {SHIFT_KIND_LABELS[kind]}
            </AppText>
          )}
          <SyncMark record={shift} />
        </Row>
        <Chip label={formatMoney(pay.total_cents)} />
      </Row>
      <NightSignOnNote shift={shift} />
      {details.length > 0 && (
        <Row gap="none" isWrapping style={styles.details}>
          {details.map(({ icon, color, text }) => (
            <IconText key={icon} icon={icon} color={color} numberOfLines={2}>
              {text}
            </IconText>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 58,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderLeftWidth: 4,
  },
  heading: { columnGap: spacing.sm },
  details: { columnGap: spacing.md, rowGap: 2 },
});
