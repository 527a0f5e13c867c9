import { findNearestShift } from './reports';
import { buildManualShift } from '../test/builders';

const morning = buildManualShift('2027-01-25', '05:00-09:00');
const night = buildManualShift('2027-01-25', '12:00-01:00');

it.each([
  ['2027-01-25T02:59', null],
  ['2027-01-25T03:00', morning],
  ['2027-01-25T10:00', morning],
  ['2027-01-25T11:00', night],
  ['2027-01-26T01:30', night],
])('finds the nearest shift within two hours of %s', (wallClock, expected) => {
  expect(findNearestShift([morning, night], wallClock)).toBe(expected);
});
