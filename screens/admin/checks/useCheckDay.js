import { useState } from 'react';

import { addDays, getDatePart } from '../../../domain/calendar';
import {
  TIME_ZONE_BY_STATE,
  instantToWallClock,
  wallClockToInstant,
} from '../../../domain/timeZone';
import { useNow } from '../../../hooks/useNow';
import { useSettings } from '../../../services/profile.service';

/**
 * Holds the day that the list shows, in the depot's time zone as on the server. It follows today
 * past midnight until an earlier day is chosen, and never passes today.
 */
export function useCheckDay(depot) {
  const { timeZone: userTimeZone } = useSettings();
  const now = wallClockToInstant(useNow(), userTimeZone);
  const [earlierDate, setEarlierDate] = useState(null);
  const timeZone = TIME_ZONE_BY_STATE[depot?.state] ?? userTimeZone;
  const today = getDatePart(instantToWallClock(now, timeZone));
  const date = earlierDate ?? today;
  const select = (newDate) => setEarlierDate(newDate < today ? newDate : null);
  return { date, today, timeZone, select, step: (dayCount) => select(addDays(date, dayCount)) };
}
