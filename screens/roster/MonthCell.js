import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { getDatePart, parseDate } from '../../domain/calendar';
import { formatDate, formatShiftTimes, formatTime, formatWeekday } from '../../domain/format';
import { describeLeave } from '../../domain/leave';
import { describeFreeDay, describeNightSignOn, doesSignOnNextDay } from '../../domain/scheduleText';
import { SHIFT_KIND_LABELS, getShiftKind } from '../../domain/shift';
import { colors, getTint, radius, spacing } from '../../styles/theme';

// Seven columns leave no room for larger text. The week view shows the same facts at any size.
const MAX_FONT_SCALE = 1.15;

function summarizeDay(day) {
  if (day.leave) {
    return {
      color: 'highlightText',
      isFilled: true,
      word: 'Leave',
      description: describeLeave(day.leave),
    };
  }
  if (day.entries.length === 0) {
    const { label, shortLabel } = describeFreeDay(day);
    const color = day.roster?.status === 'not_entered' ? 'warning' : 'secondary';
    return { color, isFilled: false, word: shortLabel, description: label };
  }
  const shifts = day.entries.map((entry) => entry.shift);
  const kind = getShiftKind(shifts[0]);
  return {
    color: kind,
    isFilled: true,
    word: shifts.length > 1 ? `${shifts.length} shifts` : SHIFT_KIND_LABELS[kind],
    firstShift: shifts[0],
    description: shifts
      .flatMap((shift) => [formatShiftTimes(shift), describeNightSignOn(shift) ?? []].flat())
      .join(', '),
  };
}

export function MonthCell({ day, isToday, isInMonth, onPress }) {
  const { color, isFilled, word, firstShift, description } = summarizeDay(day);
  const names = [formatDate(day.date), ...day.holidays.map(({ name }) => name), description];
  const textColor = isInMonth ? 'text' : 'secondary';
  return (
    <Touchable
      aria-label={names.join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        isInMonth && isFilled && { backgroundColor: getTint(colors[color]) },
        isInMonth && !isFilled && styles.outlined,
        isToday && styles.today,
      ]}
    >
      <Row gap="none">
        <CellText variant={isInMonth ? 'heading' : 'body'} color={textColor}>
          {parseDate(day.date).date()}
        </CellText>
        {day.holidays.length > 0 && <Icon name="star" size={12} color="success" />}
      </Row>
      <CellText color={isInMonth ? color : 'secondary'}>{word}</CellText>
      {firstShift && <CellText color={textColor}>{formatTime(firstShift.sign_on)}</CellText>}
      {firstShift && doesSignOnNextDay(firstShift) && (
        <CellText color="accent">on {formatWeekday(getDatePart(firstShift.sign_on))}</CellText>
      )}
    </Touchable>
  );
}

function CellText({ variant = 'label', ...props }) {
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      adjustsFontSizeToFit
      style={variant === 'label' && styles.detail}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 70,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.background,
  },
  outlined: { borderColor: colors.border },
  today: { borderWidth: 2, borderColor: colors.accent, paddingVertical: spacing.xs - 1 },
  detail: { fontWeight: '400' },
});
