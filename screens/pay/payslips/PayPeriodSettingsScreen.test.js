import { screen } from '@testing-library/react-native';

import { pressRole, waitForClose } from '../../../test/interactions';
import { pickDate, renderPayRoute, submitForm } from '../../../test/payScreens';

async function chooseFortnightsFrom(date) {
  await pressRole('radio', 'Fortnightly');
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

  await submitForm('Save pay period');

  await waitForClose(navigation);
  expect(await store.list('preferences')).toMatchObject([
    { pay_period_days: 14, pay_period_start: '2026-11-25' },
  ]);
});
