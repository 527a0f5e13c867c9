import { useState } from 'react';

import { HolidayRow } from './HolidayRow';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { HolidayCoverageNotice } from '../../../components/HolidayCoverageNotice';
import { ListRow } from '../../../components/ListRow';
import { PeriodNavigator } from '../../../components/PeriodNavigator';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Column } from '../../../components/Stack';
import { SwipeArea } from '../../../components/SwipeArea';
import { STATE_NAMES } from '../../../constants/states';
import { useAccount } from '../../../context/AccountContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { getYear } from '../../../domain/holidays';
import { useToday } from '../../../hooks/useNow';
import { refreshHolidays, useHolidayCalendar } from '../../../services/holidays.service';
import { useSettings } from '../../../services/profile.service';

export function HolidaysScreen({ navigation }) {
  const account = useAccount();
  const { showError } = useFeedback();
  const state = useSettings().rateTable?.holiday_state ?? 'NSW';
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(currentYear);
  const query = useHolidayCalendar();
  const stepYear = (step) => setYear(year + step);

  return (
    <Screen
      title="Public holidays"
      onRefresh={() => refreshHolidays(account).catch(showError)}
      footer={
        <Button
          icon="add"
          label="Add a holiday"
          onPress={() => navigation.navigate('HolidayForm', { state })}
        />
      }
    >
      <ListCard>
        <ListRow
          icon="location-outline"
          title={STATE_NAMES[state]}
          subtitle="Your holiday state"
          onPress={() => navigation.navigate('RateForm', { focusField: 'holiday_state' })}
        />
      </ListCard>
      <SwipeArea onStep={stepYear}>
        <Column gap="sm">
          <PeriodNavigator
            title={String(year)}
            unit="year"
            onStep={stepYear}
            onTitlePress={() => setYear(currentYear)}
          />
          <HolidayCoverageNotice date={`${year}-01-01`} />
          <QueryState query={query}>
            {(calendar) => <HolidayList holidays={calendar.listYear(state, year)} year={year} />}
          </QueryState>
        </Column>
      </SwipeArea>
      <AppText variant="secondary">
        Only statewide holidays are listed, so add your local show day or picnic day. Changes here
        affect only your own estimates.
      </AppText>
    </Screen>
  );
}

function HolidayList({ holidays, year }) {
  if (holidays.length === 0) {
    return (
      <EmptyState
        icon="star-outline"
        title={`No holidays listed for ${year}`}
        message="Add any that you know of."
      />
    );
  }
  return (
    <ListCard>
      {holidays.map((holiday) => (
        <HolidayRow key={holiday.date} holiday={holiday} />
      ))}
    </ListCard>
  );
}
