import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { UnenteredDaysNotice } from './UnenteredDaysNotice';
import { FinancialYearRow } from './summary/FinancialYearRow';
import { GrossCard } from './summary/GrossCard';
import { PayChart } from './summary/PayChart';
import { PayslipRow } from './summary/PayslipRow';
import { PeriodDetails } from './summary/PeriodDetails';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { HolidayCoverageNotice } from '../../components/HolidayCoverageNotice';
import { ListRow } from '../../components/ListRow';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { SwipeArea } from '../../components/SwipeArea';
import { useAccount } from '../../context/AccountContext';
import { addDays } from '../../domain/calendar';
import { formatDateRange, formatRate } from '../../domain/format';
import {
  CALENDAR_WEEK_CYCLE,
  PAY_CYCLE_LABELS,
  formatPeriodOffset,
  getPayPeriod,
  getPeriodOffset,
  getPeriodUnit,
  isCalendarWeekCycle,
} from '../../domain/payPeriods';
import { useToday } from '../../hooks/useNow';
import { useSettings } from '../../services/profile.service';
import { useSchedule } from '../../services/schedule.service';

const VIEW_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'period', label: 'Pay period' },
];

export function PayScreen({ navigation }) {
  const { sync } = useAccount();
  const { preferences, rateTable } = useSettings();
  const today = useToday();
  const [view, setView] = useState('week');
  // Null follows today, so that the screen moves on by itself when a new week starts.
  const [selectedDate, setSelectedDate] = useState(null);

  const date = selectedDate ?? today;
  const cycle = view === 'week' ? CALENDAR_WEEK_CYCLE : preferences;
  const unit = getPeriodUnit(cycle);
  const range = getPayPeriod(cycle, date);
  const scheduleQuery = useSchedule(range, { enabled: useIsFocused() });
  const stepPeriod = (step) => setSelectedDate(addDays(date, step * cycle.pay_period_days));

  return (
    <Screen title="Pay" onRefresh={() => sync.synchronize()}>
      <Banner color="accent" message="Indicative only. Your payslip is the record." />
      {!isCalendarWeekCycle(preferences) && (
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      )}
      <SwipeArea onStep={stepPeriod}>
        <Column gap="sm">
          <PeriodNavigator
            title={formatDateRange(range, today)}
            subtitle={formatPeriodOffset(getPeriodOffset(cycle, date, today), unit)}
            unit={unit}
            onStep={stepPeriod}
            onTitlePress={() => setSelectedDate(null)}
          />
          <QueryState query={scheduleQuery}>
            {(days) => <GrossCard days={days} unit={unit} />}
          </QueryState>
        </Column>
      </SwipeArea>
      <UnenteredDaysNotice days={scheduleQuery.data ?? []} />
      <HolidayCoverageNotice date={range.to} />
      {/* These read months of shifts, so they wait until the selected period has loaded. */}
      {!scheduleQuery.isPending && (
        <>
          <PayChart cycle={cycle} date={date} today={today} onSelect={setSelectedDate} />
          <ListCard>
            <PayslipRow date={range.from} today={today} />
            <FinancialYearRow />
          </ListCard>
        </>
      )}
      {scheduleQuery.data && <PeriodDetails days={scheduleQuery.data} range={range} />}
      <ListCard>
        <ListRow
          icon="cash-outline"
          title="Rates"
          value={`${formatRate(rateTable.base_rate_millicents)} an hour`}
          onPress={() => navigation.navigate('Rates')}
        />
        <ListRow
          icon="star-outline"
          title="Public holidays"
          value={rateTable.holiday_state}
          onPress={() => navigation.navigate('Holidays')}
        />
        <ListRow
          icon="repeat-outline"
          title="Pay period"
          value={PAY_CYCLE_LABELS[preferences.pay_period_days]}
          onPress={() => navigation.navigate('PayPeriodSettings')}
        />
      </ListCard>
    </Screen>
  );
}
