// Valid checks, faults and incidents for tests and seed data.
import { v4 as createId } from 'uuid';

import { CHECK_ITEMS } from '../domain/checks';

export const buildCheck = ({ failedItems = [], ...overrides } = {}) => ({
  id: createId(),
  kind: 'pre',
  bus_no: '2847',
  items: Object.fromEntries(
    CHECK_ITEMS.map((item) => [item, failedItems.includes(item) ? 'fail' : 'pass']),
  ),
  note: '',
  lat: null,
  lng: null,
  accuracy_m: null,
  location_failure: null,
  shift_id: null,
  photo_ids: [],
  created_at: '2027-01-24T17:05:00Z',
  ...overrides,
});

export const buildFault = (check, overrides) => ({
  id: createId(),
  check_id: check.id,
  bus_no: check.bus_no,
  item: CHECK_ITEMS.find((item) => check.items[item] === 'fail'),
  status: 'open',
  admin_note: '',
  reported_at: check.created_at,
  updated_at: null,
  ...overrides,
});

export const buildIncident = (overrides) => ({
  id: createId(),
  occurred_at: '2027-01-24T21:30:00Z',
  type: 'traffic',
  description: 'A car clipped the left mirror.',
  bus_no: '2847',
  route: '431',
  shift_id: null,
  photo_ids: [],
  created_at: '2027-01-24T22:00:00Z',
  ...overrides,
});
