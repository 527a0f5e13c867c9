import { screen, waitFor } from '@testing-library/react-native';

import { LeaveFormScreen } from './LeaveFormScreen';
import { markLeave } from '../../services/leave.service';
import { buildPattern } from '../../test/builders';
import { fillField, pressButton, pressRole, waitForClose } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';

const records = { roster_pattern: [buildPattern([Array(7).fill('08:00-16:00')])] };

const renderForm = (options) =>
  renderScreen(LeaveFormScreen, { params: { date: '2027-01-12' }, records, ...options });
const listLeaveDates = async (store) => (await store.list('leave_entry')).map(({ date }) => date);
const markThreeDays = (account) =>
  markLeave(account, { from: '2027-01-11', to: '2027-01-13', kind: 'annual' });

it('previews the pay with loading', async () => {
  await renderForm();

  await fillField('Loading (optional)', '17.5');

  expect(await screen.findByText('$282.00')).toBeOnTheScreen();
});

it('needs hours to pay days that are not rostered', async () => {
  await renderForm();

  await pressRole('radio', 'Mon to Fri');
  await pressButton('Save leave');

  expect(await screen.findByText('Enter the hours you’re paid each day')).toBeOnTheScreen();
});

it('has no pay fields for a casual', async () => {
  await renderForm({ rates: { employment: 'casual' } });

  await screen.findByText('Leave is unpaid for a casual.');

  expect(screen.queryByLabelText('Paid hours a day')).toBeNull();
});

it('undoes saved leave', async () => {
  const { store } = await renderForm();
  await pressButton('Save leave');

  await pressButton('Undo');

  await waitFor(async () => expect(await listLeaveDates(store)).toEqual([]));
});

it.each([
  ['Remove leave on Tue 12 Jan', ['2027-01-11', '2027-01-13']],
  ['Remove all of 11 – 13 Jan', []],
])('“%s” leaves %j', async (label, dates) => {
  const { store, navigation } = await renderForm({ prepare: markThreeDays });

  await pressButton(label);

  await waitForClose(navigation);
  expect(await listLeaveDates(store)).toEqual(dates);
});
