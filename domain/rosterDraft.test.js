import { generateRosterDay } from './roster';
import {
  convertDraftToPattern,
  createEditDraft,
  createReuseDraft,
  getDefaultStartDate,
  listDatedDays,
} from './rosterDraft';
import { USER_ID, buildPattern } from '../test/builders';
import {
  UNREADABLE_SIGN_OFF,
  buildDatedResult,
  buildImportDraft,
  buildRotatingResult,
} from '../test/parseResults';
import { buildSampleRoster } from '../test/sampleRoster';

const fillWeek = (day) => Array(7).fill(day);
const convertDraft = (draft, patterns = []) =>
  convertDraftToPattern(draft, { id: 'new', patterns, now: Date.parse('2027-01-11T00:00:00Z') });
const generateDay = (pattern, date) =>
  generateRosterDay({ userId: USER_ID, patterns: [pattern], date });
const importLines = (lines, settings, overrides) =>
  convertDraft(buildImportDraft(buildRotatingResult([lines], overrides), settings));

describe('an imported draft', () => {
  it('anchors a roster that takes effect in week 2 of a 14-day line', () => {
    const lines = {
      201: [...fillWeek('05:00-13:00'), ...fillWeek('06:00-14:00')],
      202: [...fillWeek('07:00-15:00'), ...fillWeek('08:00-16:00')],
    };
    const settings = { my_line: '201', week_index: 1, effective_from: '2027-01-20' };

    const pattern = importLines(lines, settings, { first_weekday: 6 });

    expect(pattern).toMatchObject({ anchor_line: 1, anchor_date: '2027-01-10' });
    expect(generateDay(pattern, '2027-01-23').shifts[0].sign_on).toBe('2027-01-23T06:00');
    expect(generateDay(pattern, '2027-01-24').shifts[0].sign_on).toBe('2027-01-24T07:00');
  });

  it('stores days off explicitly, with their code', () => {
    const pattern = importLines({ 1: fillWeek(null) });

    expect(generateDay(pattern, '2027-01-11')).toMatchObject({ status: 'off', day_code: 'RDO' });
  });

  it('puts the driver on a line that the PDF lacks', () => {
    const pattern = importLines({ 201: fillWeek(null) }, { line_count: '3', my_line: '203' });

    expect(generateDay(pattern, '2027-01-11')).toMatchObject({
      status: 'not_entered',
      line_label: '203',
    });
  });

  it('keeps a printed 24:20 sign-on past the end of its day', () => {
    const pattern = importLines({ 1: fillWeek('24:20-08:00') });

    expect(pattern.lines[0]).toMatchObject({ sign_on_minutes: 1460, sign_off_minutes: 1920 });
  });

  it('saves an unchecked day as not entered', () => {
    const pattern = importLines({ 1: fillWeek({ ...UNREADABLE_SIGN_OFF, sign_off: '23:00' }) });

    expect(generateDay(pattern, '2027-01-11').status).toBe('not_entered');
  });

  it('flags an unflagged row that breaks a shift rule', () => {
    const draft = buildImportDraft(buildRotatingResult([{ 1: fillWeek('04:00-22:00') }]));

    expect(draft.lines[0].days[0].review.reasons[0].problem).toBe('impossible');
  });

  it('starts with the line count that the PDF states', () => {
    const rotations = [{ name: null, line_count: 22 }];

    const draft = buildImportDraft(buildRotatingResult([{ 1: fillWeek(null) }], { rotations }));

    expect(draft.settings.line_count).toBe('22');
  });

  it('lists only the printed dates of a dated roster', () => {
    const result = buildDatedResult({ '2027-02-07': '06:00-14:00', '2027-02-09': null });

    expect(listDatedDays(buildImportDraft(result))).toMatchObject([
      { date: '2027-02-07', duty: { sign_on_minutes: 360 } },
      { date: '2027-02-09', duty: null },
    ]);
  });
});

describe('an edit draft', () => {
  const original = buildSampleRoster();
  const draft = createEditDraft(original, { from: '2027-01-27', to: null });

  it('keeps the precedence of its original', () => {
    expect(convertDraft(draft, [original])).toMatchObject({
      roster_id: original.roster_id,
      imported_at: original.imported_at,
      saved_at: '2027-01-11T00:00:00.000Z',
    });
  });

  it('continues the rotation of its original', () => {
    const { shifts } = generateDay(convertDraft(draft, [original]), '2027-07-06');

    expect(shifts).toEqual(generateDay(original, '2027-07-06').shifts);
  });
});

it('reuses a holiday roster as a separate roster of the same duration', () => {
  const period = { from: '2027-01-04', to: '2027-01-17' };

  const draft = createReuseDraft(buildPattern([fillWeek(null)]), period, '2027-04-12');

  expect(convertDraft(draft)).toMatchObject({
    roster_id: 'new',
    effective_from: '2027-04-12',
    effective_to: '2027-04-25',
  });
});

it.each([
  ['a first roster with its week', false, '2027-01-11'],
  ['a later roster today', true, '2027-01-14'],
])('starts %s by default', (_behaviour, hasRoster, expectedDate) => {
  expect(getDefaultStartDate({ today: '2027-01-14', firstWeekday: 0, hasRoster })).toBe(
    expectedDate,
  );
});
