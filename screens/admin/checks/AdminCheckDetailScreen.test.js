import { screen, waitFor } from '@testing-library/react-native';

import { AdminCheckDetailScreen } from './AdminCheckDetailScreen';
import { DRIVER_ID, buildAdminCheck, renderAdminScreen } from '../../../test/admin';
import { pressButton, pressRole } from '../../../test/interactions';
import { buildFault } from '../../../test/logBuilders';

const renderCheck = (check, { faults = [], ...options } = {}) =>
  renderAdminScreen(AdminCheckDetailScreen, {
    params: { checkId: check.id },
    mockServer(server) {
      server.onGet(`/admin/checks/${check.id}`).reply(200, { ...check, faults });
      server.onPut().reply(204);
    },
    ...options,
  });

it('shows the check on the map', async () => {
  await renderCheck(buildAdminCheck());

  expect(await screen.findByRole('img', { name: 'Map: 40 m north' })).toBeOnTheScreen();
});

it('warns about an inaccurate location', async () => {
  await renderCheck(buildAdminCheck({ accuracy_m: 2000 }));

  expect(await screen.findByText(/could be out by 2\.0 km/)).toBeOnTheScreen();
});

it('says when a check that was uploaded late arrived', async () => {
  await renderCheck(buildAdminCheck({ received_at: '2027-01-25T06:30:00+11:00' }));

  expect(await screen.findByText('Received Mon 25 Jan · 06:30')).toBeOnTheScreen();
});

it('offers the check’s position to a depot without one', async () => {
  const check = buildAdminCheck({ location_status: 'depot_not_set', distance_m: null });
  const { navigation } = await renderCheck(check, { depot: { lat: null, lng: null } });

  await pressButton('Use as depot location');

  expect(navigation.getCurrentRoute().params).toEqual({ position: { lat: -33.815, lng: 151.001 } });
});

it('opens the driver’s chat', async () => {
  const { navigation } = await renderCheck(buildAdminCheck());

  await pressButton('Message Sample Driver');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: { driverId: DRIVER_ID },
  });
});

it('updates a fault of the check', async () => {
  const check = buildAdminCheck({ failedItems: ['mirrors'] });
  const fault = buildFault(check);
  const { server } = await renderCheck(check, { faults: [fault] });

  await pressButton('Update mirrors fault');
  await pressRole('radio', 'Resolved');
  await pressButton('Save');

  await waitFor(() => expect(server.history.put[0].url).toBe(`/admin/faults/${fault.id}`));
});

it('needs a connection to load', async () => {
  await renderAdminScreen(AdminCheckDetailScreen, { params: { checkId: 'any' }, isOnline: false });

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
