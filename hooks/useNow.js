import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { getDatePart } from '../domain/calendar';
import { instantToWallClock } from '../domain/timeZone';
import { useSettings } from '../services/profile.service';

const POLL_INTERVAL_MS = 5000;

const getCurrentMinute = () => Math.floor(Date.now() / 60_000);

/** Returns the driver's wall-clock time, `YYYY-MM-DDTHH:mm`, and re-renders as it changes. */
export function useNow() {
  const { timeZone } = useSettings();
  const [minute, setMinute] = useState(getCurrentMinute);
  useEffect(() => {
    const updateMinute = () => setMinute(getCurrentMinute());
    const timer = setInterval(updateMinute, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateMinute);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return useMemo(() => instantToWallClock(minute * 60_000, timeZone), [minute, timeZone]);
}

export const useToday = () => getDatePart(useNow());
