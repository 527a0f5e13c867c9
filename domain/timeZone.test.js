import { instantToWallClock, wallClockToInstant } from './timeZone';

it.each([
  ['2027-01-12T08:00', 'Australia/Adelaide', '2027-01-11T21:30Z'],
  ['2027-07-12T08:00', 'Australia/Adelaide', '2027-07-11T22:30Z'],
  ['2027-01-12T00:30', 'Australia/Perth', '2027-01-11T16:30Z'],
  ['2027-04-04T03:00', 'Australia/Sydney', '2027-04-03T17:00Z'],
  ['2027-10-03T03:00', 'Australia/Sydney', '2027-10-02T16:00Z'],
])('converts %s in %s both ways', (wallClock, timeZone, instant) => {
  expect(wallClockToInstant(wallClock, timeZone)).toEqual(new Date(instant));
  expect(instantToWallClock(instant, timeZone)).toBe(wallClock);
});

it('takes the first occurrence of a repeated time', () => {
  expect(wallClockToInstant('2027-04-04T02:30', 'Australia/Sydney')).toEqual(
    new Date('2027-04-04T02:30+11:00'),
  );
});

it('moves a skipped time forward by the gap', () => {
  expect(wallClockToInstant('2027-10-03T02:30', 'Australia/Sydney')).toEqual(
    new Date('2027-10-03T03:30+11:00'),
  );
});

it.each([
  ['2027-04-03T15:59Z', '2027-04-04T02:59'],
  ['2027-04-03T16:00Z', '2027-04-04T02:00'],
])('changes the offset at the exact minute: %s', (instant, wallClock) => {
  expect(instantToWallClock(instant, 'Australia/Sydney')).toBe(wallClock);
});

it('converts a week of times with two Intl calls', () => {
  instantToWallClock('2031-01-01T00:00Z', 'Australia/Hobart');
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

  for (const day of [12, 13, 14, 15, 16, 17, 18]) {
    instantToWallClock(`2031-06-${day}T05:00Z`, 'Australia/Hobart');
  }

  expect(formatToParts).toHaveBeenCalledTimes(2);
  formatToParts.mockRestore();
});
