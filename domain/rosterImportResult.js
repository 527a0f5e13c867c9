// Converts the server's parse result to a roster draft.
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getWeekRange, getWeekday, parseDate } from './calendar';
import {
  EMPTY_BREAK_FORM,
  MAX_BREAK_COUNT,
  findDutyError,
  hasReadableTimes,
  parseDutyForm,
} from './dutyForm';
import { MAX_LINE_COUNT, createEmptyDraft } from './rosterDraft';
import { MAX_NAME_LENGTH } from './rosterDraftForms';
import { countShifts, createBlankLine } from './rosterDraftLines';

/** @typedef {import('../api/schema').components['schemas']['ParseResult']} ParseResult */

const MAX_LABEL_LENGTH = 40;
const MAX_ROUTE_COUNT = 30;
const MAX_SOURCE_FILE_LENGTH = 500;
const UNUSABLE_DAY_REASON = { field: 'day', problem: 'impossible', printed_text: null };

const truncateLabel = (label) => label.slice(0, MAX_LABEL_LENGTH);

const getDutyValues = (row) => ({
  sign_on: row.sign_on ?? '',
  sign_off: row.sign_off ?? '',
  breaks: row.breaks.map((item) => ({ ...EMPTY_BREAK_FORM, ...item })),
  routes: row.routes.join(', '),
  duty_number: truncateLabel(row.duty_number ?? ''),
});

/** Returns the duty that `row` prints, or null if it breaks a rule of a shift. */
function readDuty(row, values) {
  if (!hasReadableTimes(values) || values.breaks.length > MAX_BREAK_COUNT) return null;
  const routes = row.routes.slice(0, MAX_ROUTE_COUNT).map(truncateLabel);
  const duty = { ...parseDutyForm(values), routes };
  return findDutyError(duty) ? null : duty;
}

function readDay(row) {
  const values = getDutyValues(row);
  const hasTimes = Boolean(row.sign_on || row.sign_off);
  const duty = hasTimes ? readDuty(row, values) : null;
  const dayCode = hasTimes && row.day_code !== 'SPARE' ? null : row.day_code;
  if (!row.needs_review && (duty || !hasTimes)) return { duty, day_code: dayCode };

  const reasons = row.review_reasons.length > 0 ? row.review_reasons : [UNUSABLE_DAY_REASON];
  const review = { reasons, source_text: row.source_text, values };
  return { duty: null, day_code: dayCode, review };
}

function readRotationLines(result, rotationIndex) {
  const linesByLabel = new Map();
  for (const row of result.rows.filter((item) => item.rotation_index === rotationIndex)) {
    const label = truncateLabel(row.line_label);
    if (!linesByLabel.has(label)) {
      linesByLabel.set(label, createBlankLine(label, result.days_per_line));
    }
    linesByLabel.get(label).days[row.day_index] = readDay(row);
  }
  return [...linesByLabel.values()];
}

/** A dated roster is shown as one line per Monday-to-Sunday week. */
function readDatedLines({ rows }) {
  const rowsByWeek = groupBy(sortBy(rows, 'date'), (row) => getWeekRange(row.date).from);
  return Object.entries(rowsByWeek).map(([monday, weekRows]) => {
    const line = createBlankLine(parseDate(monday).format('D MMM'), 7);
    for (const row of weekRows) line.days[getWeekday(row.date)] = readDay(row);
    return { ...line, start_date: monday };
  });
}

/** @param {ParseResult} result */
export const summarizeRotations = (result) =>
  result.rotations.map(({ name }, index) => {
    const lines = readRotationLines(result, index);
    return { name, labels: lines.map((line) => line.label), shiftCount: countShifts(lines) };
  });

/**
 * @param {ParseResult} result
 * @returns {import('./rosterDraft').RosterDraft}
 */
export function createImportDraft(result, { rotationIndex = 0, fileNames, startDate }) {
  const isDated = result.kind === 'dated';
  const lines = isDated ? readDatedLines(result) : readRotationLines(result, rotationIndex);
  const statedLineCount = Math.min(
    result.rotations[rotationIndex]?.line_count ?? 0,
    MAX_LINE_COUNT,
  );
  const emptyDraft = createEmptyDraft(startDate);
  const fileTitle = fileNames[0].replace(/\.pdf$/i, '').slice(0, MAX_NAME_LENGTH);
  return {
    ...emptyDraft,
    kind: result.kind,
    source_file: fileNames.join(', ').slice(0, MAX_SOURCE_FILE_LENGTH),
    first_weekday: result.first_weekday ?? 0,
    days_per_line: result.days_per_line ?? 7,
    lines,
    settings: {
      ...emptyDraft.settings,
      name: fileTitle,
      line_count: String(Math.max(lines.length, statedLineCount)),
    },
  };
}
