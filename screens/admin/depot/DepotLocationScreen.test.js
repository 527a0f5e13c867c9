import { screen } from '@testing-library/react-native';

import { DepotLocationScreen } from './DepotLocationScreen';
import { buildAdminCheck, buildPage, listPutBodies, renderAdminScreen } from '../../../test/admin';
import { fillField, pressButton, pressRole, waitForClose } from '../../../test/interactions';

const renderForm = (options) =>
  renderAdminScreen(DepotLocationScreen, {
    depot: { lat: null, lng: null },
    mockServer(server) {
      server.onGet('/admin/checks').reply(200, buildPage([buildAdminCheck()]));
      server.onPut('/admin/depot/location').reply(200);
    },
    ...options,
  });

it('saves pasted coordinates and a radius', async () => {
  const { server, navigation } = await renderForm();

  await fillField('Coordinates', '33.8688° S, 151.2093° E');
  await fillField('Radius', '450');
  await pressButton('Save location');

  await waitForClose(navigation);
  expect(listPutBodies(server)).toEqual([{ lat: -33.8688, lng: 151.2093, radius_m: 450 }]);
});

it('refuses a point outside Australia with the likely cause', async () => {
  await renderForm();

  await fillField('Coordinates', '33.8688, 151.2093');
  await pressButton('Save location');

  expect(await screen.findByText(/The latitude needs a minus sign/)).toBeOnTheScreen();
});

it('previews the typed position on the map', async () => {
  await renderForm();

  await fillField('Coordinates', '-33.8688, 151.2093');

  expect(await screen.findByTestId('map-scene')).toHaveTextContent(/"lat":-33\.8688/);
});

it('takes the position of a recent check', async () => {
  await renderForm();

  await pressRole('radio', /Bus 2847/);

  expect(screen.getByDisplayValue('-33.815, 151.001')).toBeOnTheScreen();
});

it('starts from the position that it was opened with', async () => {
  await renderForm({ params: { position: { lat: -31.952, lng: 115.861 } } });

  expect(await screen.findByDisplayValue('-31.952, 115.861')).toBeOnTheScreen();
});

it('stays open when the server cannot be reached', async () => {
  await renderAdminScreen(DepotLocationScreen);

  await pressButton('Save location');

  expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
});
