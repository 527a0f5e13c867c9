import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pickDate, pressButton, renderPayRoute } from '../../../test/payScreens';

async function chooseFortnightsFrom(date) {
  fireEvent.press(await screen.findByRole('radio', { name: 'Fortnightly' }));
  await pickDate('First day of a pay period', date);
}

it('previews the current period of the chosen cycle', async () => {
  await renderPayRoute('PayPeriodSettings');

  await chooseFortnightsFrom('2026-11-25');

  expect(screen.getByText('Wed 6 Jan – Tue 19 Jan')).toBeOnTheScreen();
});

it('saves the cycle while offline', async () => {
  const { store, navigation } = await renderPayRoute('PayPeriodSettings', { isOnline: false });
  await chooseFortnightsFrom('2026-11-25');

  await pressButton('Save pay period');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  expect(await store.list('preferences')).toMatchObject([
    { pay_period_days: 14, pay_period_start: '2026-11-25' },
  ]);
});
