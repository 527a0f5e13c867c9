// The rules for adding a shift to a schedule and for changing one.
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { addMinutes, countMinutesBetween } from './calendar';
import { formatDate, formatShiftTimes } from './format';
import { estimateShiftPay } from './pay';
import { listWorkedShifts } from './schedule';
import { buildShift, doShiftsOverlap, getShiftDuty, placeDutyOnDate } from './shift';

const extendByOvertime = (shift) => ({
  ...shift,
  sign_off: addMinutes(shift.sign_off, shift.overtime_minutes ?? 0),
});

/**
 * Returns a message that names a shift that `shift` overlaps, or null. `days` must cover its
 * neighbouring dates. `overtime_minutes` on either shift counts as part of it.
 */
export function findShiftOverlap(shift, days) {
  const other = listWorkedShifts(days).find(
    (item) =>
      item.id !== shift.id && doShiftsOverlap(extendByOvertime(item), extendByOvertime(shift)),
  );
  if (!other) return null;
  const overtimeNote = other.overtime_minutes > 0 ? ', and its overtime' : '';
  return `This overlaps your shift on ${formatDate(other.date)}, ${formatShiftTimes(other)}${overtimeNote}.`;
}

/** Returns why `shift` cannot be worked, or null. */
export const findShiftConflict = (shift, days) =>
  days.find((day) => day.date === shift.date)?.leave
    ? `You’re on leave on ${formatDate(shift.date)}. Remove the leave first.`
    : findShiftOverlap(shift, days);

/** Returns the fields that the shift form edits, in a shape that can be compared. */
function getComparableFields(shift) {
  return {
    ...pick(shift, 'date', 'sign_on', 'sign_off', 'routes', 'duty_number'),
    breaks: shift.breaks.map((item) => pick(item, 'start', 'end', 'paid', 'outside_depot')),
  };
}

export const doShiftsDiffer = (first, second) =>
  !isEqual(getComparableFields(first), getComparableFields(second));

/** Returns `shift` as it is once the driver works `duty` on `date` instead. */
export function reviseShift(shift, { duty, date }) {
  const revisedShift = { ...shift, ...placeDutyOnDate(duty, date) };
  return {
    ...revisedShift,
    edited: shift.edited || doShiftsDiffer(shift, revisedShift),
    holiday_confirmed: shift.holiday_confirmed && date === shift.date,
  };
}

/**
 * Returns the shifts that working `duty` on `dates` would give, each with its `pay` and
 * `overtime_minutes`. `entry` is the schedule entry being edited, if any, and `days` covers `dates`
 * and their neighbours.
 */
export function proposeShifts({ duty, dates, entry, days }) {
  const { overtimeEntries = [], allowances = [] } = entry ?? {};
  const holidays = days.flatMap((day) => day.holidays);
  return dates.map((date) => {
    const shift = entry
      ? reviseShift(entry.shift, { duty, date })
      : buildShift({ id: `proposed ${date}`, duty, date, source: 'manual' });
    const { rateTable } = days.find((day) => day.date === date);
    return {
      ...shift,
      overtime_minutes: sumBy(overtimeEntries, 'minutes'),
      pay: estimateShiftPay({ shift, rateTable, holidays, overtimeEntries, allowances }),
    };
  });
}

/** Returns how many overtime minutes a later sign-off in `duty` takes into the shift itself. */
export function countCoveredOvertimeMinutes({ shift, overtimeEntries }, duty) {
  const addedMinutes = duty.sign_off_minutes - getShiftDuty(shift).sign_off_minutes;
  return Math.max(0, Math.min(addedMinutes, sumBy(overtimeEntries, 'minutes')));
}

/** Takes `minutes` off `overtimeEntries`, lowest multiplier first, since that is worked first. */
export function reduceOvertime(overtimeEntries, minutes) {
  let remainingMinutes = minutes;
  return sortBy(overtimeEntries, 'multiplier').map((entry) => {
    const removedMinutes = Math.min(entry.minutes, remainingMinutes);
    remainingMinutes -= removedMinutes;
    return { ...entry, minutes: entry.minutes - removedMinutes };
  });
}

/** Returns how much later than rostered `shift` signs off, or 0. */
export const countExtendedMinutes = (shift, rosteredShift) =>
  rosteredShift ? Math.max(0, countMinutesBetween(rosteredShift.sign_off, shift.sign_off)) : 0;

/** Returns the changes that remove or restore one of `listAutomaticAllowances(shift)`. */
export function buildAllowanceRemoval(shift, allowance, isRemoved) {
  if (allowance.kind === 'broken_shift') return { broken_allowance_removed: isRemoved };
  return {
    breaks: shift.breaks.map((item, index) =>
      index === allowance.break_index ? { ...item, allowance_removed: isRemoved } : item,
    ),
  };
}
