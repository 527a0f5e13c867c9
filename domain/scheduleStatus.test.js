import { getShiftStatus } from './scheduleStatus';
import { buildManualShift } from '../test/builders';

const timeZone = 'Australia/Sydney';
const shifts = [buildManualShift('2027-01-11', '16:00-00:30')];

it.each([
  ['2027-01-11T03:59', 'upcoming', 721, null],
  ['2027-01-11T04:00', 'imminent', 720, 'pre'],
  ['2027-01-11T16:00', 'on_shift', 510, 'pre'],
  ['2027-01-12T00:10', 'on_shift', 20, 'post'],
  ['2027-01-12T00:30', 'signed_off', 0, 'post'],
])('at %s is %s', (now, phase, minutes, checkKind) => {
  expect(getShiftStatus({ shifts, now, timeZone })).toMatchObject({ phase, minutes, checkKind });
});

it('is null half an hour after the last sign-off', () => {
  expect(getShiftStatus({ shifts, now: '2027-01-12T01:00', timeZone })).toBeNull();
});

it('counts down in elapsed time when daylight saving starts', () => {
  const sundayShifts = [buildManualShift('2027-10-03', '05:00-12:00')];

  expect(getShiftStatus({ shifts: sundayShifts, now: '2027-10-02T22:00', timeZone }).minutes).toBe(
    360,
  );
});
