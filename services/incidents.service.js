import { loadRecentBuses } from './checks.service';
import { useRecordPages } from './pagedQuery';
import { loadSettings } from './profile.service';
import {
  INCIDENT_DRAFT_KEY,
  findReportShift,
  saveReport,
  useReportFormQuery,
} from './reports.service';
import { buildIncidentForm, convertIncidentToForm, parseIncidentForm } from '../domain/incidents';
import { instantToWallClock } from '../domain/timeZone';
import { discardUpload } from '../sync/outboxReview';

/** @typedef {import('../api/schema').components['schemas']['IncidentRecord']} Incident */

const getDraftKey = (refusedIncidentId) =>
  refusedIncidentId ? `${INCIDENT_DRAFT_KEY}/${refusedIncidentId}` : INCIDENT_DRAFT_KEY;

async function loadBlankValues(account, { shiftId, date, refusedIncidentId }) {
  const { store } = account;
  const { timeZone } = await loadSettings(account);
  const refusedIncident = refusedIncidentId && (await store.get('incident', refusedIncidentId));
  if (refusedIncident) {
    const photos = await store.list('photo', { ids: refusedIncident.photo_ids });
    return convertIncidentToForm(refusedIncident, photos, timeZone);
  }
  const shiftKey = shiftId ? { shiftId, date } : null;
  const shiftChecks = shiftId ? await store.list('bus_check', { parentIds: [shiftId] }) : [];
  const lastCheck = shiftId ? shiftChecks.at(-1) : (await loadRecentBuses(account)).preTripCheck;
  return buildIncidentForm({
    now: instantToWallClock(Date.now(), timeZone),
    shift: await findReportShift(account, shiftKey, Date.now()),
    shiftKey,
    busNumber: lastCheck?.bus_no,
  });
}

/** With `params.refusedIncidentId`, the form corrects an incident that the server refused. */
export const useIncidentForm = (params) =>
  useReportFormQuery(['incident', params], async (account) => {
    const draftKey = getDraftKey(params.refusedIncidentId);
    return {
      draftKey,
      blankValues: await loadBlankValues(account, params),
      draft: await account.store.getValue(draftKey),
      recentBusNumbers: (await loadRecentBuses(account)).recentBusNumbers,
    };
  });

export async function submitIncident(account, values, refusedIncidentId) {
  const fields = parseIncidentForm(values, (await loadSettings(account)).timeZone);
  await saveReport(account, {
    recordType: 'incident',
    fields: { ...fields, created_at: new Date().toISOString() },
    photos: values.photos,
    shift: await findReportShift(account, values.shiftKey, fields.occurred_at),
    draftKey: getDraftKey(refusedIncidentId),
  });
  if (refusedIncidentId) {
    await discardUpload(account.store, { record_type: 'incident', record_id: refusedIncidentId });
  }
}

/** `data` is a list of {@link Incident}, newest first. */
export const useIncidentPages = () => useRecordPages('incident');
