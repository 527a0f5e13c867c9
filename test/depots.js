import { screen } from '@testing-library/react-native';

import { buildProfile } from './builders';
import { emitEvent, pressButton } from './renderGates';

export const OTHER_DEPOT = {
  id: '6a1d2c3b-0e4f-4a7b-9c8d-1e2f3a4b5c6d',
  name: 'Northside',
  suburb: 'Geelong',
  state: 'VIC',
  member_count: 12,
  has_admin: true,
};

/** Lists `OTHER_DEPOT` for any search, and answers a join with `profile` in that depot. */
export const mockDepotRoutes = (profile) => (server) => {
  server.onGet('/depots').reply(200, [OTHER_DEPOT]);
  server.onPut('/profile/depot').reply(200, buildProfile({ ...profile, depot_id: OTHER_DEPOT.id }));
};

export const chooseOption = async (name) =>
  emitEvent(await screen.findByRole('radio', { name }), 'press');

export async function chooseOtherDepot() {
  await pressButton(/^Depot,/);
  await chooseOption(/^Northside/);
}
