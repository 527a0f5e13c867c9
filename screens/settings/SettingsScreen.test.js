import { screen, waitFor } from '@testing-library/react-native';

import { SettingsScreen } from './SettingsScreen';
import { fakes } from '../../dev/fakes';
import { buildManualShift } from '../../test/builders';
import { emitEvent, pressButton, storeCredentials } from '../../test/renderGates';
import { renderScreen } from '../../test/renderScreen';
import { STACK_ROUTES } from '../navigation/routes';

it.each([
  [/^Test Driver/, 'EditProfile'],
  [/^Depot/, 'ChangeDepot'],
  [/^Time zone/, 'TimeZone'],
  [/^Rates/, 'Rates'],
  [/^Public holidays/, 'Holidays'],
  [/^Pay period/, 'PayPeriodSettings'],
  [/^Reminders/, 'ReminderSettings'],
  [/^Rest/, 'RestSettings'],
  [/^Export/, 'Exports'],
  [/^Change PIN/, 'ChangePin'],
  [/^Signed-in devices/, 'Devices'],
  [/^Privacy/, 'Privacy'],
  [/^Delete account/, 'DeleteAccount'],
])('links %s to the registered route %s', async (rowName, routeName) => {
  const { navigation } = await renderScreen(SettingsScreen, { routes: { [routeName]: null } });

  await pressButton(rowName);

  expect(navigation.getCurrentRoute().name).toBe(routeName);
  expect(STACK_ROUTES).toHaveProperty(routeName);
});

it('hides the pay settings from someone who does not drive', async () => {
  await renderScreen(SettingsScreen, {
    profile: { is_driver: false },
    records: { rate_table: [] },
  });

  await screen.findByText('Change PIN');

  expect(screen.queryByText('Public holidays')).toBeNull();
});

it('turns biometric unlock on after a successful prompt', async () => {
  const biometrics = { getEnrolledKind: async () => 'face', authenticate: async () => true };
  const { runtime } = await renderScreen(SettingsScreen, { device: { biometrics } });

  await emitEvent(await screen.findByLabelText('Unlock with face'), 'valueChange', true);

  await waitFor(() =>
    expect(runtime.credentials.getValue().is_biometric_unlock_enabled).toBe(true),
  );
});

it('explains biometric unlock on a phone that has none enrolled', async () => {
  await renderScreen(SettingsScreen);

  expect(await screen.findByText('Set it up in your phone’s settings first')).toBeOnTheScreen();
});

it('warns before signing out with a record that is not uploaded', async () => {
  const shift = buildManualShift('2027-01-12', '08:00-12:00');
  await renderScreen(SettingsScreen, {
    prepare: ({ store }) => store.write((writer) => writer.create('shift', shift)),
  });

  await pressButton('Sign out');

  expect(await screen.findByText('1 record isn’t uploaded')).toBeOnTheScreen();
});

it('signs out while offline and cancels notifications', async () => {
  const notifications = { ...fakes.notifications, cancelAll: jest.fn() };
  const { runtime } = await renderScreen(SettingsScreen, {
    isOnline: false,
    device: { notifications },
    prepare: storeCredentials,
  });
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await emitEvent(screen.getAllByRole('button', { name: 'Sign out' }).at(-1), 'press');

  await waitFor(() => expect(notifications.cancelAll).toHaveBeenCalled());
  expect(runtime.credentials.getValue()).toMatchObject({ token: null, pin: null });
});
