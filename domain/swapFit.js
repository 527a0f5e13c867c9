// Decides whether a shift from a swap fits the viewer's roster.
import { countMinutesBetween, parseDate } from './calendar';
import { formatDuration, formatShiftTimes } from './format';
import { findProposalWarnings } from './restLimits';
import { listWorkedShifts } from './schedule';
import { doShiftsOverlap } from './shift';

/**
 * @typedef {object} SwapFit
 * @property {'leave' | 'overlap' | 'rest' | 'unknown' | 'fits'} kind
 * @property {string} message
 * @property {string[]} overlappingShiftIds
 */

const buildFit = (kind, message, overlappingShiftIds = []) => ({
  kind,
  message,
  overlappingShiftIds,
});

function describeRestWarning(warning, shift, heldShifts) {
  if (warning.kind !== 'minimum_rest') return warning.message;
  const other = heldShifts.find(({ id }) => warning.shiftIds.includes(id));
  const isAfterOther = other.sign_on < shift.sign_on;
  const [first, second] = isAfterOther ? [other, shift] : [shift, other];
  const restMinutes = countMinutesBetween(first.sign_off, second.sign_on);
  const rest = formatDuration(Math.max(0, restMinutes - (first.overtime_minutes ?? 0)));
  const weekday = parseDate(other.date).format('dddd');
  return `Only ${rest} rest ${isAfterOther ? 'after' : 'before'} ${weekday}’s shift`;
}

function describeFreeDay(day, heldShifts) {
  if (heldShifts.some((shift) => shift.date === day.date)) {
    return buildFit('fits', 'Fits around your other shift that day');
  }
  if (day.roster?.status === 'not_entered') {
    return buildFit('unknown', 'Your line for that week isn’t entered');
  }
  return buildFit('fits', day.roster?.status === 'off' ? 'Fits your day off' : 'Fits your roster');
}

/**
 * `days` covers the neighbouring dates of `shift`. `givenShiftId` is the shift that the viewer
 * would give up for it.
 * @returns {SwapFit}
 */
export function assessSwapFit({ shift, days, givenShiftId, ...restSettings }) {
  const day = days.find(({ date }) => date === shift.date);
  if (day.leave) return buildFit('leave', 'You’re on leave that day');

  const heldShifts = listWorkedShifts(days).filter(({ id }) => id !== givenShiftId);
  const overlapping = heldShifts.filter((other) => doShiftsOverlap(other, shift));
  if (overlapping.length > 0) {
    const times = overlapping.map(formatShiftTimes).join(' and ');
    const message = `Overlaps your ${times} ${overlapping.length === 1 ? 'shift' : 'shifts'}`;
    return buildFit(
      'overlap',
      message,
      overlapping.map(({ id }) => id),
    );
  }

  const warnings = findProposalWarnings({
    shifts: heldShifts,
    proposedShifts: [shift],
    ...restSettings,
  });
  const warning = warnings.find(({ kind }) => kind === 'minimum_rest') ?? warnings[0];
  if (warning) return buildFit('rest', describeRestWarning(warning, shift, heldShifts));
  return describeFreeDay(day, heldShifts);
}

/** @param {SwapFit} fit */
export const canTakeShift = (fit) => fit.kind !== 'leave' && fit.kind !== 'overlap';

/** A trade gives up one shift, so it can resolve one overlap. */
export const canTradeShift = (fit) => fit.kind !== 'leave' && fit.overlappingShiftIds.length <= 1;

/** Returns whether the driver works the entry's shift and it starts after the wall-clock `now`. */
export const isEntrySwappable = (entry, now) => Boolean(entry?.pay) && entry.shift.sign_on > now;

export const listUpcomingEntries = (days, now) =>
  days.flatMap((day) => day.entries).filter((entry) => isEntrySwappable(entry, now));
