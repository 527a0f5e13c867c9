// Combines rostered days with the driver's stored records, and prices the result.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { getDatePart } from './calendar';
import { estimateShiftPay, priceLeaveEntry } from './pay';
import { findRateTable } from './rates';

/**
 * @typedef {object} ScheduleEntry
 * @property {import('./shift').Shift} shift
 * @property {object[]} overtimeEntries
 * @property {object[]} allowances
 * @property {ReturnType<typeof estimateShiftPay>} pay
 *
 * @typedef {object} ScheduleDay
 * @property {string} date
 * @property {object | null} roster What the patterns roster, from `generateRosterDay`.
 * @property {import('./rates').RateTable} rateTable
 * @property {object[]} holidays
 * @property {ScheduleEntry[]} entries The shifts that the driver works, by sign-on.
 * @property {import('./shift').Shift[]} inactiveShifts Cancelled, swapped out or replaced by leave.
 * @property {import('./shift').Shift[]} movedShifts Rostered on this date and moved to another.
 * @property {object | null} leave The leave entry, with its `amount_cents`.
 */

/** Prices `shift` at the rates and holidays that apply on its date. */
export function priceShift({ shift, rateTables, getHolidays, overtimeEntries, allowances }) {
  const rateTable = findRateTable(rateTables, shift.date);
  const dates = new Set([getDatePart(shift.sign_on), getDatePart(shift.sign_off)]);
  const holidays = [...dates].flatMap((date) => getHolidays(rateTable.holiday_state, date));
  return estimateShiftPay({ shift, rateTable, holidays, overtimeEntries, allowances });
}

/**
 * `rosterDays` holds `{ date, roster }` for each date. `storedShifts` holds the stored shifts on
 * those dates and any that has the id of one of their roster shifts.
 * @returns {ScheduleDay[]}
 */
export function buildSchedule({
  rosterDays,
  storedShifts,
  leaveEntries,
  overtimeEntries,
  allowances,
  rateTables,
  getHolidays,
}) {
  const storedShiftsById = keyBy(storedShifts, 'id');
  const storedShiftsByDate = groupBy(storedShifts, 'date');
  const leaveByDate = keyBy(leaveEntries, 'date');
  const overtimeByShiftId = groupBy(overtimeEntries, 'shift_id');
  const allowancesByShiftId = groupBy(allowances, 'shift_id');

  function buildEntry(shift) {
    const entry = {
      shift,
      overtimeEntries: overtimeByShiftId[shift.id] ?? [],
      allowances: allowancesByShiftId[shift.id] ?? [],
    };
    return { ...entry, pay: priceShift({ ...entry, rateTables, getHolidays }) };
  }

  return rosterDays.map(({ date, roster }) => {
    const rateTable = findRateTable(rateTables, date);
    const leave = leaveByDate[date];
    const rosterShifts = roster?.shifts ?? [];
    const generatedShifts = rosterShifts.filter((shift) => !storedShiftsById[shift.id]);
    const shifts = sortBy([...generatedShifts, ...(storedShiftsByDate[date] ?? [])], 'sign_on');
    const isWorked = (shift) => shift.status === 'planned' && !leave;
    return {
      date,
      roster,
      rateTable,
      holidays: getHolidays(rateTable.holiday_state, date),
      entries: shifts.filter(isWorked).map(buildEntry),
      inactiveShifts: shifts.filter((shift) => !isWorked(shift)),
      movedShifts: rosterShifts
        .map((shift) => storedShiftsById[shift.id])
        .filter((shift) => shift && shift.date !== date),
      leave: leave ? { ...leave, amount_cents: priceLeaveEntry(leave, rateTable) } : null,
    };
  });
}

/**
 * Totals `days`. `total_minutes` is the shifts' paid time plus overtime and paid leave.
 * @param {ScheduleDay[]} days
 */
export function sumSchedule(days) {
  const entries = days.flatMap((day) => day.entries);
  const sumPay = (field) => sumBy(entries, (entry) => entry.pay[field]);
  const paidMinutes = sumPay('paid_minutes');
  const overtimeMinutes = sumBy(entries, (entry) => sumBy(entry.overtimeEntries, 'minutes'));
  const leaveMinutes = sumBy(days, (day) => day.leave?.paid_minutes ?? 0);
  const leaveCents = sumBy(days, (day) => day.leave?.amount_cents ?? 0);
  return {
    shift_count: entries.length,
    paid_minutes: paidMinutes,
    overtime_minutes: overtimeMinutes,
    leave_minutes: leaveMinutes,
    total_minutes: paidMinutes + overtimeMinutes + leaveMinutes,
    ordinary_cents: sumPay('ordinary_cents'),
    penalty_cents: sumPay('penalty_cents'),
    overtime_cents: sumPay('overtime_cents'),
    allowance_cents: sumPay('allowance_cents'),
    leave_cents: leaveCents,
    total_cents: sumPay('total_cents') + leaveCents,
  };
}

/** Lists the shifts that the driver works in `days`, each with its `overtime_minutes`. */
export const listWorkedShifts = (days) =>
  days
    .flatMap((day) => day.entries)
    .map(({ shift, overtimeEntries }) => ({
      ...shift,
      overtime_minutes: sumBy(overtimeEntries, 'minutes'),
    }));

export const filterDaysInRange = (days, { from, to }) =>
  days.filter(({ date }) => from <= date && date <= to);
