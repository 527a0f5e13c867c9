import { describeLines, describeNightSignOn } from './scheduleText';
import { buildManualShift } from '../test/builders';

it.each([
  ['2027-01-29', '24:20-08:00'],
  ['2027-01-30', '00:20-08:00'],
])('names the same night for %s %s', (date, times) => {
  expect(describeNightSignOn(buildManualShift(date, times))).toBe(
    'After midnight: Fri night into Sat',
  );
});

it('has no night note for an early shift', () => {
  expect(describeNightSignOn(buildManualShift('2027-01-29', '04:30-12:00'))).toBeNull();
});

it.each([
  [[4], 0, 'Line 4 of 12'],
  [[4], 200, 'Line 204'],
  [[4, 5], 0, 'Lines 4 and 5'],
  [[12, 1, 2], 0, 'Lines 12 to 2'],
])('describes lines %j numbered from %s as “%s”', (lineNumbers, labelOffset, text) => {
  const days = lineNumbers.map((line_no) => ({
    roster: { line_no, line_label: String(line_no + labelOffset), line_count: 12 },
  }));

  expect(describeLines(days)).toBe(text);
});
