import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReminderSettingsScreen } from './ReminderSettingsScreen';
import { buildManualShift } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';

const options = {
  now: '2027-01-11T09:00+11:00',
  records: { shift: [buildManualShift('2027-01-12', '08:00-12:00')] },
};

afterEach(() => delete globalThis.notificationPermissions);

it('moves the next reminder when the lead time changes', async () => {
  await renderScreen(ReminderSettingsScreen, options);

  fireEvent.press(await screen.findByRole('radio', { name: '30 min' }));

  expect(await screen.findByText('Tue 12 Jan · 07:30')).toBeOnTheScreen();
});

it('says when there is no shift to be reminded of', async () => {
  await renderScreen(ReminderSettingsScreen);

  expect(await screen.findByText('No shifts coming up')).toBeOnTheScreen();
});

it('schedules reminders once notifications are turned on', async () => {
  globalThis.notificationPermissions = { canNotify: false, canAskAgain: true };
  const { device } = await renderScreen(ReminderSettingsScreen, options);

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(async () => expect(await device.notifications.listScheduled()).toHaveLength(1));
});

it('says when exact alarms are off', async () => {
  globalThis.notificationPermissions = { areAlarmsExact: false };

  await renderScreen(ReminderSettingsScreen, options);

  expect(await screen.findByText(/may deliver shift reminders late/)).toBeOnTheScreen();
});
