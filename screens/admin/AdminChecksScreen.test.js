import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AdminChecksScreen } from './AdminChecksScreen';
import {
  SERVER_ERROR,
  buildAdminCheck,
  buildPage,
  getLatestParams,
  renderAdminScreen,
} from '../../test/admin';
import { fillField, pressButton, pressRole } from '../../test/interactions';

const NO_POSITION = { lat: null, lng: null, distance_m: null, location_status: 'no_location' };

function renderChecks({ checks = [], reply = () => [200, buildPage(checks)], ...options } = {}) {
  return renderAdminScreen(AdminChecksScreen, {
    mockServer(server) {
      server.onGet('/admin/checks').reply(reply);
      server
        .onGet(/^\/admin\/check-days\//)
        .reply(200, { check_count: 14, failed_count: 1, flagged_count: 2 });
    },
    ...options,
  });
}

const waitForParams = (server, expected) =>
  waitFor(() => expect(getLatestParams(server, '/admin/checks')).toMatchObject(expected));

it('shows the day’s three counts', async () => {
  await renderChecks();

  expect(await screen.findByRole('button', { name: 'Checks: 14' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'With faults: 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Flagged: 2' })).toBeOnTheScreen();
});

it('summarises a check', async () => {
  await renderChecks({ checks: [buildAdminCheck({ failedItems: ['mirrors'] })] });

  expect(
    await screen.findByText('Pre-trip · 04:05 · Sample Driver · Mirrors failed'),
  ).toBeOnTheScreen();
});

it.each([
  ['At depot · 40 m', {}],
  ['Away from depot · 1.0 km', { location_status: 'away', distance_m: 1001 }],
  ['No location', NO_POSITION],
  ['Depot location not set', { location_status: 'depot_not_set', distance_m: null }],
])('shows the badge "%s"', async (expectedBadge, fields) => {
  await renderChecks({ checks: [buildAdminCheck(fields)] });

  expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
});

it('opens on today in the depot’s time zone', async () => {
  await renderChecks({ depot: { state: 'WA' }, now: '2027-01-25T01:00:00+11:00' });

  expect(await screen.findByText('Sunday 24 January')).toBeOnTheScreen();
});

it('shows the previous day after a swipe to the right', async () => {
  const { server } = await renderChecks();
  await screen.findByText('No checks yet today');

  await act(async () => fireGestureHandler(getByGestureTestId('swipe'), [{ translationX: 120 }]));

  await waitForParams(server, { date: '2027-01-24' });
});

it('does not step past today', async () => {
  await renderChecks();

  await pressButton('Next day');

  expect(screen.getByText('Monday 25 January')).toBeOnTheScreen();
});

it('shows a picked date', async () => {
  const { server } = await renderChecks();

  await pressButton(/Monday 25 January/);
  await fillField('Date (YYYY-MM-DD)', '2026-12-31');
  await pressButton('Done');

  await waitForParams(server, { date: '2026-12-31' });
});

it('filters by a pressed count', async () => {
  const { server } = await renderChecks();

  await pressButton('Flagged: 2');

  await waitForParams(server, { filter: 'flagged' });
});

it('combines the failed and flagged filters', async () => {
  const { server } = await renderChecks();
  await pressButton('Search and filter');

  await pressRole('checkbox', 'Failed');
  await pressRole('checkbox', 'Flagged');

  await waitForParams(server, { filter: 'failed_or_flagged' });
});

it('extends a search without a match to all dates', async () => {
  const { server } = await renderChecks();
  await pressButton('Search and filter');
  await fillField('Bus or driver', ' 2847 ');

  await pressButton('Search all dates');

  await waitForParams(server, { search: '2847', date: undefined });
});

it('shows the map of the last expanded check only', async () => {
  const awayCheck = buildAdminCheck({ bus_no: '3102', lat: -33.806, distance_m: 1001 });
  await renderChecks({ checks: [buildAdminCheck(), awayCheck] });

  await pressButton(/Bus 2847/);
  await pressButton(/Bus 3102/);

  expect(await screen.findByTestId('map-scene')).toHaveTextContent(/1\.0 km north/);
});

it('releases the map while another screen covers the list', async () => {
  await renderChecks({ checks: [buildAdminCheck()] });
  await pressButton(/Bus 2847/);
  await screen.findByTestId('map-scene');

  await pressButton('View check');

  expect(screen.queryByTestId('map-scene', { includeHiddenElements: true })).toBeNull();
});

it('says why a check has no location', async () => {
  await renderChecks({ checks: [buildAdminCheck({ ...NO_POSITION, location_failure: 'denied' })] });

  await pressButton(/Bus 2847/);

  expect(screen.getByText('Location wasn’t allowed.')).toBeOnTheScreen();
});

it('links to the location form while the depot has no position', async () => {
  const { navigation } = await renderChecks({ depot: { lat: null, lng: null } });

  await pressButton('Set location');

  expect(navigation.getCurrentRoute().name).toBe('DepotLocation');
});

it('loads the next page at the end of the list', async () => {
  const firstPage = buildPage([buildAdminCheck()], 'next');
  const lastPage = buildPage([buildAdminCheck({ bus_no: '3102' })]);
  await renderChecks({ reply: ({ params }) => [200, params.cursor ? lastPage : firstPage] });
  await screen.findByText('Bus 2847');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('Bus 3102')).toBeOnTheScreen();
});

it('shows why the list failed to load', async () => {
  await renderChecks({ reply: () => [500, SERVER_ERROR] });

  expect(await screen.findByText('The server had a problem.')).toBeOnTheScreen();
});

it('says that a loaded list needs a connection while offline', async () => {
  await renderChecks({ checks: [buildAdminCheck()], isOnline: false });

  expect(await screen.findByText(/The admin console needs a connection/)).toBeOnTheScreen();
});
