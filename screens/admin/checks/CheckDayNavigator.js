import { useState } from 'react';

import { PeriodNavigator } from '../../../components/PeriodNavigator';
import { useDevice } from '../../../context/RuntimeContext';
import { formatDateWithYear, formatLongDate } from '../../../domain/format';

/** `day` is the result of `useCheckDay`. Pressing the title opens the date picker. */
export function CheckDayNavigator({ day, depotName }) {
  const { DatePicker } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const isCurrentYear = day.date.slice(0, 4) === day.today.slice(0, 4);

  function handlePick(date) {
    setIsPicking(false);
    day.select(date);
  }

  return (
    <>
      <PeriodNavigator
        title={isCurrentYear ? formatLongDate(day.date) : formatDateWithYear(day.date)}
        subtitle={depotName}
        unit="day"
        isNextDisabled={day.date === day.today}
        onStep={day.step}
        onTitlePress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          title="Show checks from"
          value={day.date}
          maximumDate={day.today}
          onPick={handlePick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
