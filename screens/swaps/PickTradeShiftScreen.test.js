import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PickTradeShiftScreen } from './PickTradeShiftScreen';
import { buildManualShift } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import {
  NOW,
  SWAP_ID,
  buildOffer,
  buildProposedTrade,
  listPosts,
  mockSwapServer,
} from '../../test/swaps';

const ACCEPT_URL = `/swaps/${SWAP_ID}/accept`;
const FRIDAY_HEADING = 'Fri 29 Jan · 10:00 – 14:00';
const fridayShift = buildManualShift('2027-01-29', '10:00-14:00');

const renderTrade = ({ shifts = [fridayShift], reply = [200, buildProposedTrade()] } = {}) =>
  renderScreen(PickTradeShiftScreen, {
    now: NOW,
    params: { swapId: SWAP_ID },
    records: { shift: shifts },
    routes: { SwapDetail: null },
    mockServer(server) {
      mockSwapServer(server);
      server.onGet(`/swaps/${SWAP_ID}`).reply(200, buildOffer());
      server.onPost(ACCEPT_URL).reply(...reply);
    },
  });

async function proposeFridayShift() {
  fireEvent.press(await screen.findByText(FRIDAY_HEADING));
  fireEvent.press(await screen.findByRole('button', { name: 'Propose trade' }));
}

it('compares the pay of the two shifts', async () => {
  await renderTrade();

  fireEvent.press(await screen.findByText(FRIDAY_HEADING));

  expect(await screen.findByText(/You’d earn about \$120\.00 more/)).toBeOnTheScreen();
});

it('proposes the chosen shift and opens the trade', async () => {
  const { server, navigation } = await renderTrade();

  await proposeFridayShift();

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('SwapDetail'));
  expect(listPosts(server)).toEqual([[ACCEPT_URL, { return_shift_id: fridayShift.id }]]);
});

it('lists only the shift that overlaps the offer', async () => {
  await renderTrade({ shifts: [buildManualShift('2027-01-28', '09:10-17:30'), fridayShift] });

  expect(await screen.findByText('Thu 28 Jan · 09:10 – 17:30')).toBeOnTheScreen();
  expect(screen.queryByText(FRIDAY_HEADING)).toBeNull();
});

it('shows why the server refused the trade', async () => {
  const message = 'This shift is no longer on offer.';
  await renderTrade({ reply: [409, { code: 'offer_unavailable', message }] });

  await proposeFridayShift();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
