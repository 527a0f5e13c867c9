// Swaps as the server returns them, for tests that run on Monday 25 January 2027.
import pick from 'lodash/pick';

import { DEPOT_ID, buildManualShift, buildPattern } from './builders';

export const NOW = '2027-01-25T04:12:00+11:00';
export const SWAP_ID = '5a1c7e0b-92d4-4f38-8b6a-0c3e5d7f9a03';

/** Works 09:10–17:30 on Monday to Wednesday, and has the other days off. */
export const WEEKDAY_PATTERN = buildPattern([
  ['09:10-17:30', '09:10-17:30', '09:10-17:30', null, null, null, null],
]);

export const buildSwapShift = (date, times, options) =>
  pick(buildManualShift(date, times, options), 'date', 'sign_on', 'sign_off', 'breaks', 'routes');

export const buildOffer = (overrides) => ({
  id: SWAP_ID,
  status: 'open',
  viewer_role: null,
  shift: buildSwapShift('2027-01-28', '07:00-15:00', { routes: '431, 433' }),
  return_shift: null,
  offerer_display_name: 'Test O.',
  taker_display_name: null,
  offerer_member: null,
  taker_member: null,
  given_shift_id: null,
  received_shift_id: null,
  created_at: '2027-01-24T01:00:00Z',
  expires_at: '2027-01-27T20:00:00Z',
  accepted_at: null,
  submitted_at: null,
  closed_at: null,
  close_cause: null,
  decline_reason: null,
  ...overrides,
});

export const buildPendingSwap = (overrides) =>
  buildOffer({
    status: 'pending',
    taker_display_name: 'Sample T.',
    accepted_at: '2027-01-24T02:00:00Z',
    submitted_at: '2027-01-24T02:00:00Z',
    ...overrides,
  });

export const buildProposedTrade = (overrides) =>
  buildPendingSwap({
    status: 'proposed',
    return_shift: buildSwapShift('2027-01-29', '10:00-14:00'),
    submitted_at: null,
    ...overrides,
  });

export const buildSwapPage = (items) => ({ items, next_cursor: null });

/** Answers a push as the server does when it applies every mutation. */
export function applyPush({ data }) {
  const { mutations } = JSON.parse(data);
  const results = mutations.map(({ id }) => ({ id, status: 'applied' }));
  const changes = mutations.map(({ record_type, record_id, fields }) => ({
    record_type,
    record_id,
    version: 1,
    record: { ...fields, id: record_id },
  }));
  return [200, { results, changes }];
}

/** Replies to the requests that every swap screen makes. */
export function mockSwapServer(server, { hasAdmin = true, summary } = {}) {
  server.onGet('/profile/depot').reply(200, { id: DEPOT_ID, has_admin: hasAdmin });
  server
    .onGet('/swaps/summary')
    .reply(200, { swap_count: 0, dates: [], given_shift_ids: [], ...summary });
  server.onPost('/sync/push').reply(applyPush);
}

/** Lists the POST requests as `[url, body]`, in order. */
export const listPosts = (server) =>
  server.history.post.map(({ url, data }) => [url, data && JSON.parse(data)]);
