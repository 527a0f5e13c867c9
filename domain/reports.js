// Rules that bus checks and incidents, a driver's reports, share.
import minBy from 'lodash/minBy';

import { countMinutesBetween } from './calendar';

const MAX_MINUTES_OUTSIDE_SHIFT = 120;

const countMinutesOutside = (shift, wallClock) =>
  Math.max(
    countMinutesBetween(wallClock, shift.sign_on),
    countMinutesBetween(shift.sign_off, wallClock),
    0,
  );

/** Returns the shift that a report at `wallClock` is about, or null if none is within two hours. */
export function findNearestShift(shifts, wallClock) {
  const shift = minBy(shifts, (candidate) => countMinutesOutside(candidate, wallClock));
  return shift && countMinutesOutside(shift, wallClock) <= MAX_MINUTES_OUTSIDE_SHIFT ? shift : null;
}
