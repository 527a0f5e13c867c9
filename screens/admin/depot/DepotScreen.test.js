import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { DepotScreen } from './DepotScreen';
import {
  DRIVER_ID,
  SERVER_ERROR,
  buildPage,
  getLatestParams,
  renderAdminScreen,
} from '../../../test/admin';
import { USER_ID } from '../../../test/builders';
import { fillField, pressButton, pressRole } from '../../../test/interactions';

const MEMBER = {
  id: DRIVER_ID,
  name: 'Sample Driver',
  employee_id: 'D2077',
  phone: '0491 570 006',
  emergency_contact: 'Partner 0491 570 156',
  role: 'driver',
  is_driver: true,
};
const REMOVAL = { id: DRIVER_ID, name: 'Sample Driver', removed_at: '2027-01-24T17:05:00Z' };

/** A successful DELETE empties both lists. */
function renderDepot({ member = MEMBER, deleteReply = [204], ...options } = {}) {
  let isDeleted = false;
  return renderAdminScreen(DepotScreen, {
    mockServer(server) {
      server.onGet('/admin/members').reply(() => [200, buildPage(isDeleted ? [] : [member])]);
      server.onGet('/admin/removals').reply(() => [200, buildPage(isDeleted ? [] : [REMOVAL])]);
      server.onDelete().reply(() => {
        isDeleted = deleteReply[0] === 204;
        return deleteReply;
      });
    },
    ...options,
  });
}

async function openMember() {
  await pressRole('tab', 'Members');
  await pressButton(/Sample Driver/);
}

const listDeleteUrls = (server) => server.history.delete.map(({ url }) => url);

it('shows the position and radius', async () => {
  await renderDepot();

  expect(await screen.findByText('-33.8154, 151.0011')).toBeOnTheScreen();
  expect(screen.getByText('300 metres')).toBeOnTheScreen();
});

it('links to the location form while the depot has no position', async () => {
  const { navigation } = await renderDepot({ depot: { lat: null, lng: null } });

  await pressButton('Set location');

  expect(navigation.getCurrentRoute().name).toBe('DepotLocation');
});

it('searches members', async () => {
  const { server } = await renderDepot();
  await pressRole('tab', 'Members');

  await fillField('Name or employee ID', 'D20');

  await waitFor(() => expect(getLatestParams(server, '/admin/members').search).toBe('D20'));
});

it('calls the number in an emergency contact', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  await renderDepot();
  await openMember();

  await pressButton('Call 0491 570 156');

  expect(openUrl).toHaveBeenCalledWith('tel:0491570156');
});

it('says when the device cannot make calls', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for tel: URLs'));
  await renderDepot();
  await openMember();

  await pressButton('Call 0491 570 006');

  expect(await screen.findByText('This device can’t make calls.')).toBeOnTheScreen();
});

it('says when a member gave no contact details', async () => {
  await renderDepot({ member: { ...MEMBER, phone: null, emergency_contact: null } });

  await openMember();

  expect(screen.getAllByText('Not given')).toHaveLength(2);
});

it('removes a member after confirmation', async () => {
  const { server } = await renderDepot();
  await openMember();

  await pressButton('Remove from depot');
  await pressButton('Remove');

  await screen.findByText('Sample Driver was removed');
  expect(listDeleteUrls(server)).toEqual([`/admin/members/${DRIVER_ID}`]);
});

it('keeps a member when the removal is cancelled', async () => {
  const { server } = await renderDepot();
  await openMember();

  await pressButton('Remove from depot');
  await pressButton('Cancel');

  expect(listDeleteUrls(server)).toEqual([]);
});

it('shows why a removal failed', async () => {
  await renderDepot({ deleteReply: [500, SERVER_ERROR] });
  await openMember();

  await pressButton('Remove from depot');
  await pressButton('Remove');

  expect(await screen.findByText('The server had a problem.')).toBeOnTheScreen();
});

it('does not offer admins their own removal', async () => {
  await renderDepot({ member: { ...MEMBER, id: USER_ID, role: 'admin' } });

  await openMember();

  expect(screen.queryByRole('button', { name: 'Remove from depot' })).toBeNull();
});

it('allows a removed member back', async () => {
  const { server } = await renderDepot();
  await pressRole('tab', 'Removed');

  await pressButton('Allow back Sample Driver');

  await screen.findByText('Nobody is removed');
  expect(listDeleteUrls(server)).toEqual([`/admin/removals/${DRIVER_ID}`]);
});
