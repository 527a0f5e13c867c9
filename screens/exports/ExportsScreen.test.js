import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ExportsScreen } from './ExportsScreen';
import { renderScreen } from '../../test/renderScreen';

async function renderExports(options) {
  const sharing = { shareText: jest.fn(), sharePdf: jest.fn() };
  await renderScreen(ExportsScreen, {
    now: '2027-01-13T09:00+11:00',
    device: { sharing },
    ...options,
  });
  return sharing;
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

it('shares the statement of the chosen pay period', async () => {
  const { sharePdf } = await renderExports();

  await pressButton('Previous week');
  await pressButton('Share PDF');

  await waitFor(() =>
    expect(sharePdf.mock.lastCall[0].fileName).toBe('dutyline-pay-2027-01-04-to-2027-01-10.pdf'),
  );
});

it('says what an offline data export leaves out', async () => {
  await renderExports({ isOnline: false });

  await pressButton('Share my data');

  expect(await screen.findByText(/Shared without swaps/)).toBeOnTheScreen();
});

it('reports a share that fails', async () => {
  const { shareText } = await renderExports();
  shareText.mockRejectedValue(new Error('Disk full'));

  await pressButton('Share calendar');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});
