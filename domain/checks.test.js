import { describeCheckResult, findOpenPreTripCheck, formatDistance } from './checks';
import { buildCheck } from '../test/logBuilders';

it.each([
  [[], 'All 7 passed'],
  [['mirrors'], 'Mirrors failed'],
  [['lights', 'tyres'], 'Tyres and lights failed'],
  [['tyres', 'doors', 'fluids'], '3 items failed'],
])('describes failed items %j as "%s"', (failedItems, expected) => {
  expect(describeCheckResult(buildCheck({ failedItems }).items)).toBe(expected);
});

it.each([
  [42, '40 m'],
  [996, '1.0 km'],
  [1449, '1.4 km'],
  [25_400, '25 km'],
])('formats %d metres as %s', (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});

it('does not treat a pre-trip check from 16 hours ago as the current bus', () => {
  const check = buildCheck({ created_at: '2027-01-25T00:00:00Z' });

  expect(findOpenPreTripCheck(check, Date.parse('2027-01-25T16:00:00Z'))).toBeNull();
});
