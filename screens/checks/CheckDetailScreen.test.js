import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CheckDetailScreen } from './CheckDetailScreen';
import { DEPOT_ID, buildManualShift } from '../../test/builders';
import { buildCheck, buildFault } from '../../test/logBuilders';
import { renderScreen } from '../../test/renderScreen';

const renderUploaded = (check, { records, ...options } = {}) =>
  renderScreen(CheckDetailScreen, {
    params: { checkId: check.id },
    records: { bus_check: [{ depot_id: DEPOT_ID, ...check }], ...records },
    ...options,
  });

const renderQueued = (check, options) =>
  renderScreen(CheckDetailScreen, {
    params: { checkId: check.id },
    prepare: ({ store }) =>
      store.write(async (writer) => {
        for (const id of check.photo_ids) await writer.create('photo', { id });
        await writer.create('bus_check', check);
      }),
    ...options,
  });

it('shows the status of a fault and the admin’s note', async () => {
  const check = buildCheck({ failedItems: ['mirrors'] });
  const fault = buildFault(check, { status: 'in_progress', admin_note: 'Part ordered.' });

  await renderUploaded(check, { records: { fault: [fault] } });

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
  expect(screen.getByText('Part ordered.')).toBeOnTheScreen();
});

it.each([
  [{ location_failure: 'disabled' }, 'No location. Location was switched off.'],
  [{ lat: -33.8, lng: 151, distance_m: 42 }, 'Checked about 40 m from the depot.'],
  [{ lat: -33.8, lng: 151, distance_m: null }, 'Approximate location recorded.'],
])('describes the location %j', async (fields, expected) => {
  await renderUploaded(buildCheck(fields));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('opens the linked shift', async () => {
  const shift = buildManualShift('2027-01-25', '04:00-12:00');
  const { navigation } = await renderUploaded(buildCheck({ shift_id: shift.id }), {
    records: { shift: [shift] },
    routes: { ShiftDetail: null },
  });

  fireEvent.press(await screen.findByText('Shift on Mon 25 Jan'));

  expect(navigation.getCurrentRoute().params).toEqual({ shiftId: shift.id, date: '2027-01-25' });
});

it('says that nobody sees the check while the depot has no admin', async () => {
  await renderUploaded(buildCheck(), {
    mockServer: (server) =>
      server.onGet('/profile/depot').reply(200, { id: DEPOT_ID, has_admin: false }),
  });

  expect(await screen.findByText(/nobody will see this check/)).toBeOnTheScreen();
});

it('says that an offline check will upload later', async () => {
  await renderQueued(buildCheck(), { isOnline: false });

  expect(await screen.findByText(/It will upload when you reconnect/)).toBeOnTheScreen();
});

it('pushes the check after the driver removes a photo that cannot be uploaded', async () => {
  const { server } = await renderQueued(buildCheck({ photo_ids: ['missing-file'] }));

  fireEvent.press(await screen.findByRole('button', { name: 'Send without it' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove photo and send' }));

  await waitFor(() => expect(server.history.post.map(({ url }) => url)).toContain('/sync/push'));
});

it('says when the check is not on this phone', async () => {
  await renderScreen(CheckDetailScreen, { params: { checkId: 'unknown' } });

  expect(await screen.findByText('This check isn’t on this phone')).toBeOnTheScreen();
});
