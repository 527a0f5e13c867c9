import { screen, waitFor } from '@testing-library/react-native';

import { AdminIncidentsScreen } from './AdminIncidentsScreen';
import {
  buildAdminIncident,
  buildPage,
  getLatestParams,
  renderAdminScreen,
} from '../../test/admin';
import { fillField, pressButton, pressRole } from '../../test/interactions';

const renderIncidents = (incidents = []) =>
  renderAdminScreen(AdminIncidentsScreen, {
    mockServer: (server) => server.onGet('/admin/incidents').reply(200, buildPage(incidents)),
  });

it('names an incident’s time, driver, bus and route', async () => {
  await renderIncidents([buildAdminIncident()]);

  expect(
    await screen.findByText('Mon 25 Jan · 08:30 · Sample Driver · Bus 2847 · Route 431'),
  ).toBeOnTheScreen();
});

it('opens an incident', async () => {
  const incident = buildAdminIncident();
  const { navigation } = await renderIncidents([incident]);

  await pressButton(/Traffic incident/);

  expect(navigation.getCurrentRoute().params).toEqual({ incidentId: incident.id });
});

it('searches within a type', async () => {
  const { server } = await renderIncidents();
  await pressButton('Search and filter');

  await pressRole('checkbox', 'Fare');
  await fillField('Bus or driver', 'Sample');

  await waitFor(() =>
    expect(getLatestParams(server, '/admin/incidents')).toMatchObject({
      search: 'Sample',
      type: 'fare',
    }),
  );
});

it('drops the filter when the search is closed', async () => {
  await renderIncidents();
  await pressButton('Search and filter');
  await pressRole('checkbox', 'Fare');
  await screen.findByText('No incidents match');

  await pressButton('Close search');

  expect(await screen.findByText('No incidents')).toBeOnTheScreen();
});

it('needs a connection to load', async () => {
  await renderAdminScreen(AdminIncidentsScreen, { isOnline: false });

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
