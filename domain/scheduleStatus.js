// Where the driver is in their schedule at a given time.
import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';

import { addMinutes } from './calendar';
import { wallClockToInstant } from './timeZone';

// A pre-trip check follows sign-on, and a post-trip check can follow sign-off.
const PRE_TRIP_MINUTES_AFTER_SIGN_ON = 60;
const POST_TRIP_MINUTES_AFTER_SIGN_OFF = 30;
const COUNTDOWN_MINUTES = 12 * 60;

/**
 * Returns the shift that matters at `now`, or null. `phase` is `on_shift`, `signed_off`,
 * `imminent` or `upcoming`; `minutes` is the elapsed time until the next sign-on or sign-off; and
 * `checkKind` is the bus check that is due, if any.
 */
export function getShiftStatus({ shifts, now, timeZone }) {
  const orderedShifts = sortBy(shifts, 'sign_on');
  const countMinutesUntil = (wallClock) =>
    (wallClockToInstant(wallClock, timeZone) - wallClockToInstant(now, timeZone)) / 60_000;

  const current = findLast(orderedShifts, (shift) => shift.sign_on <= now);
  if (current && now < current.sign_off) {
    const hasJustStarted = now < addMinutes(current.sign_on, PRE_TRIP_MINUTES_AFTER_SIGN_ON);
    const minutes = countMinutesUntil(current.sign_off);
    return {
      phase: 'on_shift',
      shift: current,
      minutes,
      checkKind: hasJustStarted ? 'pre' : 'post',
    };
  }
  const postTripMinutes = POST_TRIP_MINUTES_AFTER_SIGN_OFF + (current?.overtime_minutes ?? 0);
  if (current && now < addMinutes(current.sign_off, postTripMinutes)) {
    return { phase: 'signed_off', shift: current, minutes: 0, checkKind: 'post' };
  }

  const next = orderedShifts.find((shift) => shift.sign_on > now);
  if (!next) return null;
  const minutes = countMinutesUntil(next.sign_on);
  return minutes <= COUNTDOWN_MINUTES
    ? { phase: 'imminent', shift: next, minutes, checkKind: 'pre' }
    : { phase: 'upcoming', shift: next, minutes, checkKind: null };
}

/** Returns whether `day` has no roster, shift or leave. */
export const isDayBlank = (day) =>
  !day.roster && !day.leave && day.entries.length === 0 && day.inactiveShifts.length === 0;

/** Returns whether `entry` works during a holiday on its own `day`. Some start in the evening. */
export const isHolidayShift = (entry, day) =>
  day.holidays.length > 0 &&
  entry.pay.segments.some(({ category }) => category === 'public_holiday');
