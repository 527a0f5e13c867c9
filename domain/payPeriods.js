import { addDays, addMonths, countDaysBetween, floorModulo, getMonthRange } from './calendar';

/** @typedef {{ pay_period_days: 7 | 14, pay_period_start: string }} PayCycle */

/** The cycle of Monday-to-Sunday weeks. */
export const CALENDAR_WEEK_CYCLE = { pay_period_days: 7, pay_period_start: '2024-01-01' };

export const PAY_CYCLE_LABELS = { 7: 'Weekly', 14: 'Fortnightly' };

/** @param {PayCycle} cycle The driver's preferences are one. */
export function getPayPeriod({ pay_period_days: dayCount, pay_period_start: start }, date) {
  const from = addDays(date, -floorModulo(countDaysBetween(start, date), dayCount));
  return { from, to: addDays(from, dayCount - 1) };
}

export const isCalendarWeekCycle = (cycle) =>
  cycle.pay_period_days === 7 &&
  countDaysBetween(CALENDAR_WEEK_CYCLE.pay_period_start, cycle.pay_period_start) % 7 === 0;

/** Returns how many periods the one of `date` is after the one of `today`. */
export const getPeriodOffset = (cycle, date, today) =>
  Math.floor(countDaysBetween(getPayPeriod(cycle, today).from, date) / cycle.pay_period_days);

export const getPeriodAtOffset = (cycle, offset, today) =>
  getPayPeriod(cycle, addDays(today, offset * cycle.pay_period_days));

/**
 * Lists the page of `pageSize` periods that holds `date`. One page ends with the current period,
 * so selecting another period of a page does not move it.
 */
export function listPeriodPage({ cycle, date, today, pageSize }) {
  const lastOffset = Math.ceil(getPeriodOffset(cycle, date, today) / pageSize) * pageSize;
  return Array.from({ length: pageSize }, (_, index) =>
    getPeriodAtOffset(cycle, lastOffset - pageSize + 1 + index, today),
  );
}

/** `This week`, `Last fortnight` or `In 3 weeks` */
export function formatPeriodOffset(offset, unit) {
  const nearbyLabel = { [-1]: 'Last', 0: 'This', 1: 'Next' }[offset];
  if (nearbyLabel) return `${nearbyLabel} ${unit}`;
  return offset < 0 ? `${-offset} ${unit}s ago` : `In ${offset} ${unit}s`;
}

export const getPeriodUnit = (cycle) => (cycle.pay_period_days === 14 ? 'fortnight' : 'week');

/** Returns the 1 July on which the financial year of `date` starts. */
export function getFinancialYearStart(date) {
  const year = Number(date.slice(0, 4));
  return `${date >= `${year}-07-01` ? year : year - 1}-07-01`;
}

/** `2026–27` */
export function formatFinancialYear(date) {
  const startYear = Number(getFinancialYearStart(date).slice(0, 4));
  return `${startYear}–${String(startYear + 1).slice(2)}`;
}

/** Lists the months of the financial year up to the one that holds `today`. */
export function listFinancialYearMonths(today) {
  const months = [];
  for (let from = getFinancialYearStart(today); from <= today; from = addMonths(from, 1)) {
    months.push(getMonthRange(from));
  }
  return months;
}
