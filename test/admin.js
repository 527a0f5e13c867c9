// The admin console's data as the server returns it, for tests on Monday 25 January 2027.
import { v4 as createId } from 'uuid';

import { DEPOT_ID } from './builders';
import { buildCheck, buildIncident } from './logBuilders';
import { renderScreen } from './renderScreen';

export const DRIVER_ID = '0b6f4c1e-3a52-4d7e-9f80-2c1d5e6a7b01';
export const SERVER_ERROR = { code: 'internal', message: 'The server had a problem.' };

const DEPOT = {
  id: DEPOT_ID,
  name: 'Riverside Depot',
  suburb: 'Parramatta',
  state: 'NSW',
  lat: -33.8154,
  lng: 151.0011,
  radius_m: 300,
  has_admin: true,
  member_count: 150,
};

const addDriver = (report) => ({
  user_id: DRIVER_ID,
  driver_name: 'Sample Driver',
  driver_employee_id: 'D2077',
  received_at: report.created_at,
  ...report,
});

export const buildAdminCheck = (overrides) =>
  addDriver(
    buildCheck({
      lat: -33.815,
      lng: 151.001,
      distance_m: 40,
      location_status: 'at_depot',
      ...overrides,
    }),
  );

export const buildAdminIncident = (overrides) => addDriver(buildIncident(overrides));

export const buildFaultGroup = (overrides) => ({
  id: createId(),
  bus_no: '2847',
  item: 'mirrors',
  status: 'open',
  admin_note: '',
  report_count: 1,
  last_reported_at: '2027-01-24T17:05:00Z',
  resolved_at: null,
  ...overrides,
});

export const buildPage = (items, next_cursor = null) => ({ items, next_cursor });

/** Returns the parameters of the latest GET request for `path`. */
export const getLatestParams = (server, path) =>
  server.history.get.findLast(({ url }) => url === path)?.params;

export const listPutBodies = (server) => server.history.put.map(({ data }) => JSON.parse(data));

/** Renders a screen for an admin who does not drive. `depot` overrides the depot's fields. */
export const renderAdminScreen = (Component, { depot, mockServer, ...options } = {}) =>
  renderScreen(Component, {
    now: '2027-01-25T04:12:00+11:00',
    profile: { role: 'admin', is_driver: false },
    records: { rate_table: [] },
    routes: {
      AdminCheckDetail: null,
      AdminIncidentDetail: null,
      DepotLocation: null,
      FaultDetail: null,
      Thread: null,
    },
    mockServer(server) {
      server.onGet('/profile/depot').reply(200, { ...DEPOT, ...depot });
      mockServer?.(server);
    },
    ...options,
  });
