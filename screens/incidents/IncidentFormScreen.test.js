import { fireEventAsync, screen } from '@testing-library/react-native';

import { IncidentFormScreen } from './IncidentFormScreen';
import { buildManualShift } from '../../test/builders';
import { buildCheck, buildIncident } from '../../test/logBuilders';
import { renderScreen } from '../../test/renderScreen';

async function renderForm(options) {
  const context = await renderScreen(IncidentFormScreen, {
    now: '2027-01-25T09:30:00+11:00',
    ...options,
  });
  await screen.findByLabelText('Description');
  return context;
}

async function fillForm(fields) {
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Fare' }));
  const allFields = { Description: 'The card reader is broken.', ...fields };
  for (const [label, text] of Object.entries(allFields)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), text);
  }
}

const pressSave = () => fireEventAsync.press(screen.getByRole('button', { name: 'Save incident' }));

async function saveForm(store) {
  await pressSave();
  await screen.findByText('Incident saved');
  return store.list('incident');
}

it('saves the typed time as an instant in the driver’s zone', async () => {
  const { store } = await renderForm({ rates: { holiday_state: 'WA' } });
  await fillForm({ Time: '530' });

  expect(await saveForm(store)).toMatchObject([
    { type: 'fare', occurred_at: '2027-01-24T21:30:00.000Z', sync: 'local' },
  ]);
});

it.each([
  [{ Description: ' Too short ' }, 'Describe what happened in at least 10 characters'],
  [{ Description: 'a'.repeat(2001) }, 'Keep it to 2,000 characters'],
  [{ Time: '25:00' }, 'Enter a time like 14:30'],
  [{ Time: '1000' }, 'This time hasn’t happened yet'],
])('refuses invalid input %#', async (fields, expected) => {
  await renderForm();
  await fillForm(fields);

  await pressSave();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('takes the date, route and bus from the shift that it was opened for', async () => {
  const shift = buildManualShift('2027-01-22', '05:00-13:00', { routes: '431' });
  const { store } = await renderForm({
    params: { shiftId: shift.id, date: shift.date },
    records: { shift: [shift], bus_check: [buildCheck({ shift_id: shift.id, bus_no: '3102' })] },
  });
  await fillForm({ Time: '11:00' });

  expect(await saveForm(store)).toMatchObject([
    { shift_id: shift.id, occurred_at: '2027-01-22T00:00:00.000Z', route: '431', bus_no: '3102' },
  ]);
});

it('replaces an incident that the server refused', async () => {
  const refusedIncident = buildIncident();
  const { store } = await renderForm({
    params: { refusedIncidentId: refusedIncident.id },
    prepare: (account) =>
      account.store.write((writer) => writer.create('incident', refusedIncident)),
  });
  await fillForm();

  expect(await saveForm(store)).toMatchObject([
    { description: 'The card reader is broken.', route: '431' },
  ]);
});

it('keeps what was typed when saving fails', async () => {
  const { store } = await renderForm();
  await fillForm();
  jest.spyOn(store, 'write').mockRejectedValue(new Error('Disk full'));

  await pressSave();

  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByDisplayValue('The card reader is broken.')).toBeOnTheScreen();
});
