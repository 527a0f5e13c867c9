// Itemises a schedule, so that a statement's lines add up to its total.
import { formatInterval, formatRoutes, formatShiftTimes } from '../format';
import { describeLeave } from '../leave';
import {
  CATEGORY_LABELS,
  getCategoryMultiplier,
  listAutomaticAllowances,
  priceOvertimeEntry,
} from '../pay';
import { AUTOMATIC_ALLOWANCE_LABELS } from '../scheduleText';

const listShiftLines = ({ shift, pay, overtimeEntries, allowances }, rateTable) => [
  ...pay.segments.map((segment) => ({
    label: CATEGORY_LABELS[segment.category],
    detail: formatInterval(segment),
    minutes: segment.minutes,
    multiplier: getCategoryMultiplier(segment.category, rateTable),
    amount_cents: segment.amount_cents,
  })),
  ...overtimeEntries.map((entry) => ({
    label: 'Overtime',
    detail: entry.note,
    minutes: entry.minutes,
    multiplier: entry.multiplier,
    amount_cents: priceOvertimeEntry(entry, rateTable),
  })),
  ...listAutomaticAllowances(shift, rateTable)
    .filter((allowance) => allowance.amount_cents && !allowance.is_removed)
    .map(({ kind, amount_cents }) => ({ label: AUTOMATIC_ALLOWANCE_LABELS[kind], amount_cents })),
  ...allowances.map(({ name, amount_cents }) => ({ label: name, amount_cents })),
];

const describeShift = (shift) =>
  [
    formatShiftTimes(shift),
    shift.duty_number && `Duty ${shift.duty_number}`,
    shift.routes.length > 0 && formatRoutes(shift.routes),
  ]
    .filter(Boolean)
    .join(' · ');

function buildLeaveGroup({ date, rateTable, leave }) {
  const line = {
    label: describeLeave(leave),
    minutes: leave.paid_minutes,
    multiplier: 1 + leave.loading_pct / 100,
    amount_cents: leave.amount_cents,
  };
  return { date, rateTable, title: 'Leave', lines: [line], total_cents: leave.amount_cents };
}

/**
 * Returns one group of lines for each shift and leave day.
 * @param {import('../schedule').ScheduleDay[]} days
 */
export const listPayLineGroups = (days) =>
  days.flatMap((day) => {
    if (day.leave) return [buildLeaveGroup(day)];
    return day.entries.map((entry) => ({
      date: day.date,
      rateTable: day.rateTable,
      title: describeShift(entry.shift),
      lines: listShiftLines(entry, day.rateTable),
      total_cents: entry.pay.total_cents,
    }));
  });
