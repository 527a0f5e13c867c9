import { screen, waitFor } from '@testing-library/react-native';

import { FaultsScreen } from './FaultsScreen';
import { buildFaultGroup, buildPage, getLatestParams, renderAdminScreen } from '../../test/admin';
import { fillField, pressButton, pressRole } from '../../test/interactions';

const renderFaults = ({ unresolved = [], resolved = [] } = {}) =>
  renderAdminScreen(FaultsScreen, {
    mockServer: (server) =>
      server
        .onGet('/admin/faults')
        .reply(({ params }) => [200, buildPage(params.is_resolved ? resolved : unresolved)]),
  });

it('shows a group’s status, report count and note', async () => {
  const group = buildFaultGroup({
    status: 'in_progress',
    report_count: 3,
    admin_note: 'On order.',
  });

  await renderFaults({ unresolved: [group] });

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
  expect(screen.getByText('Reported 3 times, last on Mon 25 Jan · 04:05')).toBeOnTheScreen();
  expect(screen.getByText('On order.')).toBeOnTheScreen();
});

it('lists resolved faults apart', async () => {
  const group = buildFaultGroup({ status: 'resolved', resolved_at: '2027-01-25T04:10:00+11:00' });
  await renderFaults({ resolved: [group] });
  await screen.findByText('No faults to fix');

  await pressRole('tab', 'Resolved');

  expect(await screen.findByText('Resolved Mon 25 Jan · 04:10')).toBeOnTheScreen();
});

it('searches by fleet number', async () => {
  const { server } = await renderFaults();

  await pressButton('Search and filter');
  await fillField('Fleet number', '2847');

  await waitFor(() => expect(getLatestParams(server, '/admin/faults').search).toBe('2847'));
});

it('opens a group', async () => {
  const group = buildFaultGroup();
  const { navigation } = await renderFaults({ unresolved: [group] });

  await pressButton(/Bus 2847 · Mirrors/);

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'FaultDetail', params: { group } });
});

it('needs a connection to load', async () => {
  await renderAdminScreen(FaultsScreen, { isOnline: false });

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
