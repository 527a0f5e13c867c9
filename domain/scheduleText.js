// The words that describe shifts and days on the roster.
import uniqBy from 'lodash/uniqBy';

import { addDays, countDaysBetween, getDatePart } from './calendar';
import { formatDate, formatRoutes, formatTime, formatWeekday } from './format';

const SMALL_HOURS_END = '03:00';
const FREE_DAY_LABELS = {
  OFF: { label: 'Day off', shortLabel: 'Off' },
  RDO: { label: 'Day off · RDO', shortLabel: 'RDO' },
  ADO: { label: 'Day off · ADO', shortLabel: 'ADO' },
  SPARE: { label: 'Spare', shortLabel: 'Spare' },
  LEAVE: { label: 'Rostered leave', shortLabel: 'Leave' },
};

export const AUTOMATIC_ALLOWANCE_LABELS = {
  meal: 'Meal allowance',
  broken_shift: 'Broken shift allowance',
};

const INACTIVE_SHIFT_LABELS = {
  cancelled: 'Removed',
  swapped_out: 'Swapped out',
  planned: 'Replaced by leave',
};

/** A roster shift that is cancelled but not `edited` was cancelled by an import. */
export const describeInactiveShift = ({ status, source, edited }) =>
  status === 'cancelled' && source === 'roster' && !edited
    ? 'No longer rostered'
    : INACTIVE_SHIFT_LABELS[status];

export const doesSignOnNextDay = (shift) => getDatePart(shift.sign_on) !== shift.date;

export const doesCrossMidnight = (shift) =>
  getDatePart(shift.sign_on) !== getDatePart(shift.sign_off);

/** Names the night of a sign-on just after midnight, which is easily read as a day late or early. */
export function describeNightSignOn(shift) {
  if (!doesSignOnNextDay(shift) && formatTime(shift.sign_on) >= SMALL_HOURS_END) return null;
  const date = getDatePart(shift.sign_on);
  return `After midnight: ${formatWeekday(addDays(date, -1))} night into ${formatWeekday(date)}`;
}

export const describeDutyNumber = (shift) => shift.duty_number && `Duty ${shift.duty_number}`;

export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

/** `Duty 1451 · Routes M30, N10` */
export const describeDuty = (shift) =>
  joinDetails(describeDutyNumber(shift), shift.routes.length > 0 && formatRoutes(shift.routes));

/** `today`, `tomorrow` or `Fri 29 Jan` */
export const describeRelativeDate = (date, today) =>
  ['today', 'tomorrow'][countDaysBetween(today, date)] ?? formatDate(date);

/** Returns a long and a short label for a day that has no shift to work and no leave. */
export function describeFreeDay({ roster }) {
  if (!roster) return { label: 'No shift', shortLabel: '' };
  if (roster.status === 'not_entered') return { label: 'Line not entered', shortLabel: '?' };
  return (roster.status === 'off' && FREE_DAY_LABELS[roster.day_code]) || FREE_DAY_LABELS.OFF;
}

/** `Line 4 of 12`, `Line 204` or `Lines 12 to 4`, or null if no roster covers `days`. */
export function describeLines(days) {
  const rosters = days.map((day) => day.roster).filter(Boolean);
  if (rosters.length === 0) return null;
  const [first, last] = [rosters[0], rosters.at(-1)];
  const lineCount = uniqBy(rosters, 'line_label').length;
  if (lineCount > 1) {
    const conjunction = lineCount === 2 && first.line_label !== last.line_label ? 'and' : 'to';
    return `Lines ${first.line_label} ${conjunction} ${last.line_label}`;
  }
  const isLabelPosition = first.line_label === String(first.line_no) && first.line_count > 1;
  return `Line ${first.line_label}${isLabelPosition ? ` of ${first.line_count}` : ''}`;
}
