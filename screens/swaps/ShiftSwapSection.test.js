import { fireEvent, screen } from '@testing-library/react-native';

import { ShiftSwapSection } from './ShiftSwapSection';
import { buildManualShift } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { SWAP_ID, buildPendingSwap, buildSwapPage } from '../../test/swaps';

const shift = buildManualShift('2027-01-28', '07:00-15:00');

it('opens the latest swap of the shift', async () => {
  const { navigation } = await renderScreen(() => <ShiftSwapSection shift={shift} />, {
    routes: { SwapDetail: null },
    mockServer: (server) =>
      server
        .onGet('/swaps/mine', { params: { shift_id: shift.id, cursor: null } })
        .reply(200, buildSwapPage([buildPendingSwap({ viewer_role: 'offerer' })])),
  });

  fireEvent.press(await screen.findByText('Pending approval'));

  expect(navigation.getCurrentRoute().params).toEqual({ swapId: SWAP_ID });
});

it('says that the swap of a swapped-out shift needs a connection', async () => {
  await renderScreen(() => <ShiftSwapSection shift={{ ...shift, status: 'swapped_out' }} />);

  expect(await screen.findByText(/need a connection/, {}, { timeout: 5000 })).toBeOnTheScreen();
});
