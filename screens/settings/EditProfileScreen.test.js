import { act, screen, waitFor } from '@testing-library/react-native';

import { EditProfileScreen } from './EditProfileScreen';
import { USER_ID, buildProfile } from '../../test/builders';
import { fillField, pressButton } from '../../test/renderGates';
import { renderScreen } from '../../test/renderScreen';

it('saves the emergency details while offline', async () => {
  const { navigation, store } = await renderScreen(EditProfileScreen, { isOnline: false });
  await fillField('Your phone (optional)', ' 0491 570 006 ');

  await pressButton('Save profile');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  expect(await store.get('profile', USER_ID)).toMatchObject({
    phone: '0491 570 006',
    emergency_contact: null,
    sync: 'local',
  });
});

it('keeps a field that another phone changed while the form was open', async () => {
  const { navigation, store } = await renderScreen(EditProfileScreen);
  await fillField('Full name', 'Renamed Driver');
  await act(() =>
    store.write((writer) => writer.cache('profile', [buildProfile({ phone: '0491 570 006' })])),
  );

  await pressButton('Save profile');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  expect(await store.get('profile', USER_ID)).toMatchObject({
    name: 'Renamed Driver',
    phone: '0491 570 006',
  });
});

it('refuses a blank name', async () => {
  await renderScreen(EditProfileScreen);
  await fillField('Full name', '  ');

  await pressButton('Save profile');

  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
});

it('asks before discarding a change', async () => {
  await renderScreen(EditProfileScreen);
  await fillField('Full name', 'Renamed Driver');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
