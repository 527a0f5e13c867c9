// Valid chat records, and a mock of the history route.
import range from 'lodash/range';

import { DEPOT_ID, USER_ID } from './builders';

export const OTHER_USER_ID = '9c2e4b7a-1d3f-4e68-8a50-6b7c8d9e0f03';
export const OWN_ADDRESS = { depot_id: DEPOT_ID, driver_id: USER_ID };

const PAGE_SIZE = 50;

/** Builds an admin's reply to the signed-in driver. */
export const buildMessage = (sequence, overrides) => ({
  id: `message-${sequence}`,
  depot_id: DEPOT_ID,
  thread_driver_id: USER_ID,
  sequence,
  sender_id: OTHER_USER_ID,
  sender_role: 'admin',
  body: `Message ${sequence}`,
  photo_id: null,
  sent_at: '2027-01-11T06:48:00Z',
  read_at: null,
  ...overrides,
});

export const buildMessages = (count) => range(1, count + 1).map((number) => buildMessage(number));

export const buildThread = (overrides) => ({
  ...OWN_ADDRESS,
  last_sequence: 0,
  driver_delivered_sequence: 0,
  driver_read_sequence: 0,
  admin_delivered_sequence: 0,
  admin_read_sequence: 0,
  ...overrides,
});

/** Serves `history.messages`, oldest first. A test may change `history` between requests. */
export const mockHistory = (server, history) =>
  server.onGet(/^\/chat\/threads\/.+\/messages$/).reply(({ params }) => {
    const { messages, thread, driver = { name: 'Test Driver' }, epoch = 'first' } = history;
    const end = params.cursor ?? messages.length;
    const start = Math.max(0, end - PAGE_SIZE);
    const page = {
      items: messages.slice(start, end).reverse(),
      next_cursor: start || null,
      thread: buildThread({ last_sequence: messages.length, ...thread }),
      driver,
      epoch,
    };
    return [200, page];
  });

export const buildNotification = (id, overrides) => ({
  id,
  kind: 'swap',
  title: `Title ${id}`,
  body: `Body ${id}`,
  target_id: 'swap-1',
  created_at: '2027-01-11T06:00:00Z',
  ...overrides,
});

export const mockNotifications = (server, items, signedInAt = '2027-01-01T00:00:00Z') =>
  server.onGet('/notifications').reply(() => [200, { items, signed_in_at: signedInAt }]);
