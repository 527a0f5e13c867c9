import { getNotificationScreen, planAlerts } from './notifications';
import { buildNotification } from '../test/chat';

it.each([
  ['message', 'me', { name: 'Chat' }],
  ['message', 'id', { name: 'Thread', params: { driverId: 'id' } }],
  ['swap', 'id', { name: 'SwapDetail', params: { swapId: 'id' } }],
  ['swap_approval', 'id', { name: 'SwapDetail', params: { swapId: 'id' } }],
  ['fault_update', 'id', { name: 'CheckDetail', params: { checkId: 'id' } }],
  ['fault', 'id', { name: 'AdminCheckDetail', params: { checkId: 'id' } }],
  ['incident', 'id', { name: 'AdminIncidentDetail', params: { incidentId: 'id' } }],
  ['future_kind', 'id', undefined],
])('opens a %s notification about %s on its screen', (kind, target_id, expectedScreen) => {
  expect(getNotificationScreen({ kind, target_id }, 'me')).toEqual(expectedScreen);
});

it('gives the messages of one thread one alert with the latest text', () => {
  const fields = { kind: 'message', title: 'Depot admin', target_id: 'me' };

  const alerts = planAlerts([buildNotification('2', fields), buildNotification('1', fields)], 'me');

  expect(alerts).toEqual([
    { title: 'Depot admin (2 messages)', body: 'Body 2', screen: { name: 'Chat' } },
  ]);
});

it('summarises all but the latest three of a long backlog', () => {
  const notifications = ['6', '5', '4', '3', '2', '1'].map((id) => buildNotification(id));

  const titles = planAlerts(notifications, 'me').map(({ title }) => title);

  expect(titles).toEqual(['3 more updates', 'Title 4', 'Title 5', 'Title 6']);
});
