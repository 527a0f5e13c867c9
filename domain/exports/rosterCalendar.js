import ICAL from 'ical.js';

import { addDays } from '../calendar';
import { formatInterval, formatRoutes } from '../format';
import { describeLeave } from '../leave';
import { SHIFT_KIND_LABELS, getShiftKind } from '../shift';
import { wallClockToInstant } from '../timeZone';

const toUtcTime = (date) => ICAL.Time.fromJSDate(date, true);

// ical.js escapes a line feed, but writes other control characters as they are.
const replaceControlCharacters = (text) => text.replace(/[\u0000-\u0009\u000B-\u001F\u007F]/g, ' ');

function buildEvent({ id, start, end, summary, description, status = 'CONFIRMED' }, now) {
  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', `${id}@dutyline`);
  event.addPropertyWithValue('dtstamp', toUtcTime(now));
  // A calendar replaces an event that it already has only if the sequence is higher.
  event.addPropertyWithValue('sequence', Math.floor(now.getTime() / 60_000));
  event.addPropertyWithValue('dtstart', start);
  event.addPropertyWithValue('dtend', end);
  event.addPropertyWithValue('status', status);
  event.addPropertyWithValue('summary', replaceControlCharacters(summary));
  if (description) event.addPropertyWithValue('description', replaceControlCharacters(description));
  return event;
}

function describeShiftEvent(shift, timeZone) {
  const title = `${SHIFT_KIND_LABELS[getShiftKind(shift)]} shift`;
  return {
    id: shift.id,
    start: toUtcTime(wallClockToInstant(shift.sign_on, timeZone)),
    end: toUtcTime(wallClockToInstant(shift.sign_off, timeZone)),
    summary: shift.duty_number ? `${title}, duty ${shift.duty_number}` : title,
    description: [
      ...(shift.routes.length > 0 ? [formatRoutes(shift.routes)] : []),
      ...shift.breaks.map((item) => `Break ${formatInterval(item)}`),
    ].join('\n'),
  };
}

const describeLeaveEvent = (leave) => ({
  id: leave.id,
  start: ICAL.Time.fromDateString(leave.date),
  end: ICAL.Time.fromDateString(addDays(leave.date, 1)),
  summary: describeLeave(leave),
});

/**
 * Returns `days` as an iCalendar file. Times are in UTC, so that no calendar needs a zone's rules.
 * A shift that is no longer worked is included as cancelled, to remove it from an earlier import.
 */
export function buildRosterCalendar({ days, timeZone, now }) {
  const events = days.flatMap(({ entries, inactiveShifts, leave }) => [
    ...entries.map(({ shift }) => describeShiftEvent(shift, timeZone)),
    ...inactiveShifts.map((shift) => ({
      ...describeShiftEvent(shift, timeZone),
      summary: 'Cancelled shift',
      status: 'CANCELLED',
    })),
    ...(leave ? [describeLeaveEvent(leave)] : []),
  ]);
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Dutyline//Roster//EN');
  events.forEach((event) => calendar.addSubcomponent(buildEvent(event, now)));
  return `${calendar.toString()}\r\n`;
}
