import { countMinutesBetween, getMinutesFromDayStart, toWallClock } from './calendar';

/** @typedef {import('../api/schema').components['schemas']['ShiftRecord']} Shift */

const BROKEN_SHIFT_BREAK_MINUTES = 90;
const EARLY_SHIFT_END_MINUTES = 7 * 60;
const LATE_SHIFT_START_MINUTES = 14 * 60;

export const SHIFT_KIND_LABELS = { early: 'Early', day: 'Day', late: 'Late', broken: 'Broken' };

/** Returns the unpaid breaks that are long enough to make `shift` a broken shift. */
export const listBrokenShiftGaps = (shift) =>
  shift.breaks.filter(
    ({ start, end, paid }) =>
      !paid && countMinutesBetween(start, end) >= BROKEN_SHIFT_BREAK_MINUTES,
  );

/** @param {Shift} shift */
export function getShiftKind(shift) {
  if (listBrokenShiftGaps(shift).length > 0) return 'broken';
  const signOnMinutes = getMinutesFromDayStart(shift.date, shift.sign_on);
  if (signOnMinutes < EARLY_SHIFT_END_MINUTES) return 'early';
  return signOnMinutes >= LATE_SHIFT_START_MINUTES ? 'late' : 'day';
}

export const doShiftsOverlap = (first, second) =>
  first.sign_on < second.sign_off && second.sign_on < first.sign_off;

// A duty is a shift without a date, as a roster line holds it: times are minutes from day start.

/** Returns the fields of the shift that works `duty` on `date`. */
export const placeDutyOnDate = (duty, date) => ({
  date,
  sign_on: toWallClock(date, duty.sign_on_minutes),
  sign_off: toWallClock(date, duty.sign_off_minutes),
  breaks: duty.breaks.map((item) => ({
    start: toWallClock(date, item.start_minutes),
    end: toWallClock(date, item.end_minutes),
    paid: item.paid ?? false,
    outside_depot: item.outside_depot ?? false,
    allowance_removed: item.allowance_removed ?? false,
  })),
  routes: duty.routes,
  duty_number: duty.duty_number ?? null,
});

/** @param {Shift} shift */
export const getShiftDuty = (shift) => ({
  sign_on_minutes: getMinutesFromDayStart(shift.date, shift.sign_on),
  sign_off_minutes: getMinutesFromDayStart(shift.date, shift.sign_off),
  breaks: shift.breaks.map(({ start, end, ...flags }) => ({
    start_minutes: getMinutesFromDayStart(shift.date, start),
    end_minutes: getMinutesFromDayStart(shift.date, end),
    ...flags,
  })),
  routes: shift.routes,
  duty_number: shift.duty_number,
});

/** @returns {Shift} */
export const buildShift = ({ id, duty, date, source }) => ({
  id,
  ...placeDutyOnDate(duty, date),
  source,
  status: 'planned',
  edited: false,
  broken_allowance_removed: false,
  holiday_confirmed: false,
});
