import { getAnchorDate, getDayIndex, getLineNumber } from './rotation';

const weekly = { line_count: 4, days_per_line: 7, anchor_line: 2, anchor_date: '2024-07-01' };
const fortnightly = {
  line_count: 22,
  days_per_line: 14,
  anchor_line: 22,
  anchor_date: '2027-01-10',
};

describe('getLineNumber', () => {
  it.each([
    ['is the anchor line on the anchor date', '2024-07-01', 2],
    ['keeps a Sunday in its own week', '2024-07-07', 2],
    ['advances one line a week', '2024-07-15', 4],
    ['wraps from the last line to the first', '2024-07-22', 1],
    ['counts backwards before the anchor date', '2024-06-23', 4],
    ['advances on the Monday after daylight saving starts', '2024-10-07', 4],
    ['advances on the Monday after daylight saving ends', '2025-04-07', 2],
  ])('%s', (_behaviour, date, expectedLineNumber) => {
    expect(getLineNumber(weekly, date)).toBe(expectedLineNumber);
  });

  it('holds a 14-day line for both of its weeks', () => {
    expect(getLineNumber(fortnightly, '2027-01-23')).toBe(22);
    expect(getLineNumber(fortnightly, '2027-01-24')).toBe(1);
  });

  it('stays on the only line of a fixed roster', () => {
    expect(getLineNumber({ ...weekly, line_count: 1, anchor_line: 1 }, '2030-03-05')).toBe(1);
  });
});

it('counts the day index from the first day of the line', () => {
  expect(getDayIndex(fortnightly, '2027-01-09')).toBe(13);
});

describe('getAnchorDate', () => {
  it('is the Monday before a Sunday in a Monday roster', () => {
    expect(getAnchorDate({ date: '2027-01-17', firstWeekday: 0 })).toBe('2027-01-11');
  });

  it('is the Sunday itself in a Sunday roster', () => {
    expect(getAnchorDate({ date: '2027-01-17', firstWeekday: 6 })).toBe('2027-01-17');
  });

  it('goes back a further week in week 2 of a 14-day line', () => {
    expect(getAnchorDate({ date: '2027-01-20', firstWeekday: 6, weekIndex: 1 })).toBe('2027-01-10');
  });
});
