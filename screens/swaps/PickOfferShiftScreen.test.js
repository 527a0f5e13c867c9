import { fireEvent, screen } from '@testing-library/react-native';

import { PickOfferShiftScreen } from './PickOfferShiftScreen';
import { buildManualShift } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { NOW, mockSwapServer } from '../../test/swaps';

const shift = buildManualShift('2027-01-28', '07:00-15:00');

const renderPicker = ({ shifts = [shift], summary } = {}) =>
  renderScreen(PickOfferShiftScreen, {
    now: NOW,
    records: { shift: shifts },
    routes: { OfferSwap: null },
    mockServer: (server) => mockSwapServer(server, { summary }),
  });

it('opens the offer screen for the chosen shift', async () => {
  const { navigation } = await renderPicker();

  fireEvent.press(await screen.findByText('Thu 28 Jan · 07:00 – 15:00'));

  expect(navigation.getCurrentRoute().params).toEqual({ shiftId: shift.id, date: '2027-01-28' });
});

it('omits a shift that has started', async () => {
  await renderPicker({ shifts: [buildManualShift('2027-01-25', '04:00-12:00')] });

  expect(await screen.findByText('No shifts to swap')).toBeOnTheScreen();
});

it('disables a shift that is already in a swap', async () => {
  await renderPicker({ summary: { given_shift_ids: [shift.id] } });

  expect(await screen.findByRole('button', { name: /Already in a swap/ })).toBeDisabled();
});
