import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/interactions';
import { pickDate, renderPayRoute, submitForm } from '../../../test/payScreens';

const REMOVE_LABEL = 'Remove Australia Day, Tue 26 Jan';

async function addShowDay() {
  await pressButton('Add a holiday');
  await fillField('Name', 'Show day');
  await pickDate('Date', '2027-08-11');
  await submitForm('Save holiday');
}

it('shows when an evening holiday starts', async () => {
  await renderPayRoute('Holidays', { rates: { holiday_state: 'QLD' } });

  expect(await screen.findByText('Fri 24 Dec · From 18:00')).toBeOnTheScreen();
});

it('adds a holiday while offline', async () => {
  await renderPayRoute('Holidays', { isOnline: false });

  await addShowDay();

  expect(await screen.findByText('Wed 11 Aug · Added by you')).toBeOnTheScreen();
});

it('undoes the removal of an added holiday', async () => {
  await renderPayRoute('Holidays');
  await addShowDay();
  await pressButton('Remove Show day, Wed 11 Aug');
  await screen.findByText('Show day removed');

  await pressButton('Undo');

  expect(await screen.findByText('Wed 11 Aug · Added by you')).toBeOnTheScreen();
});

it('marks a listed holiday as removed', async () => {
  await renderPayRoute('Holidays');

  await pressButton(REMOVE_LABEL);

  expect(await screen.findByText('Tue 26 Jan · Removed by you')).toBeOnTheScreen();
});

it('restores a removed holiday', async () => {
  const { store } = await renderPayRoute('Holidays');
  await pressButton(REMOVE_LABEL);

  await pressButton('Restore Australia Day, Tue 26 Jan');

  await screen.findByRole('button', { name: REMOVE_LABEL });
  expect(await store.list('holiday_override')).toEqual([]);
});

it('requires a name and a date', async () => {
  await renderPayRoute('HolidayForm', { params: { state: 'NSW' } });

  await submitForm('Save holiday');

  expect(await screen.findByText('Give the holiday a name')).toBeOnTheScreen();
  expect(screen.getByText('Choose the date')).toBeOnTheScreen();
});

it('says that a year past the list has no holidays', async () => {
  await renderPayRoute('Holidays', { now: '2060-03-01T00:00:00Z' });

  expect(await screen.findByText('No holidays listed for 2060')).toBeOnTheScreen();
});
