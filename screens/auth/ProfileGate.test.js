import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_RATES } from '../../domain/rates';
import { deriveRecordId } from '../../domain/recordIds';
import { DEPOT_ID, USER_ID } from '../../test/builders';
import { OTHER_DEPOT, chooseOption, chooseOtherDepot, mockDepotRoutes } from '../../test/depots';
import { enterPin, fillField, pressButton, renderSignedIn } from '../../test/renderGates';

const findContent = () => screen.findByLabelText('Draft');

async function renderUnlocked(options) {
  const context = await renderSignedIn(options);
  await enterPin('2580');
  return context;
}

describe('profile setup', () => {
  const renderSetup = (options) =>
    renderUnlocked({
      now: '2027-01-10T20:00:00Z',
      profile: { name: null, depot_id: null },
      records: { rate_table: [] },
      mockServer: mockDepotRoutes({ name: null }),
      ...options,
    });

  async function fillDriverDetails() {
    await fillField('Full name', ' Test Driver ');
    await chooseOtherDepot();
    await chooseOption('Casual');
    await fillField('Base hourly rate', '$34.5678');
  }

  it('creates the first rate table, in the depot’s state, from today', async () => {
    const { store } = await renderSetup();
    await fillDriverDetails();
    await fillField('Meal allowance (optional)', '16.50');

    await pressButton('Finish setup');

    await findContent();
    expect(await store.list('rate_table')).toMatchObject([
      {
        ...DEFAULT_RATES,
        id: deriveRecordId(USER_ID, 'rate_table', '2027-01-11'),
        effective_from: '2027-01-11',
        employment: 'casual',
        holiday_state: 'VIC',
        base_rate_millicents: 3_456_780,
        meal_allowance_cents: 1650,
      },
    ]);
  });

  it('lets the driver change the holiday state', async () => {
    const { store } = await renderSetup();
    await fillDriverDetails();
    await pressButton('Public holiday state, Victoria');
    await chooseOption('Tasmania');

    await pressButton('Finish setup');

    await findContent();
    expect(await store.list('rate_table')).toMatchObject([{ holiday_state: 'TAS' }]);
  });

  it('marks every missing field', async () => {
    await renderSetup();

    await pressButton('Finish setup');

    await screen.findByText('Enter your name');
    expect(screen.getByText('Choose your depot')).toBeOnTheScreen();
    expect(screen.getByText('Choose your employment type')).toBeOnTheScreen();
    expect(screen.getByText(/^Enter your hourly rate/)).toBeOnTheScreen();
  });

  it('keeps what was typed when joining the depot fails', async () => {
    await renderSetup({
      mockServer: (server) => server.onGet('/depots').reply(200, [OTHER_DEPOT]),
    });
    await fillDriverDetails();

    await pressButton('Finish setup');

    await screen.findByText("Can't reach the server, try again");
    expect(screen.getByLabelText('Base hourly rate')).toHaveDisplayValue('$34.5678');
  });

  it('skips the pay fields for someone who does not drive', async () => {
    const { store } = await renderSetup();
    await fillField('Full name', 'Sample Admin');
    await chooseOtherDepot();
    await chooseOption('I don’t drive');

    await pressButton('Finish setup');

    await screen.findByText('Waiting for admin access');
    expect(await store.list('rate_table')).toEqual([]);
  });
});

describe('someone who does not drive', () => {
  const renderNonDriver = (role) =>
    renderUnlocked({ profile: { is_driver: false, role }, records: { rate_table: [] } });

  it('sees the command that grants access', async () => {
    await renderNonDriver('driver');

    expect(
      await screen.findByText(`dutyline grant-admin driver@example.com ${DEPOT_ID}`),
    ).toBeOnTheScreen();
  });

  it('can reach Delete account while waiting', async () => {
    await renderNonDriver('driver');

    await pressButton('Settings');

    expect(await screen.findByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
  });

  it('is asked for pay details after I do drive', async () => {
    await renderNonDriver('driver');

    await pressButton('I do drive');

    expect(await screen.findByLabelText('Base hourly rate')).toBeOnTheScreen();
  });

  it('passes the gate as an admin', async () => {
    await renderNonDriver('admin');

    expect(await findContent()).toBeOnTheScreen();
  });
});

describe('a driver who was removed from their depot', () => {
  it('reaches their roster while offline', async () => {
    await renderUnlocked({ profile: { depot_id: null }, isOnline: false });

    await pressButton('Not now');

    expect(await findContent()).toBeOnTheScreen();
  });

  it('joins another depot', async () => {
    const { store } = await renderUnlocked({
      profile: { depot_id: null },
      mockServer: mockDepotRoutes(),
    });
    await chooseOtherDepot();

    await pressButton('Join depot');

    await waitFor(() => expect(screen.queryByText('You’re no longer in a depot')).toBeNull());
    expect((await store.get('profile', USER_ID)).depot_id).toBe(OTHER_DEPOT.id);
  });
});
