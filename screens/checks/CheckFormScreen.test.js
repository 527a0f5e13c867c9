import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { CheckFormScreen } from './CheckFormScreen';
import { CHECK_ITEM_LABELS, buildCheckForm } from '../../domain/checks';
import { getRosterShiftId } from '../../domain/recordIds';
import { DEPOT_ID, USER_ID, buildPattern } from '../../test/builders';
import { buildCheck } from '../../test/logBuilders';
import { createCamera, createPhotoFiles } from '../../test/photoFiles';
import { renderScreen } from '../../test/renderScreen';

const NOW = '2027-01-25T05:00:00+11:00';
const POSITION = { lat: -33.815, lng: 151.003, accuracy_m: 20 };

async function renderForm({ camera, location: locationOverrides, ...options } = {}) {
  const location = {
    isSwitchedOn: async () => true,
    requestPermission: jest.fn(async () => true),
    getPosition: async () => POSITION,
    ...locationOverrides,
  };
  const device = { location, camera: createCamera(camera), photoFiles: createPhotoFiles() };
  const context = await renderScreen(CheckFormScreen, { now: NOW, device, ...options });
  await screen.findByLabelText('Fleet number');
  return context;
}

/** Does not wait for the handler's promise, which may be waiting for a confirmation. */
async function press(name, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(element);
  });
}

async function fillForm() {
  await fireEventAsync.changeText(screen.getByLabelText('Fleet number'), 'mo 2847');
  for (const label of Object.values(CHECK_ITEM_LABELS)) await press(`${label}: Pass`, 'radio');
}

async function submitForm(store) {
  await press(/^Submit check/);
  await screen.findByText(/^Check saved/);
  return store.list('bus_check');
}

async function addPhoto(source = 'Take a photo') {
  await press('Add a photo');
  await press(source);
}

const storeDraft =
  (savedAt, values) =>
  ({ store }) =>
    store.setValue('check_draft', {
      saved_at: savedAt,
      values: { ...buildCheckForm({ shiftKey: null }), ...values },
    });

