// Finds amounts in an estimate that equal its gap from a payslip. A match is only a possible cause.
import findLastIndex from 'lodash/findLastIndex';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { getDatePart } from './calendar';
import { formatDate, formatDuration, formatRate } from './format';
import { priceAtBaseRate, priceLeaveEntry, priceOvertimeEntry } from './pay';
import { findRateTable } from './rates';
import { priceShift, sumSchedule } from './schedule';

// Payroll rounds each payslip line, whereas the estimate rounds each segment of each shift.
export const ROUNDING_TOLERANCE_CENTS = 10;

const listEntries = (days) => days.flatMap((day) => day.entries);

function repriceDays(days, { rateTables, getHolidays }) {
  const leaveDays = days.filter((day) => day.leave);
  return (
    sumBy(
      listEntries(days),
      (entry) => priceShift({ ...entry, rateTables, getHolidays }).total_cents,
    ) + sumBy(leaveDays, (day) => priceLeaveEntry(day.leave, findRateTable(rateTables, day.date)))
  );
}

// Each function below lists `{ kind, label, gap_cents }`: the gap that the cause would leave.

/** Lists the gaps of an amount that the payslip lacks or has once more than the estimate. */
const listMissingOrExtra = (kind, label, cents) => [
  { kind, label, gap_cents: -cents },
  { kind, label, gap_cents: cents },
];

const listShiftCandidates = ({ days }) =>
  listEntries(days).flatMap(({ shift, pay }) =>
    // Payroll may list a shift's overtime and allowances although its hours are missing.
    [pay.total_cents, pay.ordinary_cents + pay.penalty_cents].flatMap((cents) =>
      listMissingOrExtra('shift', formatDate(shift.date), cents),
    ),
  );

const listOvertimeCandidates = ({ days }) =>
  days.flatMap(({ date, entries, rateTable }) =>
    entries
      .flatMap((entry) => entry.overtimeEntries)
      .flatMap((overtime) =>
        listMissingOrExtra(
          'overtime_entry',
          `${formatDuration(overtime.minutes)} on ${formatDate(date)}`,
          priceOvertimeEntry(overtime, rateTable),
        ),
      ),
  );

const listLeaveCandidates = ({ days }) =>
  days
    .filter((day) => day.leave)
    .flatMap((day) => listMissingOrExtra('leave', formatDate(day.date), day.leave.amount_cents));

function listTotalCandidates({ days, totals }) {
  const overtimeCount = sumBy(listEntries(days), (entry) => entry.overtimeEntries.length);
  return [
    { kind: 'allowances', gap_cents: -totals.allowance_cents },
    { kind: 'all_overtime', gap_cents: overtimeCount > 1 ? -totals.overtime_cents : 0 },
  ];
}

/** A holiday may have been paid as a normal day of that weekday, or at the base rate. */
function listHolidayCandidates({ days, totals, rateTables, getHolidays }) {
  const holidaySegments = days.flatMap(({ entries, rateTable }) =>
    entries
      .flatMap((entry) => entry.pay.segments)
      .filter((segment) => segment.category === 'public_holiday')
      .map((segment) => ({ ...segment, rateTable })),
  );
  const segmentsByDate = groupBy(holidaySegments, (segment) => getDatePart(segment.start));
  return Object.entries(segmentsByDate).flatMap(([holidayDate, segments]) => {
    const [{ name }] = getHolidays(segments[0].rateTable.holiday_state, holidayDate);
    const getOtherHolidays = (state, date) =>
      date === holidayDate ? [] : getHolidays(state, date);
    const normalDayGap =
      repriceDays(days, { rateTables, getHolidays: getOtherHolidays }) - totals.total_cents;
    const baseRateGap = sumBy(
      segments,
      (segment) => priceAtBaseRate(segment.minutes, segment.rateTable) - segment.amount_cents,
    );
    return [normalDayGap, baseRateGap].map((gapCents) => ({
      kind: 'holiday_penalty',
      label: `${name} on ${formatDate(holidayDate)}`,
      gap_cents: gapCents,
    }));
  });
}

function listPreviousRateCandidates({ days, totals, rateTables, getHolidays }) {
  const changeIndex = findLastIndex(
    rateTables,
    (row, index) =>
      index > 0 &&
      row.effective_from <= days.at(-1).date &&
      row.base_rate_millicents !== rateTables[index - 1].base_rate_millicents,
  );
  if (changeIndex === -1) return [];

  const previousRate = rateTables[changeIndex - 1].base_rate_millicents;
  const previousTables = rateTables.map((row, index) =>
    index < changeIndex ? row : { ...row, base_rate_millicents: previousRate },
  );
  const previousCents = repriceDays(days, { rateTables: previousTables, getHolidays });
  return [
    {
      kind: 'previous_rate',
      label: `${formatRate(previousRate)} an hour`,
      gap_cents: previousCents - totals.total_cents,
    },
  ];
}

/**
 * Lists `{ kind, labels }` for each kind of amount that equals `gapCents`, the payslip's gross pay
 * minus the estimate. `labels` names each amount of that kind that matches.
 */
export function findPossibleCauses({ gapCents, days, rateTables, getHolidays }) {
  if (Math.abs(gapCents) <= ROUNDING_TOLERANCE_CENTS) return [];
  const input = { days, totals: sumSchedule(days), rateTables, getHolidays };
  const matches = [
    ...listPreviousRateCandidates(input),
    ...listHolidayCandidates(input),
    ...listShiftCandidates(input),
    ...listOvertimeCandidates(input),
    ...listTotalCandidates(input),
    ...listLeaveCandidates(input),
  ].filter((candidate) => Math.abs(candidate.gap_cents - gapCents) <= ROUNDING_TOLERANCE_CENTS);
  return Object.entries(groupBy(matches, 'kind')).map(([kind, candidates]) => ({
    kind,
    labels: uniq(candidates.map(({ label }) => label).filter(Boolean)),
  }));
}
