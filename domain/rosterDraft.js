// A roster that the driver is checking or typing, and its conversion from and to a pattern.
import range from 'lodash/range';

import { addDays, countDaysBetween } from './calendar';
import { getLineLabel } from './roster';
import { createBlankLine, findLineIndex, padLines } from './rosterDraftLines';
import { getNextSaveInstant } from './rosterVersions';
import { getAnchorDate, getDayIndex, getFirstWeekday, getLineNumber } from './rotation';

/**
 * @typedef {object} RosterDraft
 * @property {'rotating' | 'dated'} kind
 * @property {string | null} source_file
 * @property {{ roster_id: string, imported_at: string } | null} original The roster being edited.
 * @property {number} first_weekday
 * @property {number} days_per_line
 * @property {import('./rosterDraftLines').DraftLine[]} lines
 * @property {object} settings The form values: `name`, `line_count`, `my_line` (a label),
 *   `week_index`, `effective_from` and `effective_to`.
 */

export const MAX_LINE_COUNT = 500;

const NO_DUTY = {
  sign_on_minutes: null,
  sign_off_minutes: null,
  breaks: [],
  routes: [],
  duty_number: null,
};

export function parseLineCount(text = '') {
  const lineCount = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return lineCount >= 1 && lineCount <= MAX_LINE_COUNT ? lineCount : null;
}

/** Returns the lines that saving `draft` would keep. An unreadable line count keeps them all. */
export function listDraftLines({ lines, settings }) {
  const lineCount = parseLineCount(settings.line_count) ?? lines.length;
  return padLines(lines, lineCount).slice(0, lineCount);
}

/** A first roster starts with its week. A later one starts today and leaves worked days alone. */
export const getDefaultStartDate = ({ today, firstWeekday, hasRoster }) =>
  hasRoster ? today : getAnchorDate({ date: today, firstWeekday });

/** An edit starts today, unless it fills a line that past weeks have been missing too. */
export function getDefaultEditDate(pattern, { roster, lineNumber, today }) {
  const isFillingLine = lineNumber && !pattern.lines.some(({ line_no }) => line_no === lineNumber);
  const isRunning = pattern.effective_from <= today && roster.status !== 'ended';
  return isRunning && !isFillingLine ? today : pattern.effective_from;
}

/** @returns {RosterDraft} */
export const createEmptyDraft = (startDate) => ({
  kind: 'rotating',
  source_file: null,
  original: null,
  first_weekday: 0,
  days_per_line: 7,
  lines: [createBlankLine('1', 7)],
  settings: {
    name: 'My roster',
    line_count: '1',
    my_line: '',
    week_index: 0,
    effective_from: startDate,
    effective_to: '',
  },
});

/** @returns {import('./rosterDraftLines').DraftLine[]} */
export function readPatternLines(pattern) {
  const lines = range(pattern.line_count).map(() => createBlankLine(null, pattern.days_per_line));
  for (const { line_no, day_index, line_label, day_code, ...duty } of pattern.lines) {
    const line = lines[line_no - 1];
    line.label = line_label;
    line.days[day_index] = { day_code, duty: duty.sign_on_minutes === null ? null : duty };
  }
  return lines.map((line, index) => ({
    ...line,
    label: line.label ?? getLineLabel(pattern, index + 1),
  }));
}

const getPosition = (rotation, lines, date) => ({
  my_line: lines[getLineNumber(rotation, date) - 1].label,
  week_index: Math.floor(getDayIndex(rotation, date) / 7),
});

/** Returns the draft of a new version of `pattern` that continues its rotation from `from`. */
export function createEditDraft(pattern, { from, to }) {
  const lines = readPatternLines(pattern);
  return {
    kind: 'rotating',
    source_file: pattern.source_file,
    original: { roster_id: pattern.roster_id, imported_at: pattern.imported_at },
    first_weekday: getFirstWeekday(pattern),
    days_per_line: pattern.days_per_line,
    lines,
    settings: {
      name: pattern.name,
      line_count: String(pattern.line_count),
      ...getPosition(pattern, lines, from),
      effective_from: from,
      effective_to: to ?? '',
    },
  };
}

/** Returns the draft of a separate roster with the lines and the duration of `pattern`. */
export function createReuseDraft(pattern, { from, to }, today) {
  const draft = createEditDraft(pattern, {
    from: today,
    to: to && addDays(today, countDaysBetween(from, to)),
  });
  return { ...draft, original: null, settings: { ...draft.settings, my_line: '', week_index: 0 } };
}

/** A roster of one line needs no `my_line`. Returns -1 if it names no line. */
export const getMyLineIndex = (lines, myLine) =>
  lines.length === 1 ? 0 : findLineIndex(lines, myLine);

function getRotation({ first_weekday, days_per_line, settings }, lines) {
  return {
    line_count: lines.length,
    days_per_line,
    anchor_line: getMyLineIndex(lines, settings.my_line) + 1,
    anchor_date: getAnchorDate({
      date: settings.effective_from,
      firstWeekday: first_weekday,
      weekIndex: days_per_line === 14 ? settings.week_index : 0,
    }),
  };
}

/** Returns the `my_line` and `week_index` that the draft's rotation reaches on `date`. */
export function getPositionOn(draft, date) {
  const lines = listDraftLines(draft);
  const rotation = getRotation(draft, lines);
  return rotation.anchor_line > 0 ? getPosition(rotation, lines, date) : {};
}

/**
 * A day that still needs review is saved as not entered, never with a doubtful time.
 * @param {RosterDraft} draft
 * @returns {import('./roster').RosterPattern}
 */
export function convertDraftToPattern(draft, { id, patterns, now }) {
  const lines = listDraftLines(draft);
  const savedAt = getNextSaveInstant(patterns, now);
  const toEntries = ({ label, days }, lineIndex) =>
    days.flatMap((day, dayIndex) => {
      if (!day || day.review) return [];
      const position = { line_no: lineIndex + 1, day_index: dayIndex, line_label: label };
      return { ...position, day_code: day.day_code, ...(day.duty ?? NO_DUTY) };
    });
  return {
    id,
    ...(draft.original ?? { roster_id: id, imported_at: savedAt }),
    saved_at: savedAt,
    name: draft.settings.name.trim(),
    source_file: draft.source_file,
    effective_from: draft.settings.effective_from,
    effective_to: draft.settings.effective_to || null,
    ...getRotation(draft, lines),
    lines: lines.flatMap(toEntries),
  };
}

/** Lists `{ date, duty }` for each entered day of a dated draft. `duty` is null on a day off. */
export const listDatedDays = (draft) =>
  draft.lines.flatMap(({ start_date, days }) =>
    days.flatMap((day, index) =>
      day && !day.review ? { date: addDays(start_date, index), duty: day.duty } : [],
    ),
  );
