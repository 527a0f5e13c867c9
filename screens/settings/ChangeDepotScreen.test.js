import { screen, waitFor } from '@testing-library/react-native';

import { ChangeDepotScreen } from './ChangeDepotScreen';
import { DEPOT_ID, USER_ID } from '../../test/builders';
import { OTHER_DEPOT, chooseOption, chooseOtherDepot, mockDepotRoutes } from '../../test/depots';
import { buildIncident } from '../../test/logBuilders';
import { fillField, pressButton } from '../../test/renderGates';
import { renderScreen } from '../../test/renderScreen';

async function moveToOtherDepot() {
  await chooseOtherDepot();
  await pressButton('Save depot');
  await pressButton('Change depot');
}

async function addDepot(name) {
  await pressButton(/^Depot,/);
  await fillField('Search depots', name);
  await pressButton('Add a new depot');
  await fillField('Suburb or town', 'geelong');
  await pressButton(/^State,/);
  await chooseOption('Victoria');
  await pressButton('Add depot');
}

it('shows member counts, and no offer to add a depot, before a search', async () => {
  await renderScreen(ChangeDepotScreen, { mockServer: mockDepotRoutes() });

  await pressButton(/^Depot,/);

  expect(await screen.findByText('Geelong VIC · 12 members')).toBeOnTheScreen();
  expect(screen.queryByText('Add a new depot')).toBeNull();
});

it('offers a retry when the search fails', async () => {
  await renderScreen(ChangeDepotScreen);

  await pressButton(/^Depot,/);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('selects a newly added depot', async () => {
  await renderScreen(ChangeDepotScreen, {
    mockServer(server) {
      server.onGet('/depots').reply(200, []);
      server.onPost('/depots').reply(201, { ...OTHER_DEPOT, name: 'Southside' });
    },
  });

  await addDepot('Southside');

  expect(await screen.findByRole('button', { name: 'Depot, Southside' })).toBeOnTheScreen();
});

it('selects the existing depot in place of adding a duplicate', async () => {
  await renderScreen(ChangeDepotScreen, { mockServer: mockDepotRoutes() });

  await addDepot('NORTHSIDE');

  expect(await screen.findByRole('button', { name: 'Depot, Northside' })).toBeOnTheScreen();
});

it('moves the driver after confirmation', async () => {
  const { store } = await renderScreen(ChangeDepotScreen, { mockServer: mockDepotRoutes() });

  await moveToOtherDepot();

  await screen.findByText('Your depot is Northside');
  expect((await store.get('profile', USER_ID)).depot_id).toBe(OTHER_DEPOT.id);
});

it('stays at the depot until a queued incident has reached it', async () => {
  const { store } = await renderScreen(ChangeDepotScreen, { mockServer: mockDepotRoutes() });
  await store.write((writer) => writer.create('incident', buildIncident()));

  await moveToOtherDepot();

  await screen.findByText(/still waiting to upload to your current depot/);
  expect((await store.get('profile', USER_ID)).depot_id).toBe(DEPOT_ID);
});

it('signs out an admin whose role ends', async () => {
  const { runtime } = await renderScreen(ChangeDepotScreen, {
    profile: { role: 'admin' },
    mockServer: mockDepotRoutes(),
  });

  await moveToOtherDepot();

  await waitFor(() => expect(runtime.credentials.getValue().token).toBeNull());
});

it('shows why a removed member cannot rejoin', async () => {
  await renderScreen(ChangeDepotScreen, {
    mockServer(server) {
      server.onGet('/depots').reply(200, [OTHER_DEPOT]);
      server.onPut('/profile/depot').reply(403, { message: 'An admin removed you.' });
    },
  });

  await moveToOtherDepot();

  expect(await screen.findByText('An admin removed you.')).toBeOnTheScreen();
});
