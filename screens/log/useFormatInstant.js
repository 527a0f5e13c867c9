import { getDatePart } from '../../domain/calendar';
import { formatDateTime, formatDateWithYear, formatTime } from '../../domain/format';
import { instantToWallClock } from '../../domain/timeZone';
import { useSettings } from '../../services/profile.service';

/** Returns a function that gives `Mon 25 Jan · 05:12`, with the year unless it is this year. */
export function useFormatInstant() {
  const { timeZone } = useSettings();
  return (instant) => {
    const wallClock = instantToWallClock(instant, timeZone);
    const currentYear = instantToWallClock(Date.now(), timeZone).slice(0, 4);
    return wallClock.startsWith(currentYear)
      ? formatDateTime(wallClock)
      : `${formatDateWithYear(getDatePart(wallClock))} · ${formatTime(wallClock)}`;
  };
}
