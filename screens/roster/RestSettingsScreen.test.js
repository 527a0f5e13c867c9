import { screen } from '@testing-library/react-native';

import { RestSettingsScreen } from './RestSettingsScreen';
import { fillField, pressButton, waitForClose } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';

async function saveMinimumRest(text) {
  await fillField('Minimum hours between shifts', text);
  await pressButton('Save');
}

it('saves the minimum rest in minutes', async () => {
  const { store, navigation } = await renderScreen(RestSettingsScreen);

  await saveMinimumRest('11.5');

  await waitForClose(navigation);
  expect(await store.list('preferences')).toMatchObject([{ minimum_rest_minutes: 690 }]);
});

it('refuses more than 24 hours', async () => {
  await renderScreen(RestSettingsScreen);

  await saveMinimumRest('25');

  expect(await screen.findByText('Enter hours from 0 to 24')).toBeOnTheScreen();
});
