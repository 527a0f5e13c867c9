// Results of `POST /roster/parse` for tests.
import { createImportDraft } from '../domain/rosterImportResult';

/** `day` is times like `06:00-14:00`, null for an RDO, or the row's own fields. */
function buildRow(day) {
  const [sign_on = null, sign_off = null] = typeof day === 'string' ? day.split('-') : [];
  return {
    sign_on,
    sign_off,
    breaks: [],
    routes: [],
    duty_number: null,
    day_code: day === null ? 'RDO' : null,
    needs_review: false,
    review_reasons: [],
    source_text: '',
    ...(typeof day === 'object' && day),
  };
}

export const UNREADABLE_SIGN_OFF = {
  sign_on: '16:20',
  needs_review: true,
  review_reasons: [{ field: 'sign_off', problem: 'unreadable', printed_text: '0O48' }],
  source_text: '1451 16:20 0O48 M30',
};

/** Each rotation maps line labels to their days. */
export const buildRotatingResult = (rotations, overrides) => ({
  kind: 'rotating',
  first_weekday: 0,
  days_per_line: Object.values(rotations[0])[0].length,
  rotations: rotations.map((lines) => ({ name: null, line_count: Object.keys(lines).length })),
  rows: rotations.flatMap((lines, rotation_index) =>
    Object.entries(lines).flatMap(([line_label, days]) =>
      days.map((day, day_index) => ({ rotation_index, line_label, day_index, ...buildRow(day) })),
    ),
  ),
  ...overrides,
});

export const buildDatedResult = (daysByDate) => ({
  kind: 'dated',
  first_weekday: null,
  days_per_line: null,
  rotations: [],
  rows: Object.entries(daysByDate).map(([date, day]) => ({ date, ...buildRow(day) })),
});

/** Returns the draft that importing `result` opens, from Monday 11 January 2027. */
export function buildImportDraft(result, settings) {
  const draft = createImportDraft(result, { fileNames: ['Roster.pdf'], startDate: '2027-01-11' });
  return { ...draft, settings: { ...draft.settings, ...settings } };
}
