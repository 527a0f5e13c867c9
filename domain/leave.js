// Turns the leave form into one leave entry per date.
import sumBy from 'lodash/sumBy';
import * as yup from 'yup';

import { MINUTES_PER_DAY, countDaysBetween, getWeekday } from './calendar';
import { formatDuration } from './format';
import { parseDecimal, parseHours } from './input';
import { estimateShiftPay } from './pay';

const MAX_LEAVE_DAY_COUNT = 366;
const MAX_LOADING_PCT = 200;
const SATURDAY = 5;

export const LEAVE_KIND_LABELS = {
  annual: 'Annual',
  personal: 'Personal',
  public_holiday: 'Public holiday',
  unpaid: 'Unpaid',
};

export const PAID_DAYS_LABELS = {
  rostered: 'Rostered days',
  weekdays: 'Mon to Fri',
  all: 'Every day',
};

export const describeLeave = (leave) => `${LEAVE_KIND_LABELS[leave.kind]} leave`;

export const isValidLeaveRange = ({ from, to }) =>
  from <= to && countDaysBetween(from, to) < MAX_LEAVE_DAY_COUNT;

function isValidHours(text) {
  const minutes = parseHours(text);
  return minutes !== null && minutes <= MINUTES_PER_DAY;
}

function isValidLoading(text) {
  const percentage = parseDecimal(text);
  return percentage !== null && percentage <= MAX_LOADING_PCT;
}

const paidLeaveField = (schema) =>
  yup.string().when('kind', { is: 'unpaid', otherwise: () => schema });

export const leaveFormSchema = yup.object({
  to: yup
    .string()
    .test('length', 'Enter up to a year at a time', (to, { parent }) =>
      isValidLeaveRange({ from: parent.from, to }),
    ),
  hours: paidLeaveField(
    yup
      .string()
      .test('hours', 'Enter hours like 7.6 or 7:36', (text) => !text || isValidHours(text))
      .test(
        'required',
        'Enter the hours you’re paid each day',
        (text, { parent }) => Boolean(text) || parent.paid_days === 'rostered',
      ),
  ),
  loading: paidLeaveField(
    yup
      .string()
      .test('loading', 'Enter a percentage like 17.5', (text) => !text || isValidLoading(text)),
  ),
});

export const listReplacedShifts = (day) =>
  day.inactiveShifts.filter((shift) => shift.status === 'planned');

/** Returns the paid minutes of the shifts that leave on `day` replaces, or would replace. */
function countRosteredMinutes(day) {
  const shifts = [...day.entries.map((entry) => entry.shift), ...listReplacedShifts(day)];
  return sumBy(
    shifts,
    (shift) => estimateShiftPay({ shift, rateTable: day.rateTable }).paid_minutes,
  );
}

/** Returns the form values that reproduce the leave on `day`, or the defaults for new leave. */
export function formatLeaveForm(day) {
  const { date, leave, rateTable } = day;
  const defaultKind = rateTable.employment === 'casual' ? 'unpaid' : 'annual';
  const hasOwnHours = leave?.paid_minutes > 0 && leave.paid_minutes !== countRosteredMinutes(day);
  return {
    from: date,
    to: date,
    kind: leave?.kind ?? defaultKind,
    paid_days: hasOwnHours ? 'all' : 'rostered',
    hours: hasOwnHours ? formatDuration(leave.paid_minutes) : '',
    loading: String(leave?.loading_pct || ''),
  };
}

function countPaidMinutes(day, { kind, paid_days, hours }) {
  if (kind === 'unpaid' || day.rateTable.employment === 'casual') return 0;
  const rosteredMinutes = countRosteredMinutes(day);
  const isPaidDay = {
    rostered: rosteredMinutes > 0,
    weekdays: getWeekday(day.date) < SATURDAY,
    all: true,
  }[paid_days];
  if (!isPaidDay) return 0;
  return Math.min(parseHours(hours) ?? rosteredMinutes, MINUTES_PER_DAY);
}

/**
 * Returns the leave entry, without an id, for each of `days`. An unpaid day still gets one, so that
 * the whole range shows as leave.
 * @param {import('./schedule').ScheduleDay[]} days
 */
export const buildLeaveEntries = (
  days,
  { kind, paid_days = 'rostered', hours = '', loading = '' },
) =>
  days.map((day) => ({
    date: day.date,
    kind,
    paid_minutes: countPaidMinutes(day, { kind, paid_days, hours }),
    loading_pct: kind === 'unpaid' ? 0 : (parseDecimal(loading) ?? 0),
  }));

/**
 * Returns the range of consecutive leave of one kind that includes `date`.
 * `leaveEntries` is sorted by date and has an entry on `date`.
 */
export function findLeaveRange(leaveEntries, date) {
  const dateIndex = leaveEntries.findIndex((entry) => entry.date === date);
  const { kind } = leaveEntries[dateIndex];
  const isInRange = (index) =>
    leaveEntries[index]?.kind === kind &&
    countDaysBetween(date, leaveEntries[index].date) === index - dateIndex;
  let [firstIndex, lastIndex] = [dateIndex, dateIndex];
  while (isInRange(firstIndex - 1)) firstIndex -= 1;
  while (isInRange(lastIndex + 1)) lastIndex += 1;
  return { from: leaveEntries[firstIndex].date, to: leaveEntries[lastIndex].date };
}
