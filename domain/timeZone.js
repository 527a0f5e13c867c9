// The only module that converts between instants and the driver's wall clock.
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import memoize from 'lodash/memoize';

import { MINUTES_PER_DAY, floorModulo, fromEpochMinutes, toEpochMinutes } from './calendar';

dayjs.extend(utc);
dayjs.extend(timezone);

export const TIME_ZONE_BY_STATE = {
  NSW: 'Australia/Sydney',
  VIC: 'Australia/Melbourne',
  QLD: 'Australia/Brisbane',
  SA: 'Australia/Adelaide',
  WA: 'Australia/Perth',
  TAS: 'Australia/Hobart',
  ACT: 'Australia/Sydney',
  NT: 'Australia/Darwin',
};

// No zone changes its offset twice within a week.
const OFFSET_INTERVAL_MINUTES = 7 * MINUTES_PER_DAY;

const lookUpOffsetMinutes = memoize(
  (utcMinutes, timeZone) =>
    dayjs(utcMinutes * 60_000)
      .tz(timeZone)
      .utcOffset(),
  (utcMinutes, timeZone) => `${timeZone}/${utcMinutes}`,
);

/** `.tz()` calls Intl, which is slow on Hermes, so a week with one offset shares two lookups. */
function getOffsetMinutes(utcMinutes, timeZone) {
  const intervalStart = utcMinutes - floorModulo(utcMinutes, OFFSET_INTERVAL_MINUTES);
  const startOffset = lookUpOffsetMinutes(intervalStart, timeZone);
  const endOffset = lookUpOffsetMinutes(intervalStart + OFFSET_INTERVAL_MINUTES, timeZone);
  return startOffset === endOffset ? startOffset : lookUpOffsetMinutes(utcMinutes, timeZone);
}

/** Converts `instant` (a Date, an ISO string or epoch milliseconds) to a wall-clock string. */
export function instantToWallClock(instant, timeZone) {
  const utcMinutes = Math.floor(new Date(instant).getTime() / 60_000);
  return fromEpochMinutes(utcMinutes + getOffsetMinutes(utcMinutes, timeZone));
}

/**
 * Converts a wall-clock string to a Date. A time that occurs twice gives the first occurrence, and
 * a time that daylight saving skips moves forward by the gap.
 */
export function wallClockToInstant(wallClock, timeZone) {
  const minutes = toEpochMinutes(wallClock);
  const offsetBefore = getOffsetMinutes(minutes - 24 * 60, timeZone);
  const offsetAfter = getOffsetMinutes(minutes + 24 * 60, timeZone);
  const isValid = (offset) => getOffsetMinutes(minutes - offset, timeZone) === offset;
  const isAfterChange = offsetBefore !== offsetAfter && !isValid(offsetBefore);
  const offset = isAfterChange && isValid(offsetAfter) ? offsetAfter : offsetBefore;
  return new Date((minutes - offset) * 60_000);
}
