import { screen } from '@testing-library/react-native';

import { IncidentDetailScreen } from './IncidentDetailScreen';
import { buildIncident } from '../../test/logBuilders';
import { renderScreen } from '../../test/renderScreen';

const incident = buildIncident({ depot_id: null });
const params = { incidentId: incident.id };

it('shows when the incident occurred, with the year if it is not this year', async () => {
  await renderScreen(IncidentDetailScreen, {
    params,
    now: '2028-03-01T00:00:00Z',
    records: { incident: [incident] },
  });

  expect(await screen.findByText('Mon 25 Jan 2027 · 08:30')).toBeOnTheScreen();
});

it('says when the incident reached no depot', async () => {
  await renderScreen(IncidentDetailScreen, { params, records: { incident: [incident] } });

  expect(await screen.findByText(/^Only you can see this incident/)).toBeOnTheScreen();
});

it('shows why the server refused the incident', async () => {
  await renderScreen(IncidentDetailScreen, {
    params,
    prepare: ({ store }) => store.write((writer) => writer.create('incident', incident)),
    mockServer: (server) => server.onPost('/sync/push').reply(422, { message: 'Too long.' }),
  });

  expect(await screen.findByText('This incident wasn’t uploaded. Too long.')).toBeOnTheScreen();
});
