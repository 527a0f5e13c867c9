import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SwapsScreen } from './SwapsScreen';
import { renderScreen } from '../../test/renderScreen';
import {
  NOW,
  SWAP_ID,
  WEEKDAY_PATTERN,
  buildOffer,
  buildProposedTrade,
  buildSwapPage,
  buildSwapShift,
  listPosts,
  mockSwapServer,
} from '../../test/swaps';

const ACCEPT_URL = `/swaps/${SWAP_ID}/accept`;

function renderSwaps({ offers = [buildOffer()], mine = [], acceptReply, depot, ...options } = {}) {
  return renderScreen(SwapsScreen, {
    now: NOW,
    records: { roster_pattern: [WEEKDAY_PATTERN] },
    routes: { SwapDetail: null, PickOfferShift: null, PickTradeShift: null },
    mockServer(server) {
      mockSwapServer(server, { ...depot, summary: { swap_count: mine.length } });
      server.onGet('/swaps/offers').reply(200, buildSwapPage(offers));
      server.onGet('/swaps/mine').reply(200, buildSwapPage(mine));
      server.onPost(ACCEPT_URL).reply(...(acceptReply ?? [200, buildOffer()]));
    },
    ...options,
  });
}

async function takeShift() {
  fireEvent.press(await screen.findByRole('button', { name: 'Take shift' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Take it' }));
}

it('shows who offers a shift and that it fits', async () => {
  await renderSwaps();

  expect(await screen.findByText('Fits your day off')).toBeOnTheScreen();
  expect(screen.getByText('Thu 28 Jan · 07:00 – 15:00')).toBeOnTheScreen();
  expect(screen.getByText('Offered by Test O. · Routes 431, 433')).toBeOnTheScreen();
});

it('prices an offer at the viewer’s rates', async () => {
  await renderSwaps({ rates: { employment: 'casual' } });

  expect(await screen.findByText('$312.00')).toBeOnTheScreen();
});

it('offers only a trade for a shift that overlaps', async () => {
  await renderSwaps({
    offers: [buildOffer({ shift: buildSwapShift('2027-01-27', '13:05-21:20') })],
  });

  expect(await screen.findByRole('button', { name: 'Trade for mine' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take shift' })).toBeNull();
});

it('uploads the neighbouring shift before it accepts', async () => {
  const { server } = await renderSwaps();

  await takeShift();

  await waitFor(() =>
    expect(listPosts(server).map(([url]) => url)).toEqual(['/sync/push', ACCEPT_URL]),
  );
});

it('opens the swap once it is accepted', async () => {
  const { navigation } = await renderSwaps();

  await takeShift();

  await waitFor(() => expect(navigation.getCurrentRoute().params).toEqual({ swapId: SWAP_ID }));
});

it('says when another driver was first', async () => {
  const message = 'This shift is no longer on offer.';
  await renderSwaps({ acceptReply: [409, { code: 'offer_unavailable', message }] });

  await takeShift();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('marks a trade that awaits the driver under Mine', async () => {
  await renderSwaps({ mine: [buildProposedTrade({ viewer_role: 'offerer' })] });

  fireEvent.press(await screen.findByRole('tab', { name: 'Mine · 1' }));

  expect(await screen.findByText('Needs your answer')).toBeOnTheScreen();
});

it('leads from the empty list to offering a shift', async () => {
  const { navigation } = await renderSwaps({ offers: [] });
  await screen.findByText('No shifts on offer');

  fireEvent.press(screen.getByText('Offer a shift'));

  expect(navigation.getCurrentRoute().name).toBe('PickOfferShift');
});

it('disables swaps at a depot without an admin', async () => {
  await renderSwaps({ offers: [], depot: { hasAdmin: false } });

  expect(await screen.findByText('Swaps are off for now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Offer a shift' })).toBeDisabled();
});

it('disables Take shift while offline', async () => {
  await renderSwaps({ isOnline: false });

  expect(await screen.findByRole('button', { name: 'Take shift' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Swaps need a connection.')).toBeOnTheScreen();
});

it('offers a retry when the list cannot be loaded', async () => {
  await renderSwaps({
    mockServer: (server) => server.onGet('/swaps/offers').reply(403, { message: 'Not allowed.' }),
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
