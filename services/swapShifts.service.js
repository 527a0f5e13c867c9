// The local side of swaps: pricing an offer, and uploading the shifts that the server compares.
import uniq from 'lodash/uniq';

import { loadHolidayLookup } from './holidays.service';
import { useLocalQuery } from './localQuery';
import { SETTINGS_TOPICS, loadSettings } from './profile.service';
import { SCHEDULE_TOPICS, loadSchedule } from './schedule.service';
import { storeShift } from './shifts.service';
import { UserError } from '../api/errors';
import { addDays } from '../domain/calendar';
import { getNeighbourRange } from '../domain/restLimits';
import { priceShift } from '../domain/schedule';
import { assessSwapFit } from '../domain/swapFit';

const getUploadRange = (date) => ({ from: addDays(date, -1), to: addDays(date, 1) });

/** Stores the generated shifts on `dates` and their neighbours, which queues their upload. */
export async function storeShiftsAround(account, dates) {
  for (const date of uniq(dates)) {
    const days = await loadSchedule(account, getUploadRange(date));
    await account.store.write(async (writer) => {
      for (const { shift } of days.flatMap((day) => day.entries)) await storeShift(writer, shift);
    });
  }
}

/** Resolves once the server has the shifts and leave on `dates` and their neighbours. */
export async function uploadShiftsAround(account, dates) {
  await storeShiftsAround(account, dates);
  const syncError = await account.sync.synchronize();
  const recordLists = await Promise.all(
    dates.flatMap((date) =>
      ['shift', 'leave_entry'].map((type) => account.store.list(type, getUploadRange(date))),
    ),
  );
  const queuedRecords = recordLists.flat().filter((record) => record.sync !== 'uploaded');
  if (queuedRecords.length === 0) return;
  const isRefused = queuedRecords.some((record) => record.sync === 'needs_attention');
  if (syncError && !isRefused) throw syncError;
  throw new UserError('A shift near this one hasn’t uploaded. Check Uploads first.');
}

async function loadSwapAssessment(account, shift, givenShiftId) {
  const { rateTables, preferences, timeZone } = await loadSettings(account);
  if (rateTables.length === 0) return null;
  const getHolidays = await loadHolidayLookup(account);
  return {
    pay: priceShift({ shift, rateTables, getHolidays, overtimeEntries: [], allowances: [] }),
    fit: assessSwapFit({
      shift,
      givenShiftId,
      days: await loadSchedule(account, getNeighbourRange({ from: shift.date, to: shift.date })),
      minimumRestMinutes: preferences.minimum_rest_minutes,
      timeZone,
    }),
  };
}

/** A swap's shift has no id, and the rest rules identify shifts by one. */
export const toProposedShift = (swapShift) => ({ ...swapShift, id: 'proposed' });

/**
 * Returns `{ pay, fit }` for `swapShift` at the viewer's rates and on their roster, once they give
 * up `givenShiftId`. It is undefined while loading, and null for a viewer who has no rates.
 */
export const useSwapAssessment = (swapShift, givenShiftId) =>
  useLocalQuery({
    key: ['swapAssessment', swapShift, givenShiftId],
    topics: [...SCHEDULE_TOPICS, ...SETTINGS_TOPICS],
    load: (account) => loadSwapAssessment(account, toProposedShift(swapShift), givenShiftId),
  }).data;
