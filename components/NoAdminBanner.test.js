import { screen } from '@testing-library/react-native';

import { AppText } from './AppText';
import { NoAdminBanner } from './NoAdminBanner';
import { useDepot } from '../services/depot.service';
import { DEPOT_ID } from '../test/builders';
import { renderScreen } from '../test/renderScreen';

const depot = { id: DEPOT_ID, name: 'Riverside', has_admin: false };

function Subject() {
  return (
    <>
      <AppText>{useDepot().data?.name}</AppText>
      <NoAdminBanner subject="this check" />
    </>
  );
}

const replyWithDepot = (data) => (server) => server.onGet('/profile/depot').reply(200, data);

it('says that nobody will see the subject while the depot has no admin', async () => {
  await renderScreen(Subject, { mockServer: replyWithDepot(depot) });

  expect(await screen.findByText(/nobody will see this check for now/)).toBeOnTheScreen();
});

it('shows nothing when the depot has an admin', async () => {
  await renderScreen(Subject, { mockServer: replyWithDepot({ ...depot, has_admin: true }) });

  await screen.findByText('Riverside');

  expect(screen.queryByText(/nobody will see/)).toBeNull();
});

it('uses the stored depot while offline', async () => {
  await renderScreen(Subject, { prepare: ({ store }) => store.setValue('depot', depot) });

  expect(await screen.findByText(/Your depot has no admin yet/)).toBeOnTheScreen();
});

it('tells a user without a depot to choose one', async () => {
  await renderScreen(Subject, { profile: { depot_id: null } });

  expect(await screen.findByText(/Choose your depot in Settings/)).toBeOnTheScreen();
});
