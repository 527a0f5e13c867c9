import { useLocalMutation, useLocalQuery } from './localQuery';
import { SCHEDULE_TOPICS, loadSchedule } from './schedule.service';
import { useScheduleMutation } from './shifts.service';
import { UserError } from '../api/errors';
import { buildLeaveEntries, findLeaveRange, listReplacedShifts } from '../domain/leave';
import { deriveRecordId } from '../domain/recordIds';
import { getNeighbourRange } from '../domain/restLimits';
import { filterDaysInRange } from '../domain/schedule';
import { findShiftOverlap } from '../domain/shiftChanges';

/** Resolves with the `day` of `date`, and the `leaveRange` that its leave is part of, or null. */
async function loadLeaveDay(account, date) {
  const [day] = await loadSchedule(account, { from: date, to: date });
  const leaveRange = day.leave && findLeaveRange(await account.store.list('leave_entry'), date);
  return { day, leaveRange };
}

export const useLeaveDay = (date) =>
  useLocalQuery({
    key: ['leaveDay', date],
    topics: SCHEDULE_TOPICS,
    load: (account) => loadLeaveDay(account, date),
  });

/**
 * Makes `entries` the only leave in `range`. Resolves with the argument that undoes the change.
 */
export async function replaceLeave(writer, { range, entries }, { userId }) {
  const previousEntries = await writer.list('leave_entry', range);
  const dates = new Set(entries.map((entry) => entry.date));
  for (const { id, date } of previousEntries) {
    if (!dates.has(date)) await writer.remove('leave_entry', id);
  }
  for (const entry of entries) {
    await writer.upsert('leave_entry', {
      ...entry,
      id: deriveRecordId(userId, 'leave', entry.date),
    });
  }
  return { range, entries: previousEntries };
}

/** Saves the leave form's `values`. Resolves with the argument of `replaceLeave` that undoes it. */
export async function markLeave(account, { from, to, ...values }) {
  const range = { from, to };
  const entries = buildLeaveEntries(await loadSchedule(account, range), values);
  return account.store.write((writer) => replaceLeave(writer, { range, entries }, account));
}

/** Removes the leave in `range`, unless a shift that it replaced would then overlap another. */
export async function removeLeave(account, range) {
  const days = await loadSchedule(account, getNeighbourRange(range));
  const conflict = filterDaysInRange(days, range)
    .flatMap(listReplacedShifts)
    .map((shift) => findShiftOverlap(shift, days))
    .find(Boolean);
  if (conflict) throw new UserError(conflict);
  return account.store.write((writer) => replaceLeave(writer, { range, entries: [] }, account));
}

export const useRemoveLeave = () => useScheduleMutation(removeLeave);
export const useMarkLeave = () => useScheduleMutation(markLeave);
export const useReplaceLeave = () => useLocalMutation(replaceLeave);
