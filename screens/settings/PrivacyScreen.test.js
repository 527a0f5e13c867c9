import { screen } from '@testing-library/react-native';

import { PrivacyScreen } from './PrivacyScreen';
import { renderScreen } from '../../test/renderScreen';

it('says what an admin can and cannot see', async () => {
  await renderScreen(PrivacyScreen);

  expect(await screen.findByText('Your depot admin can see')).toBeOnTheScreen();
  expect(screen.getByText('Your depot admin can’t see')).toBeOnTheScreen();
});
