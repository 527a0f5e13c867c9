// Words a swap's status and history for its viewer, and lists what the viewer can do next.
import { getDatePart } from './calendar';
import { formatDate, formatShiftTimes } from './format';

/** @typedef {import('../api/schema').components['schemas']['SwapResponse']} Swap */

export const SWAP_STATUS_LABELS = {
  open: 'On offer',
  proposed: 'Trade proposed',
  pending: 'Pending approval',
  approved: 'Approved',
  declined: 'Declined',
  cancelled: 'Cancelled',
  withdrawn: 'Withdrawn',
  refused: 'Trade refused',
  expired: 'Expired',
};

/** @param {Swap} swap */
export const isSwapUndecided = (swap) => ['open', 'proposed', 'pending'].includes(swap.status);

/** `Thu 28 Jan · 07:00 – 15:10`, dated by sign-on, which can be the morning after the roster day. */
export const formatSwapShift = (shift) =>
  `${formatDate(getDatePart(shift.sign_on))} · ${formatShiftTimes(shift)}`;

/** Names the driver in `role`, `offerer` or `taker`. Only an admin has their full name. */
export const getDriverName = (swap, role) =>
  swap[`${role}_member`]?.name ?? swap[`${role}_display_name`];

const getSubject = (swap, role) => (swap.viewer_role === role ? 'You' : getDriverName(swap, role));

/** Says who gives the shift to whom. */
export function describeSwapParties(swap) {
  const offerer = getDriverName(swap, 'offerer');
  const taker = getDriverName(swap, 'taker');
  if (!taker) return `Offered by ${swap.viewer_role ? 'you' : offerer}`;
  if (swap.viewer_role === 'offerer') return `From you to ${taker}`;
  return `From ${offerer} to ${swap.viewer_role === 'taker' ? 'you' : taker}`;
}

/** Says what the swap is waiting for, or how it ended. */
export function describeSwapStatus(swap) {
  if (swap.close_cause === 'backup_restored') {
    return `${describeClosure(swap)}. If it had been approved, that still stands. If unsure, ask your depot admin.`;
  }
  const isOfferer = swap.viewer_role === 'offerer';
  const offerer = getDriverName(swap, 'offerer');
  switch (swap.status) {
    case 'open':
      return isOfferer
        ? 'Nobody has taken it yet. It’s still your shift until a swap is approved.'
        : 'Open to anyone at the depot until sign-on.';
    case 'proposed':
      return isOfferer
        ? `${getDriverName(swap, 'taker')} will take your shift if you work theirs.`
        : `Waiting for ${offerer} to agree to the trade.`;
    case 'pending':
      return 'Rosters don’t change until the depot admin approves.';
    case 'approved':
      return 'Both rosters have been updated.';
    case 'declined':
      return `Reason: ${swap.decline_reason}`;
    default:
      return `${describeClosure(swap)}, so no shift changed hands.`;
  }
}

function describeDriverClosure(swap, role, explicitAction) {
  const subject = getSubject(swap, role);
  if (swap.close_cause === 'left_depot') return `${subject} left the depot`;
  if (swap.close_cause !== 'shift_changed') return `${subject} ${explicitAction}`;
  return `${swap.viewer_role === role ? 'Your' : `${subject}’s`} shift changed`;
}

function describeClosure(swap) {
  if (swap.close_cause === 'backup_restored') return 'A server problem closed it';
  switch (swap.status) {
    case 'approved':
      return 'The depot admin approved it';
    case 'declined':
      return 'The depot admin declined it';
    case 'cancelled':
      return describeDriverClosure(swap, 'offerer', 'cancelled the offer');
    case 'withdrawn':
      return describeDriverClosure(swap, 'taker', 'withdrew');
    case 'refused':
      return `${getSubject(swap, 'offerer')} refused the trade`;
    default:
      return 'It expired at sign-on';
  }
}

/** Lists what has happened to `swap` as `{ text, instant }`, oldest first. */
export function listSwapHistory(swap) {
  const offerer = getSubject(swap, 'offerer');
  const taker = getSubject(swap, 'taker');
  const isTrade = Boolean(swap.return_shift);
  const closedAt = swap.status === 'expired' ? swap.expires_at : swap.closed_at;
  return [
    { text: `${offerer} offered the shift`, instant: swap.created_at },
    { text: `${taker} ${isTrade ? 'proposed a trade' : 'accepted it'}`, instant: swap.accepted_at },
    { text: `${offerer} agreed to the trade`, instant: isTrade && swap.submitted_at },
    { text: describeClosure(swap), instant: closedAt },
  ].filter(({ instant }) => instant);
}

/** Lists the requests that the viewer can make about a swap that they are in or administer. */
export function listSwapActions(swap, { isAdmin }) {
  if (!isSwapUndecided(swap)) return [];
  const isOfferer = swap.viewer_role === 'offerer';
  return [
    ...(isAdmin && swap.status === 'pending' ? ['approve', 'decline'] : []),
    ...(isOfferer && swap.status === 'proposed' ? ['agree', 'refuse'] : []),
    ...(isOfferer ? ['cancel'] : []),
    ...(swap.viewer_role === 'taker' ? ['withdraw'] : []),
  ];
}

export const listSwapDates = (swap) =>
  [swap.shift, swap.return_shift].filter(Boolean).map((shift) => shift.date);
