import { fireEvent, screen } from '@testing-library/react-native';

import { ApprovalsScreen } from './ApprovalsScreen';
import { renderScreen } from '../../test/renderScreen';
import { NOW, SWAP_ID, buildPendingSwap, buildSwapPage, listPosts } from '../../test/swaps';

const pendingSwap = buildPendingSwap({
  offerer_member: { name: 'Test Offerer', employee_id: 'D1042' },
  taker_member: { name: 'Sample Taker', employee_id: 'D2077' },
});

/** `refusal` is the body of a 409 for any decision. Without it, a decision empties the list. */
function renderApprovals({ refusal, ...options } = {}) {
  let pendingSwaps = [pendingSwap];
  return renderScreen(ApprovalsScreen, {
    now: NOW,
    profile: { role: 'admin', is_driver: false },
    records: { rate_table: [] },
    mockServer(server) {
      server.onGet('/swaps/pending').reply(() => [200, buildSwapPage(pendingSwaps)]);
      server
        .onGet('/swaps/history')
        .reply(200, buildSwapPage([{ ...pendingSwap, status: 'declined' }]));
      server.onPost(/^\/swaps\//).reply(() => {
        if (refusal) return [409, refusal];
        pendingSwaps = [];
        return [200, pendingSwap];
      });
    },
    ...options,
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('names both drivers in full', async () => {
  await renderApprovals();

  expect(await screen.findByText(/^From Test Offerer to Sample Taker/)).toBeOnTheScreen();
});

it('removes a swap from the list once it is approved', async () => {
  const { server } = await renderApprovals();

  await pressButton('Approve');
  await pressButton('Approve swap');

  await screen.findByText('No swaps to approve');
  expect(listPosts(server)).toEqual([[`/swaps/${SWAP_ID}/approve`, undefined]]);
});

it('says why an approval is blocked', async () => {
  const message = 'Sample T. has another shift that overlaps this one.';
  await renderApprovals({ refusal: { code: 'shift_overlap', message } });

  await pressButton('Approve');
  await pressButton('Approve swap');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('requires a reason to decline', async () => {
  await renderApprovals();

  await pressButton('Decline');
  await pressButton('Decline swap');

  expect(await screen.findByText('Tell the drivers why.')).toBeOnTheScreen();
});

it('sends the reason for declining', async () => {
  const { server } = await renderApprovals();

  await pressButton('Decline');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Not route trained');
  await pressButton('Decline swap');

  await screen.findByText('No swaps to approve');
  expect(listPosts(server)).toEqual([
    [`/swaps/${SWAP_ID}/decline`, { reason: 'Not route trained' }],
  ]);
});

it('asks before discarding a typed reason', async () => {
  await renderApprovals();
  await pressButton('Decline');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Not route trained');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('lists past swaps under History', async () => {
  await renderApprovals();

  fireEvent.press(await screen.findByRole('tab', { name: 'History' }));

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

it('disables decisions while offline', async () => {
  await renderApprovals({ isOnline: false });

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});
