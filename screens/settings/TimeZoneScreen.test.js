import { screen } from '@testing-library/react-native';

import { TimeZoneScreen } from './TimeZoneScreen';
import { loadSettings } from '../../services/profile.service';
import { chooseOption } from '../../test/depots';
import { renderScreen } from '../../test/renderScreen';

it('follows the holiday state by default', async () => {
  await renderScreen(TimeZoneScreen, { rates: { holiday_state: 'WA' } });

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
    'Same as my statePerth',
  );
});

it('saves the chosen time zone', async () => {
  const { account } = await renderScreen(TimeZoneScreen);

  await chooseOption('Broken Hill');

  await screen.findByRole('radio', { name: 'Broken Hill', checked: true });
  expect((await loadSettings(account)).timeZone).toBe('Australia/Broken_Hill');
});
