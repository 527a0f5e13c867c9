import { listChosenDates, listShiftPresets, parseOvertimeMinutes } from './shiftForm';
import { buildManualShift } from '../test/builders';

it.each([
  ['25', 25],
  ['25 min', 25],
  ['1:15', 75],
  ['1.5', 90],
  ['soon', null],
])('reads overtime of “%s” as %s minutes', (text, minutes) => {
  expect(parseOvertimeMinutes(text)).toBe(minutes);
});

it('drops a repeat date that is no longer offered', () => {
  const values = { date: '2027-01-13', repeat_dates: ['2027-01-14', '2027-01-12', '2027-01-13'] };

  expect(listChosenDates(values)).toEqual(['2027-01-13', '2027-01-14']);
});

it('offers a repeated duty as one preset', () => {
  const shifts = ['2027-01-11', '2027-01-12'].map((date) => buildManualShift(date, '07:00-09:00'));

  expect(listShiftPresets(shifts)).toHaveLength(1);
});
