// The typed forms of a shift and of the overtime and allowances attached to it.
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import * as yup from 'yup';

import { addDays, listDates } from './calendar';
import {
  MAX_SHIFT_MINUTES,
  dutyFormSchema,
  findDutyError,
  formatDutyForm,
  hasReadableTimes,
  parseDutyForm,
} from './dutyForm';
import { pickChangedFields } from './formChanges';
import { parseCents, parseHours } from './input';
import { getShiftDuty } from './shift';

const MAX_PRESET_COUNT = 4;
const REPEAT_DAY_COUNT = 15;
const MAX_ALLOWANCE_CENTS = 10_000_000;

/** The dates that the server accepts, less the margin that an overnight shift needs. */
export const DATE_LIMITS = { minimumDate: '2000-01-01', maximumDate: '2099-12-31' };

export const shiftFormSchema = dutyFormSchema.shape({
  date: yup.string().required('Choose the date'),
});

/** Returns the duty in `values`, or null while it is incomplete or invalid. */
export function parseValidDuty(values) {
  if (!hasReadableTimes(values)) return null;
  const duty = parseDutyForm(values);
  return findDutyError(duty) ? null : duty;
}

/** Lists the dates that "Repeat on these dates" offers for a shift on `date`. */
export const listRepeatDates = (date) =>
  listDates({ from: addDays(date, 1), to: addDays(date, REPEAT_DAY_COUNT) });

/** Lists the form's date and its repeats. A repeat that a change of date hid is left out. */
export const listChosenDates = ({ date, repeat_dates }) => [
  date,
  ...listRepeatDates(date).filter((item) => repeat_dates.includes(item)),
];

/** Returns the distinct duties of `shifts` as form values, in the same order. */
export function listShiftPresets(shifts) {
  const presets = shifts
    .filter((shift) => shift.status === 'planned')
    .map((shift) => formatDutyForm(getShiftDuty(shift)))
    .map((form) => ({
      ...form,
      breaks: form.breaks.map((item) => ({ ...item, allowance_removed: false })),
    }));
  return uniqBy(
    presets,
    ({ sign_on, sign_off, routes }) => `${sign_on} ${sign_off} ${routes}`,
  ).slice(0, MAX_PRESET_COUNT);
}

/** Reads `25` as minutes, and `1:15`, `1h 15m` or `1.25` as hours. */
export const parseOvertimeMinutes = (text) =>
  /^\s*\d+\s*$/.test(text) ? Number(text) : parseHours(text);

export const overtimeFormSchema = yup.object({
  minutes: yup
    .string()
    .required('Enter the minutes')
    .test('minutes', 'Enter minutes, like 25', (text) => !text || parseOvertimeMinutes(text) > 0)
    .test(
      'maximum',
      'Overtime can’t be longer than 16 hours',
      (text) => !text || parseOvertimeMinutes(text) <= MAX_SHIFT_MINUTES,
    ),
  note: yup.string().max(200, 'Keep the note to 200 characters'),
});

export const allowanceFormSchema = yup.object({
  name: yup.string().trim().required('Name the allowance').max(60, 'Keep it to 60 characters'),
  amount: yup
    .string()
    .required('Enter the amount')
    .test('amount', 'Enter an amount like 12.50', (text) => !text || parseCents(text) > 0)
    .test(
      'maximum',
      'An allowance can’t be more than $100,000',
      (text) => !text || parseCents(text) <= MAX_ALLOWANCE_CENTS,
    ),
});

const TIME_FIELDS = ['sign_on', 'sign_off', 'breaks'];

export const formatShiftForm = (shift) => ({
  ...formatDutyForm(getShiftDuty(shift)),
  date: shift.date,
});

/**
 * Applies the driver's edits to `shift`, which a sync may have changed since the form opened. The
 * times were validated together, so they are applied together.
 */
export function applyShiftFormChanges(shift, initialValues, values) {
  const changes = pickChangedFields(initialValues, values);
  const hasNewTimes = TIME_FIELDS.some((name) => name in changes);
  return {
    ...values,
    ...formatShiftForm(shift),
    ...changes,
    ...(hasNewTimes && pick(values, TIME_FIELDS)),
  };
}
