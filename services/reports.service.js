// What bus checks and incidents share: drafts, the link to a shift, and saving with photos.
import { useLocalQuery } from './localQuery';
import { deletePhotoFiles, queuePhotos } from './photos.service';
import { loadSettings } from './profile.service';
import { loadSchedule } from './schedule.service';
import { loadShiftEntry, storeShift } from './shifts.service';
import { addDays, getDatePart } from '../domain/calendar';
import { findNearestShift } from '../domain/reports';
import { listWorkedShifts } from '../domain/schedule';
import { instantToWallClock } from '../domain/timeZone';

/** A draft is `{ values, saved_at }`. Its key is also its form's photo picker target. */
export const CHECK_DRAFT_KEY = 'check_draft';
export const INCIDENT_DRAFT_KEY = 'incident_draft';

export const saveDraft = ({ store }, draftKey, values) =>
  store.setValue(draftKey, values && { values, saved_at: new Date().toISOString() });

export async function discardDraft(account, draftKey, photos) {
  await saveDraft(account, draftKey, null);
  await deletePhotoFiles(account, photos);
}

/** Loads a form's starting state once, so that later changes to the store cannot reset the form. */
export const useReportFormQuery = (key, load) =>
  useLocalQuery({ key: ['reportForm', ...key], topics: [], load, gcTime: 0 });

/** Resolves with the shift of `shiftKey`, `{ shiftId, date }`, or else the one at `instant`. */
export async function findReportShift(account, shiftKey, instant) {
  if (shiftKey) return (await loadShiftEntry(account, shiftKey))?.shift ?? null;
  const wallClock = instantToWallClock(instant, (await loadSettings(account)).timeZone);
  const date = getDatePart(wallClock);
  const days = await loadSchedule(account, { from: addDays(date, -1), to: addDays(date, 1) });
  return findNearestShift(listWorkedShifts(days), wallClock);
}

/** Queues the photos and the report and deletes the draft, atomically. Resolves with the id. */
export const saveReport = ({ store, userId }, { recordType, fields, photos, shift, draftKey }) =>
  store.write(async (writer) => {
    if (shift) await storeShift(writer, shift);
    await queuePhotos(writer, photos);
    await writer.setValue(draftKey, null);
    return writer.create(recordType, {
      ...fields,
      depot_id: (await writer.get('profile', userId)).depot_id,
      shift_id: shift?.id ?? null,
      photo_ids: photos.map(({ id }) => id),
    });
  });

/** `data` is the check or incident, or null. */
export const useReport = (recordType, id) =>
  useLocalQuery({
    key: ['report', recordType, id],
    topics: [recordType],
    load: ({ store }) => store.get(recordType, id),
  });

/** `data` is `{ checks, incidents }`, each oldest first. */
export const useShiftReports = (shiftId) =>
  useLocalQuery({
    key: ['shiftReports', shiftId],
    topics: ['bus_check', 'incident'],
    load: async ({ store }) => ({
      checks: await store.list('bus_check', { parentIds: [shiftId] }),
      incidents: await store.list('incident', { parentIds: [shiftId] }),
    }),
  });
