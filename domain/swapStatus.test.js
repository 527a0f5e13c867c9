import {
  describeSwapParties,
  describeSwapStatus,
  formatSwapShift,
  listSwapActions,
  listSwapHistory,
} from './swapStatus';
import { buildOffer, buildPendingSwap, buildProposedTrade } from '../test/swaps';

const CLOSED_AT = '2027-01-24T05:00:00Z';

it('dates a shift that signs on after midnight by its sign-on', () => {
  const shift = { date: '2027-01-29', sign_on: '2027-01-30T00:20', sign_off: '2027-01-30T06:00' };

  expect(formatSwapShift(shift)).toBe('Sat 30 Jan · 00:20 – 06:00');
});

it.each([
  [buildOffer(), 'Offered by Test O.'],
  [buildOffer({ viewer_role: 'offerer' }), 'Offered by you'],
  [buildPendingSwap({ viewer_role: 'offerer' }), 'From you to Sample T.'],
  [buildPendingSwap({ viewer_role: 'taker' }), 'From Test O. to you'],
  [buildPendingSwap({ taker_member: { name: 'Sample Taker' } }), 'From Test O. to Sample Taker'],
])('describes the parties of swap %#', (swap, expectedText) => {
  expect(describeSwapParties(swap)).toBe(expectedText);
});

it.each([
  ['cancelled', null, 'Test O. cancelled the offer'],
  ['cancelled', 'shift_changed', 'Test O.’s shift changed'],
  ['cancelled', 'left_depot', 'Test O. left the depot'],
  ['withdrawn', null, 'You withdrew'],
  ['withdrawn', 'shift_changed', 'Your shift changed'],
  ['refused', null, 'Test O. refused the trade'],
  ['expired', null, 'It expired at sign-on'],
])('tells the taker why a swap is %s with cause %s', (status, close_cause, expectedReason) => {
  const swap = buildPendingSwap({ viewer_role: 'taker', status, close_cause });

  expect(describeSwapStatus(swap)).toBe(`${expectedReason}, so no shift changed hands.`);
});

it('lists each step of an approved trade', () => {
  const swap = buildProposedTrade({
    viewer_role: 'offerer',
    status: 'approved',
    submitted_at: '2027-01-24T03:00:00Z',
    closed_at: CLOSED_AT,
  });

  expect(listSwapHistory(swap).map(({ text }) => text)).toEqual([
    'You offered the shift',
    'Sample T. proposed a trade',
    'You agreed to the trade',
    'The depot admin approved it',
  ]);
});

it('dates an expiry at sign-on', () => {
  const history = listSwapHistory(buildOffer({ status: 'expired' }));

  expect(history.at(-1).instant).toBe('2027-01-27T20:00:00Z');
});

it.each([
  ['offerer', 'open', false, ['cancel']],
  ['offerer', 'proposed', false, ['agree', 'refuse', 'cancel']],
  ['taker', 'pending', false, ['withdraw']],
  [null, 'proposed', true, []],
  [null, 'pending', true, ['approve', 'decline']],
  ['offerer', 'approved', true, []],
])('lists the actions of role %s on a swap that is %s', (role, status, isAdmin, expected) => {
  const swap = buildPendingSwap({ viewer_role: role, status });

  expect(listSwapActions(swap, { isAdmin })).toEqual(expected);
});

it('does not say that no shift changed hands when a restored backup closed the swap', () => {
  const swap = buildPendingSwap({ status: 'cancelled', close_cause: 'backup_restored' });

  expect(describeSwapStatus(swap)).toBe(
    'A server problem closed it. If it had been approved, that still stands. If unsure, ask your depot admin.',
  );
});
