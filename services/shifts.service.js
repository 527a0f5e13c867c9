import { useMutation } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy';

import { useLocalMutation, useLocalQuery } from './localQuery';
import { SCHEDULE_TOPICS, loadSchedule } from './schedule.service';
import { UserError } from '../api/errors';
import { useAccount } from '../context/AccountContext';
import { pickChangedFields } from '../domain/formChanges';
import { getNeighbourRange } from '../domain/restLimits';
import { buildShift } from '../domain/shift';
import { findShiftConflict, reduceOvertime, reviseShift } from '../domain/shiftChanges';
import { listShiftPresets } from '../domain/shiftForm';

const RECENT_SHIFT_COUNT = 60;

/** Stores a generated shift unless it is stored already. Call it before attaching anything. */
export const storeShift = (writer, shift) => writer.create('shift', shift);

async function updateShift(writer, shift, changes) {
  await storeShift(writer, shift);
  await writer.update('shift', shift.id, changes);
}

/**
 * Resolves with the shift's `ScheduleEntry`, its `day`, and `rosteredShift` (what the roster has
 * for it on that day, if anything), or with null if there is no such shift. `date` locates a shift
 * that is not stored. `pay` is null for a shift that is cancelled, swapped out or under leave.
 */
export async function loadShiftEntry(account, { shiftId, date }) {
  const { store } = account;
  const shiftDate = (await store.get('shift', shiftId))?.date ?? date;
  if (!shiftDate) return null;

  const [day] = await loadSchedule(account, { from: shiftDate, to: shiftDate });
  const rosteredShift = day.roster?.shifts.find(({ id }) => id === shiftId) ?? null;
  const entry = day.entries.find(({ shift }) => shift.id === shiftId);
  if (entry) return { ...entry, day, rosteredShift };

  const shift = day.inactiveShifts.find(({ id }) => id === shiftId);
  if (!shift) return null;
  const overtimeEntries = await store.list('overtime_entry', { parentIds: [shiftId] });
  const allowances = await store.list('allowance', { parentIds: [shiftId] });
  return { shift, overtimeEntries, allowances, pay: null, day, rosteredShift };
}

/** The query of `loadShiftEntry`. Its data is null without a `shiftId`. */
export const useShiftEntry = ({ shiftId, date }) =>
  useLocalQuery({
    key: ['shiftEntry', shiftId, date],
    topics: SCHEDULE_TOPICS,
    load: (account) => (shiftId ? loadShiftEntry(account, { shiftId, date }) : null),
  });

export const useShiftPresets = () =>
  useLocalQuery({
    key: ['shiftPresets'],
    topics: ['shift'],
    load: async ({ store }) =>
      listShiftPresets(
        await store.list('shift', { isDescending: true, limit: RECENT_SHIFT_COUNT }),
      ),
  });

/** Throws a `UserError` if `shift` overlaps another or falls on leave. */
async function rejectConflict(account, shift, overtimeEntries = []) {
  const days = await loadSchedule(account, getNeighbourRange({ from: shift.date, to: shift.date }));
  const overtimeMinutes = sumBy(overtimeEntries, 'minutes');
  const conflict = findShiftConflict({ ...shift, overtime_minutes: overtimeMinutes }, days);
  if (conflict) throw new UserError(conflict);
}

/** Adds `duty` on each of `dates`, or on none if one of them has a conflict. */
export async function addShifts(account, { duty, dates }) {
  const { createId } = account.device.crypto;
  const shifts = dates.map((date) => buildShift({ id: createId(), duty, date, source: 'manual' }));
  for (const shift of shifts) await rejectConflict(account, shift);
  await account.store.write(async (writer) => {
    for (const shift of shifts) await storeShift(writer, shift);
  });
}

/** Changes a shift's duty or date, and takes `coveredOvertimeMinutes` off its overtime. */
export async function editShift(account, { entry, duty, date, coveredOvertimeMinutes = 0 }) {
  const revisedShift = reviseShift(entry.shift, { duty, date });
  const overtimeEntries = reduceOvertime(entry.overtimeEntries, coveredOvertimeMinutes);
  await rejectConflict(account, revisedShift, overtimeEntries);
  await account.store.write(async (writer) => {
    await updateShift(writer, entry.shift, revisedShift);
    for (const { id, minutes } of overtimeEntries) {
      if (minutes === 0) await writer.remove('overtime_entry', id);
      else await writer.update('overtime_entry', id, { minutes });
    }
  });
}

export const cancelShift = (writer, shift) =>
  updateShift(writer, shift, { status: 'cancelled', edited: true });

export async function restoreShift(account, { shift, overtimeEntries }) {
  await rejectConflict(account, shift, overtimeEntries);
  await account.store.write((writer) =>
    updateShift(writer, shift, { status: 'planned', edited: shift.edited }),
  );
}

/** Adds `record` to `shift`, or saves the fields in which it differs from `initialRecord`. */
async function saveAttachment(writer, { recordType, shift, record, initialRecord }) {
  await storeShift(writer, shift);
  if (initialRecord && (await writer.get(recordType, record.id))) {
    await writer.update(recordType, record.id, pickChangedFields(initialRecord, record));
    return;
  }
  const save = record.id ? writer.upsert : writer.create;
  await save(recordType, { ...record, shift_id: shift.id });
}

export async function saveOvertimeEntry(account, { entry, record, initialRecord }) {
  const { shift, overtimeEntries } = entry;
  const otherEntries = overtimeEntries.filter(({ id }) => id !== record.id);
  await rejectConflict(account, shift, [...otherEntries, record]);
  await account.store.write((writer) =>
    saveAttachment(writer, { recordType: 'overtime_entry', shift, record, initialRecord }),
  );
}

/** Runs `change(account, variables)`, which reads the schedule before it opens a transaction. */
export function useScheduleMutation(change) {
  const account = useAccount();
  return useMutation({ mutationFn: (variables) => change(account, variables) });
}

export const useAddShifts = () => useScheduleMutation(addShifts);
export const useEditShift = () => useScheduleMutation(editShift);
export const useRestoreShift = () => useScheduleMutation(restoreShift);
export const useSaveOvertimeEntry = () => useScheduleMutation(saveOvertimeEntry);
export const useCancelShift = () => useLocalMutation(cancelShift);
export const useSaveAttachment = () => useLocalMutation(saveAttachment);

export const useRemoveAttachment = () =>
  useLocalMutation((writer, { recordType, id }) => writer.remove(recordType, id));

/** Changes fields that cannot cause a conflict, such as `holiday_confirmed`. */
export const useUpdateShift = () =>
  useLocalMutation((writer, { shift, changes }) => updateShift(writer, shift, changes));
