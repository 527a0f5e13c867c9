import { CHECK_ITEM_LABELS, CHECK_KIND_LABELS } from '../../domain/checks';
import { getIncidentTitle } from '../../domain/incidents';
import { uploadPhoto } from '../photoUpload';

// The server and the phone write an instant differently, and only one format sorts as text.
const toSortKey = (instant) => new Date(instant).toISOString();

const REPORT = {
  getParentId: (report) => report.shift_id,
  getDependencyIds: (report) => report.photo_ids,
  isImmutable: true,
};

export const LOG_RECORD_TYPES = {
  photo: {
    describe: () => 'Photo',
    upload: (mutation, account) => uploadPhoto(account, mutation.record_id),
  },
  bus_check: {
    ...REPORT,
    describe: (check) => `${CHECK_KIND_LABELS[check.kind]} check, bus ${check.bus_no}`,
    getSortKey: (check) => toSortKey(check.created_at),
  },
  fault: {
    describe: (fault) => `${CHECK_ITEM_LABELS[fault.item]} fault, bus ${fault.bus_no}`,
    getParentId: (fault) => fault.check_id,
    isServerOwned: true,
  },
  incident: {
    ...REPORT,
    describe: getIncidentTitle,
    getRoute: (incident) => ['IncidentForm', { refusedIncidentId: incident.id }],
    getSortKey: (incident) => toSortKey(incident.occurred_at),
  },
};
