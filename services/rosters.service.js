import { useLocalMutation, useLocalQuery } from './localQuery';
import { loadPatterns } from './schedule.service';
import { addDays } from '../domain/calendar';
import { MAX_MOVE_DAY_COUNT, listShiftWrites, planPatternChange } from '../domain/rosterImportPlan';
import { buildEndedVersion } from '../domain/rosterVersions';

/** `data` is every version of every roster. */
export const usePatterns = () =>
  useLocalQuery({
    key: ['patterns'],
    topics: ['roster_pattern'],
    load: ({ store }) => loadPatterns(store),
    structuralSharing: false,
    // A cached list may predate a save, and the editor reads it only once.
    gcTime: 0,
  });

/** Lists the stored shifts that a change from `date` can affect. `reader` is a store or writer. */
export const listAffectedShifts = (reader, date) =>
  reader.list('shift', { from: addDays(date, -MAX_MOVE_DAY_COUNT) });

export async function writeShifts(writer, shifts) {
  for (const shift of shifts) {
    // `create` ignores a stored shift, and `update` queues nothing for one that was just created.
    await writer.create('shift', shift);
    await writer.update('shift', shift.id, shift);
  }
}

/** Makes the coming stored shifts that only copy the old roster follow the new one. */
async function updateCopiedShifts(writer, { today, ...change }) {
  const storedShifts = await listAffectedShifts(writer, today);
  const plan = planPatternChange({ ...change, storedShifts, from: today, isCorrection: true });
  await writeShifts(writer, listShiftWrites(plan));
}

export async function endRoster(writer, { rosterId, lastDate, today }, { userId, device }) {
  const patterns = await writer.list('roster_pattern');
  const version = {
    ...buildEndedVersion(patterns, { rosterId, lastDate, now: Date.now() }),
    id: device.crypto.createId(),
  };
  await writer.create('roster_pattern', version);
  const newPatterns = [...patterns, version];
  await updateCopiedShifts(writer, { userId, patterns, newPatterns, today });
}

export async function deleteRoster(writer, { rosterId, today }, { userId }) {
  const patterns = await writer.list('roster_pattern');
  const isDeleted = (pattern) => pattern.roster_id === rosterId;
  for (const { id } of patterns.filter(isDeleted)) await writer.remove('roster_pattern', id);
  const newPatterns = patterns.filter((pattern) => !isDeleted(pattern));
  await updateCopiedShifts(writer, { userId, patterns, newPatterns, today });
}

export const useEndRoster = () => useLocalMutation(endRoster);

export const useDeleteRoster = () => useLocalMutation(deleteRoster);
