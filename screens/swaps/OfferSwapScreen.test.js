import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OfferSwapScreen } from './OfferSwapScreen';
import { getRosterShiftId } from '../../domain/recordIds';
import { USER_ID } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import {
  NOW,
  SWAP_ID,
  WEEKDAY_PATTERN,
  buildOffer,
  buildSwapPage,
  listPosts,
  mockSwapServer,
} from '../../test/swaps';

const shiftId = getRosterShiftId(USER_ID, '2027-01-27', 0);
const ownOffer = buildOffer({ viewer_role: 'offerer' });

const renderOffer = ({ reply = [200, ownOffer], hasAdmin, summary, ...options } = {}) =>
  renderScreen(OfferSwapScreen, {
    now: NOW,
    params: { shiftId, date: '2027-01-27' },
    records: { roster_pattern: [WEEKDAY_PATTERN] },
    routes: { SwapDetail: null },
    mockServer(server) {
      mockSwapServer(server, { hasAdmin, summary });
      server.onGet('/swaps/mine').reply(200, buildSwapPage([ownOffer]));
      server.onPost('/swaps').reply(...reply);
    },
    ...options,
  });

const findOfferButton = () => screen.findByRole('button', { name: 'Offer to the depot' });

it('uploads a generated shift, offers it and opens the swap', async () => {
  const { server, navigation } = await renderOffer();

  fireEvent.press(await findOfferButton());

  await waitFor(() => expect(navigation.getCurrentRoute().params).toEqual({ swapId: SWAP_ID }));
  const [[, push], offer] = listPosts(server);
  expect(push.mutations.map(({ record_id }) => record_id)).toContain(shiftId);
  expect(offer).toEqual(['/swaps', { shift_id: shiftId }]);
});

it('shows why the server refused the offer', async () => {
  await renderOffer({ reply: [409, { code: 'shift_started', message: 'It’s past sign-on.' }] });

  fireEvent.press(await findOfferButton());

  expect(await screen.findByText('It’s past sign-on.')).toBeOnTheScreen();
});

it('shows the existing offer of a shift that is on offer', async () => {
  await renderOffer({ summary: { given_shift_ids: [shiftId] } });

  expect(await screen.findByText('On offer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Offer to the depot' })).toBeNull();
});

it('cannot offer a shift that has started', async () => {
  await renderOffer({ now: '2027-01-27T09:10:00+11:00' });

  expect(await screen.findByText('This shift can’t be offered')).toBeOnTheScreen();
});

it('disables the offer while offline', async () => {
  await renderOffer({ isOnline: false });

  expect(await findOfferButton()).toBeDisabled();
});

it('disables the offer at a depot without an admin', async () => {
  await renderOffer({ hasAdmin: false });

  await screen.findByText(/Your depot has no admin yet/);
  expect(await findOfferButton()).toBeDisabled();
});
