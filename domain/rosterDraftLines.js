// The lines of a roster draft, and the edits that the line editor makes to them.
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

import { floorModulo } from './calendar';
import { offsetLineLabel } from './roster';

/**
 * @typedef {object} DraftDay
 * @property {object | null} duty Times as minutes from the day's start, or null for no shift.
 * @property {string | null} day_code
 * @property {{ reasons: object[], source_text: string, values: object }} [review] Set until the
 *   driver has checked the day. `values` is what was read, as duty form values.
 *
 * @typedef {object} DraftLine
 * @property {string} label
 * @property {(DraftDay | null)[]} days Null for a day that is not entered.
 * @property {string} [start_date] In a dated roster, where each line is one week.
 */

const LABEL_SERIES_SIZE = 100;
const MAX_RECENT_DUTY_COUNT = 4;

export const DAY_OFF = { duty: null, day_code: 'OFF' };

export const createBlankLine = (label, dayCount) => ({ label, days: Array(dayCount).fill(null) });

export const isBlankLine = (line) => line.days.every((day) => day === null);

const getLabelNumber = (line) => Number(/^\D*(\d+)$/.exec(line.label)?.[1]);

/** Returns the index of each line among `lineCount`: by its number if they all fit, else as read. */
function getLineIndexes(lines, lineCount) {
  const numbers = lines.map(getLabelNumber);
  const isAscending = numbers.every((number, index) => number > (numbers[index - 1] ?? 0));
  const seriesStart = numbers[0] - floorModulo(numbers[0] - 1, LABEL_SERIES_SIZE);
  const firstNumber = [seriesStart, numbers[0]].find((first) => numbers.at(-1) - first < lineCount);
  if (!isAscending || firstNumber === undefined) return range(lines.length);
  return numbers.map((number) => number - firstNumber);
}

/**
 * Adds blank lines until there are `lineCount`: where the numbering skips, as it does when a page
 * is missing, and otherwise at the end. Lines past `lineCount` are kept.
 * @param {DraftLine[]} lines
 */
export function padLines(lines, lineCount) {
  if (lineCount <= lines.length) return lines;
  const indexes = getLineIndexes(lines, lineCount);
  let nearest = { line: lines[0], index: indexes[0] };
  return range(lineCount).map((index) => {
    const line = lines[indexes.indexOf(index)];
    if (line) nearest = { line, index };
    const label = offsetLineLabel(nearest.line.label, index - nearest.index) ?? String(index + 1);
    return line ?? createBlankLine(label, lines[0].days.length);
  });
}

/** Returns the labels on either side of the first skip in the numbering, or null. */
export function findNumberingGap(lines) {
  const numbers = lines.map(getLabelNumber);
  const steps = numbers.slice(1).map((number, index) => number - numbers[index]);
  const index = steps.includes(1) ? steps.findIndex((step) => step > 1) : -1;
  return index < 0 ? null : [lines[index].label, lines[index + 1].label];
}

const normalizeLabel = (label) =>
  label
    .toLowerCase()
    .replace(/\s|^line/g, '')
    .replace(/^(\D*)0+(?=\d)/, '$1');

/** Returns the index of the line that the driver means by `text`, or -1. */
export function findLineIndex(lines, text = '') {
  const label = normalizeLabel(text.trim());
  return lines.findIndex((line) => normalizeLabel(line.label) === label);
}

export const replaceLineDays = (lines, lineIndex, days) =>
  lines.map((line, index) => (index === lineIndex ? { ...line, days } : line));

export const setDays = (lines, { lineIndex, dayIndexes, day }) =>
  replaceLineDays(
    lines,
    lineIndex,
    lines[lineIndex].days.map((current, index) => (dayIndexes.includes(index) ? day : current)),
  );

/** Gives the line at `lineIndex` the label `number`, and numbers the later lines on from it. */
export const renumberLines = (lines, lineIndex, number) =>
  lines.map((line, index) =>
    index < lineIndex ? line : { ...line, label: String(number + index - lineIndex) },
  );

/** Changes the lines' length and first weekday. Each entered day stays on its weekday. */
export function reshapeLines(lines, { daysPerLine, fromWeekday, toWeekday }) {
  const offset = floorModulo(toWeekday - fromWeekday + 3, 7) - 3;
  const reshapeDays = (days) =>
    range(daysPerLine).map((index) =>
      index < days.length ? days[floorModulo(index + offset, days.length)] : null,
    );
  return lines.map((line) => ({ ...line, days: reshapeDays(line.days) }));
}

/** Lists `{ lineIndex, dayIndex }` for each day that the driver has yet to check. */
export const listReviewPositions = (lines) =>
  lines.flatMap((line, lineIndex) =>
    line.days.flatMap((day, dayIndex) => (day?.review ? [{ lineIndex, dayIndex }] : [])),
  );

/** Returns the first day to check after `position`, wrapping to the first, or undefined. */
export function findNextReviewPosition(lines, { lineIndex, dayIndex }) {
  const positions = listReviewPositions(lines);
  const isLater = (other) => (other.lineIndex - lineIndex || other.dayIndex - dayIndex) > 0;
  return positions.find(isLater) ?? positions[0];
}

export const clearReviewDays = (lines) =>
  lines.map((line) => ({ ...line, days: line.days.map((day) => (day?.review ? null : day)) }));

export const countShifts = (lines) =>
  lines.flatMap((line) => line.days).filter((day) => day?.duty || day?.review).length;

/** Lists the distinct duties entered most recently before `position`, for reuse. */
export function listRecentDuties(lines, { lineIndex, dayIndex }) {
  const earlierDays = [
    ...lines.slice(Math.max(0, lineIndex - 2), lineIndex).flatMap((line) => line.days),
    ...lines[lineIndex].days.slice(0, dayIndex),
  ];
  const duties = earlierDays.flatMap((day) => day?.duty ?? []).reverse();
  const getTimes = (duty) => `${duty.sign_on_minutes}-${duty.sign_off_minutes}`;
  return uniqBy(duties, getTimes).slice(0, MAX_RECENT_DUTY_COUNT);
}
