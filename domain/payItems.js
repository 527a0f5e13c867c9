// Flattens a schedule into the shifts and leave days that make up its pay.
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { addDays } from './calendar';
import { listAutomaticAllowances } from './pay';

/**
 * @typedef {object} PayItem
 * @property {string} id
 * @property {string} date
 * @property {import('./shift').Shift} [shift]
 * @property {object} [leave]
 * @property {string} earned_at The wall-clock time at which the shift or leave day is over.
 * @property {number} total_cents It has the other amounts and durations of `sumSchedule` too.
 */

function buildShiftItem({ shift, overtimeEntries, pay }) {
  const overtimeMinutes = sumBy(overtimeEntries, 'minutes');
  return {
    ...pay,
    id: shift.id,
    date: shift.date,
    shift,
    earned_at: shift.sign_off,
    overtime_minutes: overtimeMinutes,
    total_minutes: pay.paid_minutes + overtimeMinutes,
  };
}

const buildLeaveItem = (leave) => ({
  id: leave.id,
  date: leave.date,
  leave,
  earned_at: `${addDays(leave.date, 1)}T00:00`,
  leave_minutes: leave.paid_minutes,
  total_minutes: leave.paid_minutes,
  leave_cents: leave.amount_cents,
  total_cents: leave.amount_cents,
});

/**
 * @param {import('./schedule').ScheduleDay[]} days
 * @returns {PayItem[]}
 */
export const listPayItems = (days) =>
  days.flatMap((day) =>
    day.leave ? [buildLeaveItem(day.leave)] : day.entries.map(buildShiftItem),
  );

/** Splits `items` into those that are over at the wall-clock time `now` and the rest. */
export function splitByEarned(items, now) {
  const [earned, remaining] = partition(items, (item) => item.earned_at <= now);
  return { earned, remaining };
}

export const sumTotalCents = (items) => sumBy(items, 'total_cents');

/** Counts the days whose roster line was never entered, so that their pay is unknown. */
export const countUnenteredDays = (days) =>
  days.filter(
    (day) => day.roster?.status === 'not_entered' && day.entries.length === 0 && !day.leave,
  ).length;

export const hasUnpricedMealAllowance = ({ entries, rateTable }) =>
  entries
    .flatMap(({ shift }) => listAutomaticAllowances(shift, rateTable))
    .some((allowance) => allowance.amount_cents === null && !allowance.is_removed);
