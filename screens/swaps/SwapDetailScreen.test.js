import { fireEvent, screen } from '@testing-library/react-native';

import { SwapDetailScreen } from './SwapDetailScreen';
import { buildManualShift } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import {
  NOW,
  SWAP_ID,
  buildOffer,
  buildPendingSwap,
  buildProposedTrade,
  listPosts,
  mockSwapServer,
} from '../../test/swaps';

const SWAP_URL = `/swaps/${SWAP_ID}`;
const ownShift = buildManualShift('2027-01-28', '07:00-15:00');
const asOfferer = { viewer_role: 'offerer', given_shift_id: ownShift.id };
const declinedSwap = buildPendingSwap({
  ...asOfferer,
  status: 'declined',
  closed_at: '2027-01-24T05:00:00Z',
  decline_reason: 'Not route trained',
});

/** Any POST changes the swap's status to `nextStatus`. */
function renderSwap(swap, { nextStatus, summary, ...options } = {}) {
  let currentSwap = swap;
  return renderScreen(SwapDetailScreen, {
    now: NOW,
    params: { swapId: SWAP_ID },
    routes: { OfferSwap: null, ShiftDetail: null },
    mockServer(server) {
      mockSwapServer(server, { summary });
      server
        .onGet(SWAP_URL)
        .reply(() => (swap ? [200, currentSwap] : [404, { code: 'not_found' }]));
      server.onPost(/^\/swaps\//).reply(() => {
        currentSwap = { ...swap, status: nextStatus };
        return [200, currentSwap];
      });
    },
    ...options,
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('shows the history in the driver’s time zone', async () => {
  await renderSwap(buildPendingSwap({ viewer_role: 'taker' }));

  expect(await screen.findByText('You accepted it')).toBeOnTheScreen();
  expect(screen.getByText('Sun 24 Jan · 13:00')).toBeOnTheScreen();
});

it('warns of a short rest before an open offer is taken', async () => {
  const lateShift = buildManualShift('2027-01-27', '16:00-23:30');
  await renderSwap(buildOffer(), { records: { shift: [lateShift] } });

  expect(await screen.findByText(/Your minimum is 10 h/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take shift' })).toBeEnabled();
});

it('lets the offerer agree to a trade', async () => {
  const { server } = await renderSwap(buildProposedTrade(asOfferer), { nextStatus: 'pending' });

  await pressButton('Agree to trade');

  await screen.findByText('Pending approval');
  expect(listPosts(server)).toEqual([[`${SWAP_URL}/agree`, undefined]]);
});

it.each([
  ['refuse', buildProposedTrade(asOfferer), 'Refuse', 'Refuse trade'],
  ['cancel', buildOffer(asOfferer), 'Cancel offer', 'Keep my shift'],
  ['withdraw', buildPendingSwap({ viewer_role: 'taker' }), 'Withdraw', 'Withdraw from swap'],
])('sends %s after confirmation', async (action, swap, label, confirmLabel) => {
  const { server } = await renderSwap(swap, { nextStatus: 'cancelled' });

  await pressButton(label);
  await pressButton(confirmLabel);

  await screen.findByText('Cancelled');
  expect(listPosts(server)).toEqual([[`${SWAP_URL}/${action}`, undefined]]);
});

it('shows the reason for a decline', async () => {
  await renderSwap(declinedSwap);

  expect(await screen.findByText('Reason: Not route trained')).toBeOnTheScreen();
});

it('lets the offerer offer a declined shift again', async () => {
  const { navigation } = await renderSwap(declinedSwap, { records: { shift: [ownShift] } });

  await pressButton('Offer it again');

  expect(navigation.getCurrentRoute().params).toEqual({ shiftId: ownShift.id, date: '2027-01-28' });
});

it('opens the shift that the taker received', async () => {
  const swap = buildPendingSwap({
    status: 'approved',
    viewer_role: 'taker',
    received_shift_id: ownShift.id,
  });
  const { navigation } = await renderSwap(swap, { records: { shift: [ownShift] } });

  await pressButton('Open my new shift');

  expect(navigation.getCurrentRoute().name).toBe('ShiftDetail');
});

it('shows an admin without rates the drivers’ employee IDs', async () => {
  const swap = buildPendingSwap({ taker_member: { name: 'Sample Taker', employee_id: 'D2077' } });
  await renderSwap(swap, {
    profile: { role: 'admin', is_driver: false },
    records: { rate_table: [] },
  });

  expect(await screen.findByText('ID D2077')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

it('says when the swap is no longer available', async () => {
  await renderSwap(null);

  expect(await screen.findByText('This swap is no longer available')).toBeOnTheScreen();
});
