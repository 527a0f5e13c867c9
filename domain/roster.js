// Generates a driver's rostered days from their patterns.
import findLast from 'lodash/findLast';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { getRosterShiftId } from './recordIds';
import { getDayIndex, getLineNumber } from './rotation';
import { buildShift } from './shift';

/** @typedef {import('../api/schema').components['schemas']['RosterPatternRecord']} RosterPattern */

export const DAY_CODE_LABELS = {
  OFF: 'Day off',
  RDO: 'RDO',
  ADO: 'ADO',
  SPARE: 'Spare',
  LEAVE: 'Leave',
};

/** Returns whether a later version of the same roster has taken over from `pattern` by `date`. */
export const isSupersededOn = (pattern, patterns, date) =>
  patterns.some(
    (other) =>
      other.roster_id === pattern.roster_id &&
      other.effective_from <= date &&
      Date.parse(other.saved_at) > Date.parse(pattern.saved_at),
  );

/**
 * Returns the pattern that decides `date`. Each roster offers its last saved version that has
 * started, and of those that have not ended, the last imported wins.
 * @param {RosterPattern[]} patterns
 */
export function findPattern(patterns, date) {
  const candidates = patterns.filter(
    (pattern) =>
      pattern.effective_from <= date &&
      date <= (pattern.effective_to ?? date) &&
      !isSupersededOn(pattern, patterns, date),
  );
  return maxBy(sortBy(candidates, 'id'), (pattern) => Date.parse(pattern.imported_at));
}

/**
 * Returns what the patterns roster on `date`, or null if none covers it.
 * `status` is `working`, `off` or, for a line or day that the pattern lacks, `not_entered`.
 */
export function generateRosterDay({ userId, patterns, date }) {
  const pattern = findPattern(patterns, date);
  if (!pattern) return null;

  const lineNumber = getLineNumber(pattern, date);
  const dayIndex = getDayIndex(pattern, date);
  const lineEntries = pattern.lines.filter((entry) => entry.line_no === lineNumber);
  const dayEntries = lineEntries.filter((entry) => entry.day_index === dayIndex);
  const duties = dayEntries.filter((entry) => entry.sign_on_minutes != null);
  const statusWithoutDuty = dayEntries.length > 0 ? 'off' : 'not_entered';
  return {
    pattern_id: pattern.id,
    line_no: lineNumber,
    line_label: lineEntries[0]?.line_label ?? getLineLabel(pattern, lineNumber),
    line_count: pattern.line_count,
    status: duties.length > 0 ? 'working' : statusWithoutDuty,
    day_code: dayEntries[0]?.day_code ?? null,
    shifts: sortBy(duties, 'sign_on_minutes').map((duty, index) =>
      buildShift({ id: getRosterShiftId(userId, date, index), duty, date, source: 'roster' }),
    ),
  };
}

/** Returns the label `offset` lines after `label`, such as `A09` from `A08`, or null if none. */
export function offsetLineLabel(label, offset) {
  const [, prefix, digits] = /^(\D*)(\d+)$/.exec(label) ?? [];
  const number = Number(digits) + offset;
  if (!(number >= 0)) return null;
  return prefix + String(number).padStart(digits.startsWith('0') ? digits.length : 1, '0');
}

/** A line that was not entered continues the numbering of the lines before it. */
export function getLineLabel({ lines }, lineNumber) {
  const entry = findLast(lines, ({ line_no }) => line_no <= lineNumber) ?? lines[0];
  if (entry?.line_no === lineNumber) return entry.line_label;
  const label = entry && offsetLineLabel(entry.line_label, lineNumber - entry.line_no);
  return label ?? String(lineNumber);
}
