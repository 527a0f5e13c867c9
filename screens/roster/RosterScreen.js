import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DaySheet } from './DaySheet';
import { MonthView } from './MonthView';
import { NextShiftCard, NextShiftReminderBanner } from './NextShiftCard';
import { WeekView } from './WeekView';
import { useRosterLinks } from './useRosterLinks';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HolidayCoverageNotice } from '../../components/HolidayCoverageNotice';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { SwipeArea } from '../../components/SwipeArea';
import { toOptions } from '../../components/form/ChoiceField';
import { useAccount } from '../../context/AccountContext';
import { doesPickOwnShifts } from '../../domain/rates';
import { filterDaysInRange } from '../../domain/schedule';
import { PERIOD_UNITS } from '../../domain/schedulePeriod';
import { isDayBlank } from '../../domain/scheduleStatus';
import { describeLines } from '../../domain/scheduleText';
import { useToday } from '../../hooks/useNow';
import { useSettings } from '../../services/profile.service';
import { useSchedulePeriod } from '../../services/schedule.service';
import { spacing } from '../../styles/theme';

const NAVIGATOR_WIDTH = 196;
const UNIT_OPTIONS = toOptions({ week: 'Week', month: 'Month' });

export function RosterScreen() {
  const { sync } = useAccount();
  const { rateTable } = useSettings();
  const links = useRosterLinks();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const [unit, setUnit] = useState('week');
  // Null follows today, so that a screen left open moves on to the new week.
  const [chosenDate, setChosenDate] = useState(null);
  const [sheetDay, setSheetDay] = useState(null);

  const { getRange, step, formatTitle } = PERIOD_UNITS[unit];
  const range = getRange(chosenDate ?? today);
  const query = useSchedulePeriod(unit, range);
  const includesToday = range.from <= today && today <= range.to;
  const addShift = () => links.addShift(includesToday ? today : range.from);

  function handleStep(direction) {
    const date = step(range.from, direction);
    setChosenDate(getRange(today).from === date ? null : date);
  }

  const actions = (
    <>
      {!includesToday && (
        <Button variant="text" label="Today" onPress={() => setChosenDate(null)} />
      )}
      {doesPickOwnShifts(rateTable?.employment) && (
        <IconButton icon="add" size={28} label="Add shift" onPress={addShift} />
      )}
    </>
  );

  return (
    <Screen title="Roster" actions={actions} onRefresh={sync.synchronize}>
      <NextShiftCard />
      <Row gap="xs" isWrapping style={styles.controls}>
        <PeriodNavigator
          unit={unit}
          title={formatTitle(range, today)}
          subtitle={
            query.data && describeLines(filterDaysInRange(query.data.days, query.data.range))
          }
          onStep={handleStep}
          onTitlePress={() => setChosenDate(null)}
          style={[styles.navigator, { flexBasis: NAVIGATOR_WIDTH * fontScale }]}
        />
        <SegmentedControl
          options={UNIT_OPTIONS}
          value={unit}
          onChange={setUnit}
          style={styles.toggle}
        />
      </Row>
      <SwipeArea onStep={handleStep} style={styles.period}>
        <QueryState query={query}>
          {(period) => (
            <Period
              period={period}
              today={today}
              links={links}
              onAddShift={addShift}
              onOpenDay={setSheetDay}
            />
          )}
        </QueryState>
      </SwipeArea>
      <HolidayCoverageNotice date={range.to} />
      <NextShiftReminderBanner />
      <OfflineBanner message="Your roster still works, and changes will upload later." />
      {sheetDay && <DaySheet day={sheetDay} links={links} onClose={() => setSheetDay(null)} />}
    </Screen>
  );
}

function Period({ period, onAddShift, ...props }) {
  if (filterDaysInRange(period.days, period.range).every(isDayBlank)) {
    return (
      <EmptyState icon="calendar-outline" title="Import a roster PDF or add a shift">
        <Button
          icon="document-text-outline"
          label="Import a roster PDF"
          onPress={props.links.importRoster}
        />
        <Button variant="outline" icon="add" label="Add a shift" onPress={onAddShift} />
      </EmptyState>
    );
  }
  const View = period.unit === 'week' ? WeekView : MonthView;
  return <View days={period.days} range={period.range} {...props} />;
}

const styles = StyleSheet.create({
  controls: { marginVertical: -spacing.xs },
  navigator: { flexGrow: 100, flexShrink: 1, marginLeft: -spacing.md },
  toggle: { flexGrow: 1 },
  period: { flexGrow: 1, gap: spacing.md },
});
