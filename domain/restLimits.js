// Compares shifts with the driver's minimum rest and the national standard hours for solo drivers.
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import * as yup from 'yup';

import { MINUTES_PER_DAY, addDays, toEpochMinutes } from './calendar';
import { formatDuration } from './format';
import { parseHours } from './input';
import { wallClockToInstant } from './timeZone';

/**
 * @typedef {object} RestWarning
 * @property {string} kind `minimum_rest`, `continuous_rest` or a kind from `WORK_LIMITS`.
 * @property {string[]} shiftIds The shifts that contribute to it, in order.
 * @property {string} date The roster day of the last of those shifts.
 * @property {string} message
 */

export const WORK_LIMITS = [
  { kind: 'work_in_5_5_hours', windowMinutes: 330, maxWorkMinutes: 315, requiresBreakData: true },
  { kind: 'work_in_8_hours', windowMinutes: 480, maxWorkMinutes: 450, requiresBreakData: true },
  { kind: 'work_in_11_hours', windowMinutes: 660, maxWorkMinutes: 600, requiresBreakData: true },
  { kind: 'work_in_24_hours', windowMinutes: 1440, maxWorkMinutes: 720, requiresBreakData: false },
];
const CONTINUOUS_REST_MINUTES = 7 * 60;
const NEIGHBOUR_DAY_COUNT = 2;

export const REST_DISCLAIMER =
  'A guide only: this is not a work diary or legal advice. WA, NT and ACT have their own rules.';

export const restSettingsSchema = yup.object({
  minimum_rest: yup.string().test('hours', 'Enter hours from 0 to 24', (text = '') => {
    const minutes = parseHours(text);
    return minutes !== null && minutes <= MINUTES_PER_DAY;
  }),
});

/** Widens `range` to every roster day whose shifts can overlap, or affect the rest of, its own. */
export const getNeighbourRange = ({ from, to }) => ({
  from: addDays(from, -NEIGHBOUR_DAY_COUNT),
  to: addDays(to, NEIGHBOUR_DAY_COUNT),
});

/** Returns a function from wall-clock time to minutes on a scale that daylight saving keeps even. */
function createElapsedTimeConverter(shifts, timeZone) {
  const toUtcMinutes = (wallClock) => wallClockToInstant(wallClock, timeZone).getTime() / 60_000;
  const getOffset = (wallClock) => toEpochMinutes(wallClock) - toUtcMinutes(wallClock);
  // Zone conversion is slow on Hermes, and is needed only when the offset changes.
  const hasOffsetChange =
    getOffset(shifts[0].sign_on) !== getOffset(maxBy(shifts, 'sign_off').sign_off);
  return hasOffsetChange ? toUtcMinutes : toEpochMinutes;
}

/** Splits `shift` at its breaks, paid or not. Overtime extends the last interval. */
function listWorkIntervals(shift, toMinutes) {
  const breaks = sortBy(shift.breaks, 'start');
  const starts = [shift.sign_on, ...breaks.map((item) => item.end)].map(toMinutes);
  const ends = [
    ...breaks.map((item) => toMinutes(item.start)),
    toMinutes(shift.sign_off) + (shift.overtime_minutes ?? 0),
  ];
  return starts.map((start, index) => ({ shift, start, end: ends[index] }));
}

const buildWarning = (kind, intervals, message) => ({
  kind,
  shiftIds: uniq(intervals.map(({ shift }) => shift.id)),
  date: intervals.at(-1).shift.date,
  message,
});

function findShortRests(intervalsByShift, minimumRestMinutes) {
  return intervalsByShift.slice(1).flatMap(([next], index) => {
    const previous = intervalsByShift[index].at(-1);
    const restMinutes = Math.max(0, next.start - previous.end);
    if (restMinutes >= minimumRestMinutes) return [];
    const message = `Only ${formatDuration(restMinutes)} rest between shifts. Your minimum is ${formatDuration(minimumRestMinutes)}.`;
    return buildWarning('minimum_rest', [previous, next], message);
  });
}

/** The window with the most work always starts with an interval, so only those are checked. */
function findExcessWork(allIntervals, { kind, windowMinutes, maxWorkMinutes, requiresBreakData }) {
  const intervals = allIntervals.filter(
    ({ shift }) => !requiresBreakData || shift.breaks.length > 0,
  );
  const windows = intervals.map((first, index) => {
    const windowEnd = first.start + windowMinutes;
    const included = intervals.slice(index).filter(({ start }) => start < windowEnd);
    const workMinutes = sumBy(included, ({ start, end }) => Math.min(end, windowEnd) - start);
    return { included, workMinutes };
  });
  const warnings = windows
    .filter(({ workMinutes }) => workMinutes > maxWorkMinutes)
    .sort((first, second) => second.workMinutes - first.workMinutes)
    .map(({ included, workMinutes }) => {
      const message = `${formatDuration(workMinutes)} of work in ${formatDuration(windowMinutes)}. The standard limit is ${formatDuration(maxWorkMinutes)}.`;
      return buildWarning(kind, included, message);
    });
  return uniqBy(warnings, ({ shiftIds }) => shiftIds.join());
}

/**
 * Counts each 24 hours from the end of a 7-hour rest. A window that started inside a rest would
 * split it in two, and would warn about any shift longer than 10 hours.
 */
function findMissingContinuousRest(intervals) {
  const periods = [];
  for (const interval of intervals) {
    const period = periods.at(-1);
    if (period && interval.start - period.at(-1).end < CONTINUOUS_REST_MINUTES) {
      period.push(interval);
    } else {
      periods.push([interval]);
    }
  }
  return periods
    .filter(
      (period) => period.at(-1).end - period[0].start > MINUTES_PER_DAY - CONTINUOUS_REST_MINUTES,
    )
    .map((period) => buildWarning('continuous_rest', period, 'No 7 h of continuous rest in 24 h.'));
}

/**
 * @param {object} input
 * @param {(import('./shift').Shift & { overtime_minutes?: number })[]} input.shifts Within a few
 *   months of each other, so that they cross at most one daylight saving change.
 * @returns {RestWarning[]} Ordered by date.
 */
export function findRestWarnings({ shifts, minimumRestMinutes, timeZone }) {
  if (shifts.length === 0) return [];
  const orderedShifts = sortBy(shifts, 'sign_on');
  const toMinutes = createElapsedTimeConverter(orderedShifts, timeZone);
  const intervalsByShift = orderedShifts.map((shift) => listWorkIntervals(shift, toMinutes));
  const intervals = sortBy(intervalsByShift.flat(), 'start');
  const warnings = [
    ...findShortRests(intervalsByShift, minimumRestMinutes),
    ...WORK_LIMITS.flatMap((limit) => findExcessWork(intervals, limit)),
    ...findMissingContinuousRest(intervals),
  ];
  return sortBy(warnings, 'date');
}

/**
 * Returns the warnings that involve `proposedShifts` once they are added to `shifts`. A proposed
 * shift replaces the one with its id.
 */
export function findProposalWarnings({ shifts, proposedShifts, ...settings }) {
  const isProposed = (id) => proposedShifts.some((shift) => shift.id === id);
  const otherShifts = shifts.filter((shift) => !isProposed(shift.id));
  return findRestWarnings({ shifts: [...otherShifts, ...proposedShifts], ...settings }).filter(
    (warning) => warning.shiftIds.some(isProposed),
  );
}
