import chunk from 'lodash/chunk';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { MonthCell } from './MonthCell';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Column, Row } from '../../components/Stack';
import { StatTile } from '../../components/StatTile';
import { formatWeekday, formatWholeDollars } from '../../domain/format';
import { filterDaysInRange, sumSchedule } from '../../domain/schedule';

/** `days` holds whole weeks, and `range` is the month among them. */
export const MonthView = memo(function MonthView({ days, range, today, links, onOpenDay }) {
  const weeks = chunk(days, 7);
  const monthDays = filterDaysInRange(days, range);
  const totals = sumSchedule(monthDays);
  const missingLine = monthDays.find((day) => day.roster?.status === 'not_entered')?.roster;

  function handlePress(day) {
    const hasOnlyOneShift = day.entries.length === 1 && day.inactiveShifts.length === 0;
    if (hasOnlyOneShift) links.openShift(day.entries[0].shift);
    else onOpenDay(day);
  }

  return (
    <>
      <Column gap="xs">
        <Row gap="xs" aria-hidden>
          {weeks[0].map(({ date }, weekday) => (
            <AppText key={weekday} variant="secondary" align="center" style={styles.weekday}>
              {formatWeekday(date)}
            </AppText>
          ))}
        </Row>
        {weeks.map((week, weekIndex) => (
          <Row key={weekIndex} gap="xs" align="stretch">
            {week.map((day, weekday) => (
              <MonthCell
                key={weekday}
                day={day}
                isToday={day.date === today}
                isInMonth={monthDays.includes(day)}
                onPress={() => handlePress(day)}
              />
            ))}
          </Row>
        ))}
      </Column>
      <Row>
        <StatTile value={String(totals.shift_count)} label="Shifts" />
        <StatTile value={`${Math.round(totals.total_minutes / 60)} h`} label="Paid time" />
        <StatTile value={formatWholeDollars(totals.total_cents)} label="Estimate" />
      </Row>
      {missingLine && (
        <Banner
          color="warning"
          icon="help-circle-outline"
          message="Line not entered for the days marked ?"
          actionLabel={`Enter line ${missingLine.line_label}`}
          onAction={() => links.openLine(missingLine)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  weekday: { flex: 1 },
});
