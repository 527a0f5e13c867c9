import { getCoordinatesError, parseRadius } from './depotLocationForm';

it.each(['-12.4634, 130.8456', '-31.9523, 115.8613', '-42.8821, 147.3272', '-28.64, 153.61'])(
  'accepts %s as in Australia',
  (text) => {
    expect(getCoordinatesError(text)).toBeNull();
  },
);

it.each([
  ['33.8688, 151.2093', 'The latitude needs a minus sign. Try -33.8688, 151.2093'],
  ['-33.8688, -151.2093', 'The longitude is east, with no minus sign. Try -33.8688, 151.2093'],
  ['151.2093, -33.8688', 'The numbers look swapped. Try -33.8688, 151.2093'],
  ['-33.8688, 15.2093', 'Check for a missing digit.'],
])('gives the likely cause for %s', (text, expectedCause) => {
  expect(getCoordinatesError(text)).toContain(`That’s outside Australia. ${expectedCause}`);
});

it.each([
  ['300', 300],
  [' 450 m ', 450],
  ['1,000', 1000],
  ['1.5km', 1500],
  ['49', null],
  ['5001', null],
  ['wide', null],
  ['', null],
])('reads the radius %j as %j', (text, expected) => {
  expect(parseRadius(text)).toBe(expected);
});
