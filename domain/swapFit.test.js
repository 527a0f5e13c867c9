import { listDates } from './calendar';
import { assessSwapFit, canTakeShift, canTradeShift } from './swapFit';
import { buildManualShift } from '../test/builders';

const offeredShift = buildManualShift('2027-01-28', '07:00-15:00');

function assessFit({ shifts = [], day = {}, shift = offeredShift, givenShiftId } = {}) {
  const days = listDates({ from: '2027-01-26', to: '2027-01-30' }).map((date) => ({
    date,
    entries: shifts
      .filter((item) => item.date === date)
      .map((item) => ({ shift: item, overtimeEntries: [] })),
    ...(date === shift.date && day),
  }));
  return assessSwapFit({
    shift,
    days,
    givenShiftId,
    minimumRestMinutes: 600,
    timeZone: 'Australia/Sydney',
  });
}

it.each([
  [{ status: 'off' }, 'Fits your day off'],
  [null, 'Fits your roster'],
  [{ status: 'not_entered' }, 'Your line for that week isn’t entered'],
])('describes a free day whose roster is %j', (roster, expectedMessage) => {
  expect(assessFit({ day: { roster } }).message).toBe(expectedMessage);
});

it('names the shift that overlaps', () => {
  const fit = assessFit({ shifts: [buildManualShift('2027-01-28', '09:10-17:30')] });

  expect(fit.message).toBe('Overlaps your 09:10 – 17:30 shift');
});

it('finds an overlap with the previous night’s shift', () => {
  const fit = assessFit({ shifts: [buildManualShift('2027-01-27', '23:00-07:30')] });

  expect(fit.kind).toBe('overlap');
});

it('ignores the shift that is given in return', () => {
  const ownShift = buildManualShift('2027-01-28', '09:10-17:30');

  expect(assessFit({ shifts: [ownShift], givenShiftId: ownShift.id }).kind).toBe('fits');
});

it.each([
  ['2027-01-27', '16:00-00:40', 'Only 6 h 20 min rest after Wednesday’s shift'],
  ['2027-01-29', '00:30-04:00', 'Only 9 h 30 min rest before Friday’s shift'],
])('warns of a short rest beside a shift on %s', (date, times, expectedMessage) => {
  expect(assessFit({ shifts: [buildManualShift(date, times)] }).message).toBe(expectedMessage);
});

it('allows a shift to be taken despite a rest warning', () => {
  const fit = assessFit({ shifts: [buildManualShift('2027-01-27', '16:00-00:40')] });

  expect(canTakeShift(fit)).toBe(true);
});

it('allows only a trade when one shift overlaps', () => {
  const fit = assessFit({ shifts: [buildManualShift('2027-01-28', '09:10-17:30')] });

  expect([canTakeShift(fit), canTradeShift(fit)]).toEqual([false, true]);
});

it('allows no trade when two shifts overlap', () => {
  const shifts = ['06:00-09:00', '14:00-18:00'].map((times) =>
    buildManualShift('2027-01-28', times),
  );

  expect(canTradeShift(assessFit({ shifts }))).toBe(false);
});

it('allows nothing on a day of leave', () => {
  const fit = assessFit({ day: { leave: { kind: 'annual' } } });

  expect([canTakeShift(fit), canTradeShift(fit)]).toEqual([false, false]);
});
