import { listDates } from './calendar';
import { findPattern, generateRosterDay, getLineLabel, offsetLineLabel } from './roster';
import { USER_ID, buildPattern } from '../test/builders';

const fillWeek = (times) => Array(7).fill(times);
const generateDay = (patterns, date) => generateRosterDay({ userId: USER_ID, patterns, date });

describe('generateRosterDay', () => {
  it('takes a Sunday from its own week’s line', () => {
    const pattern = buildPattern([fillWeek('06:00-14:00'), fillWeek('14:00-22:00')]);

    expect(generateDay([pattern], '2027-01-10').shifts[0].sign_on).toBe('2027-01-10T06:00');
  });

  it('keeps a 00:30 sign-on on its date', () => {
    const [shift] = generateDay([buildPattern([fillWeek('00:30-08:30')])], '2027-01-08').shifts;

    expect(shift).toMatchObject({ date: '2027-01-08', sign_on: '2027-01-08T00:30' });
  });

  it('keeps a 24:20 sign-on on its roster day, at 00:20 the next morning', () => {
    const [shift] = generateDay([buildPattern([fillWeek('24:20-08:00')])], '2027-01-08').shifts;

    expect(shift).toMatchObject({
      date: '2027-01-08',
      sign_on: '2027-01-09T00:20',
      sign_off: '2027-01-09T08:00',
    });
  });

  it('leaves no gap over 10 weeks without a launch', () => {
    const pattern = buildPattern([fillWeek('06:00-14:00'), fillWeek('14:00-22:00')]);
    const dates = listDates({ from: '2027-01-04', to: '2027-03-21' });

    const shiftDates = dates.map((date) => generateDay([pattern], date).shifts[0].date);

    expect(shiftDates).toEqual(dates);
  });

  it('reports a line past those entered as not entered', () => {
    const pattern = buildPattern([fillWeek(null)], { line_count: 2 });

    expect(generateDay([pattern], '2027-01-11')).toMatchObject({
      status: 'not_entered',
      line_no: 2,
    });
  });

  it('reports an entered day without times as off', () => {
    expect(generateDay([buildPattern([fillWeek(null)])], '2027-01-11').status).toBe('off');
  });

  it('gives a date’s shift the same id under any roster', () => {
    const [first] = generateDay([buildPattern([fillWeek('06:00-14:00')])], '2027-01-05').shifts;
    const [second] = generateDay([buildPattern([fillWeek('09:00-17:00')])], '2027-01-05').shifts;

    expect(second.id).toBe(first.id);
  });

  it('returns null before the roster takes effect', () => {
    expect(generateDay([buildPattern([fillWeek(null)])], '2027-01-03')).toBeNull();
  });
});

describe('findPattern', () => {
  const term = buildPattern([fillWeek('06:00-14:00')]);
  const holiday = buildPattern([fillWeek('09:00-15:00')], {
    effective_from: '2027-04-12',
    effective_to: '2027-04-25',
    imported_at: '2027-02-01T00:00:00Z',
  });
  const correction = {
    ...term,
    id: 'correction',
    effective_from: '2027-03-01',
    saved_at: '2027-03-01T00:00:00Z',
  };

  it('prefers the last import, through its last day', () => {
    expect(findPattern([holiday, term], '2027-04-25')).toBe(holiday);
  });

  it('resumes the term roster after the holiday roster', () => {
    expect(findPattern([term, holiday], '2027-04-26')).toBe(term);
  });

  it('never lets a correction override another roster', () => {
    expect(findPattern([term, holiday, correction], '2027-04-12')).toBe(holiday);
  });

  it('applies a correction only from its own date', () => {
    expect(findPattern([term, correction], '2027-02-28')).toBe(term);
    expect(findPattern([term, correction], '2027-03-01')).toBe(correction);
  });

  it('does not return to an earlier version after a later one ends', () => {
    const endedVersion = { ...correction, effective_to: '2027-03-07' };

    expect(findPattern([term, endedVersion], '2027-03-08')).toBeUndefined();
  });
});

describe('line labels', () => {
  it('continues the numbering of the nearest earlier line', () => {
    const lines = [
      { line_no: 1, line_label: '201' },
      { line_no: 2, line_label: '205' },
    ];

    expect(getLineLabel({ lines }, 4)).toBe('207');
  });

  it('falls back to the line number when labels have no number', () => {
    expect(getLineLabel({ lines: [{ line_no: 1, line_label: 'A' }] }, 3)).toBe('3');
  });

  it('keeps a prefix and leading zeros', () => {
    expect(offsetLineLabel('A08', 1)).toBe('A09');
  });
});
