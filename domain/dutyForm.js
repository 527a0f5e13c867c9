// The typed form of a duty, shared by the shift form and the roster line editor.
import * as yup from 'yup';

import { MINUTES_PER_DAY, floorModulo } from './calendar';
import { formatClockTime, formatRosterTime } from './format';
import { parseRoutes, parseTime } from './input';

export const MAX_SHIFT_MINUTES = 16 * 60;
export const MAX_BREAK_COUNT = 8;
const NOON_MINUTES = 12 * 60;
const MAX_ROUTE_COUNT = 30;
const MAX_LABEL_LENGTH = 40;

export const EMPTY_DUTY_FORM = {
  sign_on: '',
  sign_off: '',
  breaks: [],
  routes: '',
  duty_number: '',
};
export const EMPTY_BREAK_FORM = { start: '', end: '', paid: false, outside_depot: false };

export const formatDutyForm = (duty) => ({
  sign_on: duty.sign_on_minutes == null ? '' : formatRosterTime(duty.sign_on_minutes),
  sign_off: duty.sign_off_minutes == null ? '' : formatClockTime(duty.sign_off_minutes),
  breaks: duty.breaks.map(({ start_minutes, end_minutes, ...flags }) => ({
    ...EMPTY_BREAK_FORM,
    ...flags,
    start: formatClockTime(start_minutes),
    end: formatClockTime(end_minutes),
  })),
  routes: duty.routes.join(', '),
  duty_number: duty.duty_number ?? '',
});

/** Converts form values to a duty. A time earlier on the clock than sign-on is on the next day. */
export function parseDutyForm(values) {
  const signOn = parseTime(values.sign_on);
  const parseLaterTime = (text) => signOn + floorModulo(parseTime(text) - signOn, MINUTES_PER_DAY);
  return {
    sign_on_minutes: signOn,
    sign_off_minutes: parseLaterTime(values.sign_off),
    breaks: values.breaks.map(({ start, end, ...flags }) => ({
      start_minutes: parseLaterTime(start),
      end_minutes: parseLaterTime(end),
      ...flags,
    })),
    routes: parseRoutes(values.routes ?? ''),
    duty_number: values.duty_number?.trim() || null,
  };
}

/** A 12-hour sign-off, such as `1.30` after a 05:30 sign-on, reads as 01:30 on the next day. */
function describeLongShift(signOff) {
  const message = 'A shift can’t be longer than 16 hours';
  const afternoonSignOff = signOff - NOON_MINUTES;
  const isNextMorning = signOff >= MINUTES_PER_DAY && afternoonSignOff < MINUTES_PER_DAY;
  return isNextMorning ? `${message}. For pm, enter ${formatClockTime(afternoonSignOff)}` : message;
}

/** Returns the first rule that `duty` breaks as `{ path, message }`, or null. */
export function findDutyError({ sign_on_minutes: signOn, sign_off_minutes: signOff, breaks }) {
  if (signOff <= signOn) return { path: 'sign_off', message: 'Sign-off must be after sign-on' };
  if (signOff - signOn > MAX_SHIFT_MINUTES) {
    return { path: 'sign_off', message: describeLongShift(signOff) };
  }
  for (const [index, { start_minutes: start, end_minutes: end }] of breaks.entries()) {
    const path = `breaks[${index}].end`;
    const isStartOutside = start < signOn || start > signOff;
    if (isStartOutside || end > signOff) {
      return {
        path: isStartOutside ? `breaks[${index}].start` : path,
        message: 'Breaks must fall inside the shift',
      };
    }
    if (end <= start) return { path, message: 'A break must end after it starts' };
    const overlapsBreak = (other) => other.start_minutes < end && start < other.end_minutes;
    if (breaks.slice(0, index).some(overlapsBreak)) {
      return { path, message: 'This overlaps another break' };
    }
  }
  return null;
}

const isTime = (text) => parseTime(text ?? '') !== null;

export const createTimeSchema = (requiredMessage) =>
  yup
    .string()
    .required(requiredMessage)
    .test('time', 'Enter a time like 05:30', (text) => !text || isTime(text));

/** Returns whether every time in the form can be read, which `parseDutyForm` requires. */
export const hasReadableTimes = ({ sign_on, sign_off, breaks }) =>
  [sign_on, sign_off, ...breaks.flatMap(({ start, end }) => [start, end])].every(isTime);

export const dutyFormSchema = yup
  .object({
    sign_on: createTimeSchema('Enter the sign-on time'),
    sign_off: createTimeSchema('Enter the sign-off time'),
    breaks: yup.array(
      yup.object({
        start: createTimeSchema('Enter the start'),
        end: createTimeSchema('Enter the end'),
      }),
    ),
    routes: yup.string().test('routes', 'That’s too long for a list of routes', (text = '') => {
      const routes = parseRoutes(text);
      return (
        routes.length <= MAX_ROUTE_COUNT &&
        routes.every((route) => route.length <= MAX_LABEL_LENGTH)
      );
    }),
    duty_number: yup.string().max(MAX_LABEL_LENGTH, 'That’s too long for a duty number'),
  })
  .test('duty', (values, { createError }) => {
    const error = hasReadableTimes(values) && findDutyError(parseDutyForm(values));
    return error ? createError(error) : true;
  });
