import { screen } from '@testing-library/react-native';

import { AdminIncidentDetailScreen } from './AdminIncidentDetailScreen';
import { buildAdminIncident, renderAdminScreen } from '../../../test/admin';

const incident = buildAdminIncident();

const renderIncident = (status, body) =>
  renderAdminScreen(AdminIncidentDetailScreen, {
    params: { incidentId: incident.id },
    mockServer: (server) => server.onGet(`/admin/incidents/${incident.id}`).reply(status, body),
  });

it('shows what happened and who logged it', async () => {
  await renderIncident(200, incident);

  expect(await screen.findByText('A car clipped the left mirror.')).toBeOnTheScreen();
  expect(screen.getByText('Employee ID D2077')).toBeOnTheScreen();
});

it('says when the incident is not available', async () => {
  await renderIncident(404, { code: 'not_found', message: 'This incident isn’t available.' });

  expect(await screen.findByText('This incident isn’t available.')).toBeOnTheScreen();
});
