import { getShiftKind } from './shift';
import { buildManualShift } from '../test/builders';

it.each([
  ['06:59-14:00', [], 'early'],
  ['07:00-14:00', [], 'day'],
  ['13:59-20:00', [], 'day'],
  ['14:00-20:00', [], 'late'],
  ['24:20-08:00', [], 'late'],
  ['06:00-16:00', ['10:00-11:29'], 'early'],
  ['06:00-16:00', ['10:00-11:30'], 'broken'],
])('classifies %s with breaks %j as %s', (times, breaks, kind) => {
  expect(getShiftKind(buildManualShift('2027-01-11', times, { breaks }))).toBe(kind);
});
