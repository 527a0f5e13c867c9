import { fireEvent, screen } from '@testing-library/react-native';

import { RestoreGate } from './RestoreGate';
import { AppText } from '../../components/AppText';
import { buildManualShift } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';

const GatedScreen = () => (
  <RestoreGate>
    <AppText>Restored</AppText>
  </RestoreGate>
);

const shift = buildManualShift('2027-01-12', '08:00-12:00');
const buildPage = (remainingCount) => ({
  changes: [{ record_type: 'shift', record_id: shift.id, version: 1, record: shift }],
  cursor: 'epoch.1',
  remaining_count: remainingCount,
});

it('shows progress between pages', async () => {
  await renderScreen(GatedScreen, {
    mockServer: (server) => {
      server.onGet('/sync/pull').replyOnce(200, buildPage(9));
      server.onGet('/sync/pull').reply(() => new Promise(() => {}));
    },
  });

  expect(await screen.findByText('1 of 10 records')).toBeOnTheScreen();
});

it('opens the app when a retry succeeds', async () => {
  const { server } = await renderScreen(GatedScreen);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.resetHandlers();
  server.onGet('/sync/pull').reply(200, buildPage(0));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Restored')).toBeOnTheScreen();
});
