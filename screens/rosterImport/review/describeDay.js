import { formatInterval, formatRoutes, formatShiftTimes } from '../../../domain/format';
import { DAY_CODE_LABELS } from '../../../domain/roster';

/** `05:12 – 13:40`, with a note if the sign-on is after the midnight that ends its roster day. */
export const describeShiftTimes = (shift) =>
  `${formatShiftTimes(shift)}${shift.sign_on.startsWith(shift.date) ? '' : ' next morning'}`;

/** `Duty 1204 · Break 09:20–10:00 · Route 370` */
export const describeShiftDetails = ({ duty_number, breaks, routes }) =>
  [
    duty_number && `Duty ${duty_number}`,
    breaks.length > 0 && `Break ${breaks.map(formatInterval).join(', ')}`,
    routes.length > 0 && formatRoutes(routes),
  ]
    .filter(Boolean)
    .join(' · ');

/** Describes a day of `previewProposal`. */
export function describeDay({ shifts, roster, isSwappedOut }) {
  if (shifts.length > 0) return shifts.map(describeShiftTimes).join(', ');
  if (isSwappedOut) return 'Swapped out';
  if (roster?.status === 'not_entered') return 'Not entered';
  return roster?.status === 'off' ? DAY_CODE_LABELS[roster.day_code ?? 'OFF'] : 'No shift';
}
