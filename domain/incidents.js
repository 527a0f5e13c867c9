import * as yup from 'yup';

import { MINUTES_PER_DAY, addMinutes, getDatePart, toWallClock } from './calendar';
import { normalizeBusNumber } from './checks';
import { formatTime } from './format';
import { parseTime } from './input';
import { instantToWallClock, wallClockToInstant } from './timeZone';

export const INCIDENT_TYPE_LABELS = {
  passenger: 'Passenger',
  traffic: 'Traffic',
  fare: 'Fare',
  other: 'Other',
};

export const MAX_ROUTE_LENGTH = 40;
export const MAX_DESCRIPTION_LENGTH = 2000;
const MIN_DESCRIPTION_LENGTH = 10;
// A driver may read the time from the bus's clock.
const CLOCK_TOLERANCE_MINUTES = 5;

export const getIncidentTitle = (incident) => `${INCIDENT_TYPE_LABELS[incident.type]} incident`;

/** `Bus 2847 · Route 431`, or an empty string. */
export const describeBusAndRoute = ({ bus_no, route }) =>
  [bus_no && `Bus ${bus_no}`, route && `Route ${route}`].filter(Boolean).join(' · ');

/** Counts code points, as the server does. */
export const countCharacters = (text = '') => [...text.trim()].length;

function parseClockTime(text = '') {
  const minutes = parseTime(text);
  return minutes !== null && minutes < MINUTES_PER_DAY ? minutes : null;
}

/** `now` is the driver's wall-clock time. */
export const createIncidentFormSchema = (now) =>
  yup.object({
    date: yup.string().required('Choose the date'),
    time: yup
      .string()
      .test('format', 'Enter a time like 14:30', (text) => parseClockTime(text) !== null)
      .test('past', 'This time hasn’t happened yet', (text, { parent }) => {
        const minutes = parseClockTime(text);
        if (minutes === null || !parent.date) return true;
        return toWallClock(parent.date, minutes) <= addMinutes(now, CLOCK_TOLERANCE_MINUTES);
      }),
    type: yup.string().required('Choose a type'),
    description: yup
      .string()
      .test(
        'minimum',
        `Describe what happened in at least ${MIN_DESCRIPTION_LENGTH} characters`,
        (text) => countCharacters(text) >= MIN_DESCRIPTION_LENGTH,
      )
      .test(
        'maximum',
        'Keep it to 2,000 characters',
        (text) => countCharacters(text) <= MAX_DESCRIPTION_LENGTH,
      ),
  });

/** `shiftKey` is set if the driver chose `shift`. If that shift has ended, they state the time. */
export function buildIncidentForm({ now, shift, shiftKey, busNumber = '' }) {
  const isPastShift = Boolean(shiftKey && shift) && shift.sign_off < now;
  return {
    date: getDatePart(isPastShift ? shift.sign_on : now),
    time: isPastShift ? '' : formatTime(now),
    type: '',
    description: '',
    bus_no: busNumber,
    route: shift?.routes.length === 1 ? shift.routes[0] : '',
    photos: [],
    shiftKey,
  };
}

export function convertIncidentToForm(incident, photos, timeZone) {
  const wallClock = instantToWallClock(incident.occurred_at, timeZone);
  const { type, description, bus_no, route } = incident;
  const time = formatTime(wallClock);
  const shiftKey = incident.shift_id ? { shiftId: incident.shift_id } : null;
  return { date: getDatePart(wallClock), time, type, description, bus_no, route, photos, shiftKey };
}

export function parseIncidentForm(values, timeZone) {
  const wallClock = toWallClock(values.date, parseClockTime(values.time));
  return {
    occurred_at: wallClockToInstant(wallClock, timeZone).toISOString(),
    type: values.type,
    description: values.description.trim(),
    bus_no: normalizeBusNumber(values.bus_no),
    route: values.route.trim(),
  };
}
