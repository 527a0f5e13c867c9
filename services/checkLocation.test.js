import { captureLocation } from './checkLocation';

const POSITION = { lat: -33.815, lng: 151.003, accuracy_m: 20 };

const createLocation = (overrides) => ({
  isSwitchedOn: async () => true,
  requestPermission: async () => true,
  getPosition: async () => POSITION,
  ...overrides,
});
const resolveAfter = (delay, value) => () =>
  new Promise((resolve) => setTimeout(resolve, delay, value));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function captureWith(overrides) {
  const result = captureLocation(createLocation(overrides));
  await jest.runAllTimersAsync();
  return result;
}

it('returns the position', async () => {
  expect(await captureWith()).toEqual({ ...POSITION, location_failure: null });
});

it.each([
  ['denied', { requestPermission: async () => false }],
  ['disabled', { isSwitchedOn: async () => false }],
  ['timeout', { getPosition: resolveAfter(10_001, POSITION) }],
  ['unavailable', { getPosition: () => Promise.reject(new Error('No provider')) }],
])('returns no coordinates and the reason %s', async (reason, overrides) => {
  expect(await captureWith(overrides)).toEqual({
    lat: null,
    lng: null,
    accuracy_m: null,
    location_failure: reason,
  });
});

it('does not count the permission dialog towards the timeout', async () => {
  const result = await captureWith({
    requestPermission: resolveAfter(60_000, true),
    getPosition: resolveAfter(9999, POSITION),
  });

  expect(result.location_failure).toBeNull();
});
