import MockAdapter from 'axios-mock-adapter';

import { USER_ID, buildProfile, buildRateTable } from './builders';
import { createCoreDevice } from './coreDevice';
import { mapPage } from './mapPage';
import { fakes } from '../dev/fakes';
import { getRuntime } from '../services/runtime';

export const API_URL = 'https://api.test';

const runtimes = [];
afterEach(() => {
  runtimes.splice(0).forEach((runtime) => runtime.closeAccount());
  jest.useRealTimers();
});

/** Stops `Date` at `instant` and leaves timers running. */
export function setCurrentTime(instant) {
  jest.useFakeTimers({
    now: new Date(instant),
    doNotFake: [
      ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate'],
      ...['clearImmediate', 'nextTick', 'queueMicrotask', 'performance', 'hrtime'],
      ...['requestAnimationFrame', 'cancelAnimationFrame'],
    ],
  });
}

/**
 * Creates a signed-out runtime. `server` is its axios mock: `mockServer(server)` adds replies, and
 * any other request fails as if the phone were offline.
 */
export async function createTestRuntime({ device: overrides, mockServer } = {}) {
  const device = { ...fakes, ...createCoreDevice(), mapPage, ...overrides };
  const runtime = await getRuntime({ device, apiUrl: API_URL });
  runtimes.push(runtime);
  const server = new MockAdapter(runtime.api);
  mockServer?.(server);
  server.onAny().networkError();
  return { runtime, device, server };
}

/** Opens an account on real SQLite. `records` maps record types to already uploaded records. */
export async function createTestAccount({ records, profile, rates, now, ...options } = {}) {
  if (now) setCurrentTime(now);
  const { runtime, device, server } = await createTestRuntime(options);
  await runtime.credentials.replace({ user_id: USER_ID, token: 'test-token' });
  const account = await runtime.getAccount();
  const allRecords = {
    profile: [buildProfile(profile)],
    rate_table: [buildRateTable(rates)],
    ...records,
  };
  await account.store.write(async (writer) => {
    for (const [recordType, list] of Object.entries(allRecords)) {
      await writer.cache(recordType, list);
    }
  });
  return { runtime, device, server, account, store: account.store };
}
