import uniq from 'lodash/uniq';

import { captureLocation } from './checkLocation';
import { useLocalQuery } from './localQuery';
import { useRecordPages } from './pagedQuery';
import {
  CHECK_DRAFT_KEY,
  findReportShift,
  saveReport,
  useReportFormQuery,
} from './reports.service';
import {
  buildCheckForm,
  findOpenPreTripCheck,
  parseCheckForm,
  restoreCheckDraft,
} from '../domain/checks';

/** @typedef {import('../api/schema').components['schemas']['BusCheckRecord']} BusCheck */

const RECENT_CHECK_COUNT = 40;
const RECENT_BUS_COUNT = 4;

/** Resolves with the driver's latest fleet numbers, and the check of the bus that they are on. */
export async function loadRecentBuses({ store }) {
  const checks = await store.list('bus_check', { isDescending: true, limit: RECENT_CHECK_COUNT });
  return {
    recentBusNumbers: uniq(checks.map((check) => check.bus_no)).slice(0, RECENT_BUS_COUNT),
    preTripCheck: findOpenPreTripCheck(checks[0], Date.now()),
  };
}

async function loadCheckForm(account, { shiftId, date, kind }) {
  const { recentBusNumbers, preTripCheck } = await loadRecentBuses(account);
  const shiftKey = shiftId ? { shiftId, date } : null;
  const blankValues = buildCheckForm({ kind, preTripCheck, shiftKey });
  const draft = await account.store.getValue(CHECK_DRAFT_KEY);
  return {
    draftKey: CHECK_DRAFT_KEY,
    blankValues,
    draft: draft && { ...draft, values: restoreCheckDraft(draft, blankValues, Date.now()) },
    recentBusNumbers,
    preTripCheck,
  };
}

export const useCheckForm = (params) =>
  useReportFormQuery(['check', params], (account) => loadCheckForm(account, params));

/** Captures the location and saves the check. Resolves with its fields. */
export async function submitCheck(account, values) {
  const createdAt = new Date().toISOString();
  const location = await captureLocation(account.device.location);
  const fields = { ...parseCheckForm(values), ...location, created_at: createdAt };
  await saveReport(account, {
    recordType: 'bus_check',
    fields,
    photos: values.photos,
    shift: await findReportShift(account, values.shiftKey, createdAt),
    draftKey: CHECK_DRAFT_KEY,
  });
  return fields;
}

/** `data` is a list of {@link BusCheck}, newest first. */
export const useCheckPages = () => useRecordPages('bus_check');

/** The server creates a check's faults, so a check that is not uploaded has none. */
export const useCheckFaults = (checkId) =>
  useLocalQuery({
    key: ['faults', checkId],
    topics: ['fault'],
    load: ({ store }) => store.list('fault', { parentIds: [checkId] }),
  });