describe('submitting', () => {
  it('refuses a check with unmarked items', async () => {
    await renderForm();
    await press('Tyres: Pass', 'radio');

    await press('Submit check');

    expect(await screen.findByText('Mark 6 more items as pass or fail')).toBeOnTheScreen();
    expect(screen.getByText('Enter the fleet number')).toBeOnTheScreen();
  });

  it('counts faults on the submit button', async () => {
    await renderForm();

    await press('Mirrors: Fail', 'radio');

    expect(await screen.findByText('Submit check · 1 fault')).toBeOnTheScreen();
  });

  it('saves the check offline with its location and depot', async () => {
    const { store } = await renderForm({ isOnline: false });
    await fillForm();

    expect(await submitForm(store)).toMatchObject([
      { kind: 'pre', bus_no: 'MO2847', depot_id: DEPOT_ID, sync: 'local', ...POSITION },
    ]);
  });

  it('does not ask for location permission before the check is submitted', async () => {
    const { device } = await renderForm();

    await fillForm();

    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it('saves the check without coordinates when location is denied', async () => {
    const { store } = await renderForm({ location: { requestPermission: async () => false } });
    await fillForm();

    expect(await submitForm(store)).toMatchObject([{ lat: null, location_failure: 'denied' }]);
  });

  it('saves one check when submit is pressed twice', async () => {
    const { store } = await renderForm();
    await fillForm();
    const button = screen.getByRole('button', { name: 'Submit check' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Check saved');
    expect(await store.list('bus_check')).toHaveLength(1);
  });

  it('closes the form once the check is saved', async () => {
    const { store, navigation } = await renderForm();
    await fillForm();

    await submitForm(store);

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  });

  it('stays open while the location is being found', async () => {
    const requestPermission = () => new Promise(() => {});
    await renderForm({ location: { requestPermission } });
    await fillForm();
    await press('Submit check');

    await press('Back');

    expect(await screen.findByText('Finding your location…')).toBeOnTheScreen();
  });

  it('stores and links the rostered shift that is about to start', async () => {
    const pattern = buildPattern([['05:12-13:40', null, null, null, null, null, null]]);
    const { store } = await renderForm({ records: { roster_pattern: [pattern] } });
    await fillForm();

    const [check] = await submitForm(store);

    expect(check.shift_id).toBe(getRosterShiftId(USER_ID, '2027-01-25', 0));
    expect(await store.list('shift')).toMatchObject([{ id: check.shift_id }]);
  });
});

describe('fleet numbers', () => {
  it('fills in a recent fleet number with one tap', async () => {
    await renderForm({ records: { bus_check: [buildCheck({ kind: 'post', bus_no: '3102' })] } });

    await press('Bus 3102', 'radio');

    expect(await screen.findByDisplayValue('3102')).toBeOnTheScreen();
  });

  it('opens as the post-trip check of the bus that was checked before the trip', async () => {
    const preTripCheck = buildCheck({ created_at: '2027-01-24T20:00:00+11:00' });

    await renderForm({ records: { bus_check: [preTripCheck] } });

    expect(screen.getByRole('tab', { name: 'Post-trip' })).toBeSelected();
    expect(screen.getByDisplayValue('2847')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('queues a photo with the check', async () => {
    const { store } = await renderForm();
    await fillForm();
    await addPhoto();
    await screen.findByText('1 of 6 photos');

    const [check] = await submitForm(store);

    expect(await store.list('photo')).toMatchObject([{ id: check.photo_ids[0], sync: 'local' }]);
  });

  it('offers the library when the camera is denied', async () => {
    await renderForm({ camera: { requestPermission: async () => false } });
    await addPhoto();
    await screen.findByText(/isn’t allowed to use the camera/);

    await press('Choose from library');

    expect(await screen.findByText('1 of 6 photos')).toBeOnTheScreen();
  });

  it('stops offering photos at six', async () => {
    await renderForm({ camera: { pickFromLibrary: async () => Array(7).fill('photo.jpg') } });

    await addPhoto('Choose from library');

    await screen.findByText('6 of 6 photos');
    expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
  });

  it('says when a file is not an image', async () => {
    await renderForm({ camera: { pickFromLibrary: async () => ['roster.pdf'] } });

    await addPhoto('Choose from library');

    expect(await screen.findByText(/Couldn’t add 1 file/)).toBeOnTheScreen();
  });

  it('deletes the file of a removed photo', async () => {
    const { device } = await renderForm();
    await addPhoto();
    await press('Photo 1 of 1');

    await press('Remove');
    await press('Remove photo');

    await waitFor(() => expect(device.photoFiles.files.size).toBe(0));
  });

  it('adds the photo that was taken while Android had destroyed the app', async () => {
    await renderForm({
      camera: { takePendingResult: async () => ['pending.jpg'] },
      prepare: ({ store }) =>
        store.setValue('photo_picker_target', { target: 'check_draft', maxCount: 6 }),
    });

    expect(await screen.findByText('1 of 6 photos')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  it('stores each change', async () => {
    const { store } = await renderForm();

    await press('Doors: Fail', 'radio');

    await waitFor(async () =>
      expect((await store.getValue('check_draft')).values.items).toEqual({ doors: 'fail' }),
    );
  });

  it('restores a recent draft', async () => {
    await renderForm({
      prepare: storeDraft('2027-01-25T04:55:00+11:00', { items: { doors: 'fail' } }),
    });

    expect(screen.getByRole('radio', { name: 'Doors: Fail' })).toBeChecked();
  });

  it('keeps the note of an old draft but none of its passes', async () => {
    await renderForm({
      prepare: storeDraft('2027-01-24T05:00:00+11:00', { items: { doors: 'pass' }, note: 'Dent' }),
    });

    expect(screen.getByDisplayValue('Dent')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Doors: Pass' })).not.toBeChecked();
  });

  it('empties the form on Start again', async () => {
    await renderForm({ prepare: storeDraft(NOW, { note: 'Dent' }) });

    await press('Start again');
    await press('Discard');

    await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue(''));
  });

  it('deletes the draft when the check is saved', async () => {
    const { store } = await renderForm();
    await fillForm();

    await submitForm(store);

    expect(await store.getValue('check_draft')).toBeNull();
  });

  it('deletes the draft when the driver discards the form', async () => {
    const { store, navigation } = await renderForm({ prepare: storeDraft(NOW, { note: 'Dent' }) });

    await press('Back');
    await press('Discard');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
    expect(await store.getValue('check_draft')).toBeNull();
  });
});
