import { screen } from '@testing-library/react-native';

import { DevicesScreen } from './DevicesScreen';
import { pressButton } from '../../test/renderGates';
import { renderScreen } from '../../test/renderScreen';

const renewedAt = '2027-01-10T20:00:00Z';
const current = { id: 'a', device_name: 'iPhone 15', renewed_at: renewedAt, is_current: true };
const other = { id: 'b', device_name: 'Pixel 8', renewed_at: renewedAt, is_current: false };

it('shows when another device was last used, in the driver’s time zone', async () => {
  await renderScreen(DevicesScreen, {
    mockServer: (server) => server.onGet('/auth/sessions').reply(200, [current, other]),
  });

  expect(await screen.findByText('Last used Mon 11 Jan 2027')).toBeOnTheScreen();
});

it('removes a device after signing it out', async () => {
  await renderScreen(DevicesScreen, {
    mockServer(server) {
      server
        .onGet('/auth/sessions')
        .reply(() => [200, server.history.delete.length ? [current] : [current, other]]);
      server.onDelete('/auth/sessions/b').reply(204);
    },
  });

  await pressButton('Sign out Pixel 8');
  await pressButton('Sign out device');

  expect(await screen.findByText('You’re signed in on this device only.')).toBeOnTheScreen();
});

it('says that it needs a connection while offline', async () => {
  await renderScreen(DevicesScreen, { isOnline: false });

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
