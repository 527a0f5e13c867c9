import { fireEvent, screen } from '@testing-library/react-native';

import { UploadsScreen } from './UploadsScreen';
import { buildManualShift } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';

const shift = buildManualShift('2027-01-12', '08:00-12:00');
const createShift = ({ store }) => store.write((writer) => writer.create('shift', shift));
const refusePush = (server) =>
  server.onPost('/sync/push').reply(422, { code: 'invalid_input', message: 'Too long.' });

it('says that everything is uploaded when the outbox is empty', async () => {
  await renderScreen(UploadsScreen);

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

it('lists a record that was saved offline', async () => {
  await renderScreen(UploadsScreen, { isOnline: false, prepare: createShift });

  expect(await screen.findByText('Shift Tue 12 Jan, 08:00 – 12:00')).toBeOnTheScreen();
  expect(screen.getByText(/1 record is safe on this phone/)).toBeOnTheScreen();
});

it('shows why a record was refused', async () => {
  await renderScreen(UploadsScreen, { mockServer: refusePush, prepare: createShift });

  expect(await screen.findByText('Too long.')).toBeOnTheScreen();
});

it('discards a refused record after confirmation', async () => {
  const { store } = await renderScreen(UploadsScreen, {
    mockServer: refusePush,
    prepare: createShift,
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard change' }));

  await screen.findByText('Everything is uploaded');
  expect(await store.list('shift')).toEqual([]);
});

it('opens the screen that edits a refused record', async () => {
  const { navigation } = await renderScreen(UploadsScreen, {
    mockServer: refusePush,
    prepare: createShift,
    routes: { ShiftDetail: null },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));

  expect(navigation.getCurrentRoute().params).toEqual({ shiftId: shift.id, date: '2027-01-12' });
});
