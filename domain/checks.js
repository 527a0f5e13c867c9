import * as yup from 'yup';

import { formatCount } from './format';

export const CHECK_KIND_LABELS = { pre: 'Pre-trip', post: 'Post-trip' };

export const CHECK_ITEM_LABELS = {
  tyres: 'Tyres',
  lights: 'Lights',
  mirrors: 'Mirrors',
  doors: 'Doors',
  wheelchair_ramp: 'Wheelchair ramp',
  fluids: 'Fluids',
  interior: 'Interior',
};
export const CHECK_ITEMS = Object.keys(CHECK_ITEM_LABELS);

export const FAULT_STATUS_LABELS = {
  open: 'Open',
  in_progress: 'In progress',
  resolved: 'Resolved',
};

export const LOCATION_FAILURE_LABELS = {
  denied: 'Location wasn’t allowed',
  disabled: 'Location was switched off',
  timeout: 'The phone couldn’t find its location in time',
  unavailable: 'The phone couldn’t find its location',
};

export const MAX_BUS_NUMBER_LENGTH = 12;
export const MAX_NOTE_LENGTH = 1000;

export const normalizeBusNumber = (text) => text.replace(/\s/g, '').toUpperCase();

export const listFailedItems = (items) => CHECK_ITEMS.filter((item) => items[item] === 'fail');

/** `All 7 passed`, `Mirrors failed`, `Tyres and lights failed` or `3 items failed` */
export function describeCheckResult(items) {
  const labels = listFailedItems(items).map((item) => CHECK_ITEM_LABELS[item]);
  if (labels.length === 0) return `All ${CHECK_ITEMS.length} passed`;
  if (labels.length === 1) return `${labels[0]} failed`;
  if (labels.length === 2) return `${labels[0]} and ${labels[1].toLowerCase()} failed`;
  return `${labels.length} items failed`;
}

/** `40 m`, `1.0 km` or `25 km` */
export function formatDistance(metres) {
  const roundedMetres = Math.round(metres / 10) * 10;
  if (roundedMetres < 1000) return `${roundedMetres} m`;
  return `${(metres / 1000).toFixed(metres < 9950 ? 1 : 0)} km`;
}

export const checkFormSchema = yup.object({
  bus_no: yup.string().trim().required('Enter the fleet number'),
  items: yup.mixed().test((items, context) => {
    const remainingCount = CHECK_ITEMS.filter((item) => !items[item]).length;
    const message = `Mark ${formatCount(remainingCount, 'more item')} as pass or fail`;
    return remainingCount === 0 || context.createError({ message });
  }),
});

const HOUR_MS = 60 * 60_000;
const MAX_TRIP_MS = 16 * HOUR_MS;
const MAX_RESULT_AGE_MS = 4 * HOUR_MS;

/** Returns `lastCheck` if it is a pre-trip check whose trip may still be going, or null. */
export const findOpenPreTripCheck = (lastCheck, nowMs) =>
  lastCheck?.kind === 'pre' && nowMs - Date.parse(lastCheck.created_at) < MAX_TRIP_MS
    ? lastCheck
    : null;

/** `preTripCheck` is the check that a post-trip check would follow, or null. No item is passed. */
export function buildCheckForm({ kind, preTripCheck, shiftKey }) {
  const initialKind = kind ?? (preTripCheck ? 'post' : 'pre');
  return {
    kind: initialKind,
    bus_no: initialKind === 'post' ? (preTripCheck?.bus_no ?? '') : '',
    items: {},
    note: '',
    photos: [],
    shiftKey,
  };
}

/** An old draft keeps what was typed and photographed, but the bus must be checked again. */
export function restoreCheckDraft(draft, blankValues, nowMs) {
  if (nowMs - Date.parse(draft.saved_at) < MAX_RESULT_AGE_MS) return draft.values;
  const { bus_no, note, photos } = draft.values;
  return { ...blankValues, bus_no, note, photos };
}

export const parseCheckForm = (values) => ({
  kind: values.kind,
  bus_no: normalizeBusNumber(values.bus_no),
  items: values.items,
  note: values.note.trim(),
});
