import { formatDateRange, formatDuration, formatMoney, formatRate } from './format';

it.each([
  [123_450, '$1,234.50'],
  [5, '$0.05'],
  [-5100, '−$51.00'],
])('formats %i cents as %s', (cents, expected) => expect(formatMoney(cents)).toBe(expected));

it.each([
  [3_400_000, '$34.00'],
  [3_456_780, '$34.5678'],
])('formats a rate of %i as %s', (millicents, expected) =>
  expect(formatRate(millicents)).toBe(expected),
);

it.each([
  [468, '7 h 48 min'],
  [120, '2 h'],
  [0, '0 min'],
])('formats %i minutes as %s', (minutes, expected) =>
  expect(formatDuration(minutes)).toBe(expected),
);

it.each([
  ['2027-01-25', '2027-01-31', '25 – 31 Jan'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['2028-01-03', '2028-01-09', '3 – 9 Jan 2028'],
])('formats %s to %s as %s', (from, to, expected) =>
  expect(formatDateRange({ from, to }, '2027-01-11')).toBe(expected),
);
