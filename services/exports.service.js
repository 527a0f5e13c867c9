import { useMutation } from '@tanstack/react-query';
import unionBy from 'lodash/unionBy';

import { loadPhotoDataUri } from './photos.service';
import { loadSettings } from './profile.service';
import { loadSchedule } from './schedule.service';
import { UserError, isUnreachable } from '../api/errors';
import { useAccount } from '../context/AccountContext';
import { getDatePart } from '../domain/calendar';
import { buildIncidentReport } from '../domain/exports/incidentReport';
import { buildPayCsv } from '../domain/exports/payCsv';
import { buildPayStatement } from '../domain/exports/payStatement';
import { buildRosterCalendar } from '../domain/exports/rosterCalendar';
import { instantToWallClock } from '../domain/timeZone';
import { RECORD_TYPES } from '../sync/recordTypes';

const formatFileName = (subject, { from, to }, extension) =>
  `dutyline-${subject}-${from}-to-${to}.${extension}`;

export async function exportRosterCalendar(account, range) {
  const { timeZone } = await loadSettings(account);
  const days = await loadSchedule(account, range);
  await account.device.sharing.shareText({
    fileName: formatFileName('roster', range, 'ics'),
    text: buildRosterCalendar({ days, timeZone, now: new Date() }),
  });
}

export async function exportPayStatement(account, range) {
  const { profile } = await loadSettings(account);
  await account.device.sharing.sharePdf({
    fileName: formatFileName('pay', range, 'pdf'),
    html: buildPayStatement({ days: await loadSchedule(account, range), profile }),
  });
}

export async function exportPayCsv(account, range) {
  await account.device.sharing.shareText({
    fileName: formatFileName('pay', range, 'csv'),
    text: buildPayCsv(await loadSchedule(account, range)),
  });
}

export async function exportIncident(account, incident) {
  const { profile, timeZone } = await loadSettings(account);
  const photoDataUris = await Promise.all(
    incident.photo_ids.map((photoId) => loadPhotoDataUri(account, photoId)),
  ).catch((error) => {
    if (!isUnreachable(error)) throw error;
    throw new UserError('Its photos aren’t on this phone yet. Connect and try again.');
  });
  const date = getDatePart(instantToWallClock(incident.occurred_at, timeZone));
  await account.device.sharing.sharePdf({
    fileName: `dutyline-incident-${date}.pdf`,
    html: buildIncidentReport({ incident, photoDataUris, profile, timeZone }),
  });
}

async function fetchAllPages({ api }, path) {
  const items = [];
  let cursor = null;
  do {
    const { data: page } = await api.get(path, { params: { cursor } });
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}

/** Resolves with the user's swaps and whole chat, which only the server holds, or null if offline. */
async function fetchServerRecords(account, profile) {
  const hasThread = profile.is_driver && profile.depot_id;
  try {
    return {
      swap: await fetchAllPages(account, '/swaps/mine'),
      message: hasThread
        ? await fetchAllPages(account, `/chat/threads/${account.userId}/messages`)
        : [],
    };
  } catch (error) {
    if (isUnreachable(error)) return null;
    throw error;
  }
}

/** Resolves with whether the file is complete, which it is not without a connection. */
export async function exportAllData(account) {
  const records = {};
  for (const recordType of Object.keys(RECORD_TYPES)) {
    records[recordType] = await account.store.list(recordType);
  }
  const serverRecords = await fetchServerRecords(account, records.profile[0]);
  // An admin's phone also caches the threads of other drivers.
  const ownMessages = records.message.filter((item) => item.thread_driver_id === account.userId);
  const data = {
    format_version: 1,
    exported_at: new Date().toISOString(),
    includes_server_records: serverRecords !== null,
    records: {
      ...records,
      ...serverRecords,
      message: unionBy(serverRecords?.message, ownMessages, 'id'),
    },
  };
  await account.device.sharing.shareText({
    fileName: 'dutyline-my-data.json',
    text: JSON.stringify(data, null, 2),
  });
  return serverRecords !== null;
}

/** `exportFile` is one of the functions above. */
export function useExport(exportFile) {
  const account = useAccount();
  return useMutation({ mutationFn: (subject) => exportFile(account, subject) });
}
