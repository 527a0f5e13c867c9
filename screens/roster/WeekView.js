import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCards } from './DayCards';
import { RestWarningCard, useRestSettings } from './RestWarnings';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { parseDate } from '../../domain/calendar';
import { formatDuration, formatLongDate, formatMoney, formatWeekday } from '../../domain/format';
import { findRestWarnings } from '../../domain/restLimits';
import { filterDaysInRange, listWorkedShifts, sumSchedule } from '../../domain/schedule';
import { TOUCH_TARGET, colors, radius, spacing } from '../../styles/theme';

/** `days` also holds the neighbours of `range`, which its rest warnings depend on. */
export const WeekView = memo(function WeekView({ days, range, today, links, onOpenDay }) {
  const { minimumRestMinutes, timeZone } = useRestSettings();
  const warnings = useMemo(() => {
    const shifts = listWorkedShifts(days);
    return filterDaysInRange(findRestWarnings({ shifts, minimumRestMinutes, timeZone }), range);
  }, [days, range, minimumRestMinutes, timeZone]);
  const warnedShiftIds = warnings.map((warning) => warning.shiftIds.at(-1));
  const weekDays = filterDaysInRange(days, range);

  return (
    <>
      <View style={styles.days}>
        {weekDays.map((day, weekday) => (
          // Keyed by weekday, so that a change of week updates the rows in place.
          <Row key={weekday} gap="none" align="flex-start">
            <DayLabel date={day.date} isToday={day.date === today} onPress={() => onOpenDay(day)} />
            <Column isFlexible>
              <DayCards
                day={day}
                links={links}
                warnedShiftIds={warnedShiftIds}
                onOpenDay={onOpenDay}
              />
            </Column>
          </Row>
        ))}
      </View>
      <WeekTotal days={weekDays} />
      {weekDays.some((day) => day.roster?.status === 'not_entered') && (
        <AppText variant="secondary" color="warning">
          The total leaves out the days that aren’t entered.
        </AppText>
      )}
      <RestWarningCard warnings={warnings} />
    </>
  );
});

function DayLabel({ date, isToday, onPress }) {
  return (
    <Touchable
      aria-label={`${formatLongDate(date)}${isToday ? ', today' : ''}`}
      onPress={onPress}
      style={styles.label}
    >
      <AppText variant="secondary">{formatWeekday(date)}</AppText>
      <View style={[styles.dayNumber, isToday && styles.today]}>
        <AppText variant="heading" color={isToday ? 'onAccent' : 'text'}>
          {parseDate(date).date()}
        </AppText>
      </View>
    </Touchable>
  );
}

function WeekTotal({ days }) {
  const { total_minutes, total_cents } = sumSchedule(days);
  const amount = formatMoney(total_cents);
  const duration = formatDuration(total_minutes);
  return (
    <Row
      accessible
      aria-label={`Week total: ${amount}, ${duration}`}
      justify="space-between"
      isWrapping
    >
      <AppText variant="secondary">Week total · {duration}</AppText>
      <AppText variant="title" color="accent">
        {amount}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  days: { gap: 6 },
  label: {
    width: TOUCH_TARGET + spacing.xs,
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
  },
  dayNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colors.accent },
});
