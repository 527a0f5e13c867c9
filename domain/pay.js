import sumBy from 'lodash/sumBy';

import { fromEpochMinutes } from './calendar';
import { splitIntoSegments } from './paySegments';
import { listBrokenShiftGaps } from './shift';

// Multipliers are held in basis points (1.125 is 11250), so that all arithmetic is on integers.
const BASIS_POINTS = 10_000;
const PRICE_DIVISOR = 60 * 1000 * BASIS_POINTS;

export const CATEGORY_LABELS = {
  weekday: 'Ordinary',
  weekday_early: 'Early morning',
  weekday_late: 'Evening',
  saturday_before_noon: 'Saturday morning',
  saturday_after_noon: 'Saturday afternoon',
  saturday: 'Saturday',
  sunday: 'Sunday',
  public_holiday: 'Public holiday',
};

const multiplierToBasisPoints = (multiplier) => Math.round(multiplier * BASIS_POINTS);
const percentageToBasisPoints = (percentage) => Math.round(percentage * 100);

/** Prices `minutes` in cents, rounded half-up. The limits on rates keep the product below 2^53. */
function priceMinutes(minutes, rateTable, basisPoints) {
  const numerator = minutes * rateTable.base_rate_millicents * basisPoints + PRICE_DIVISOR / 2;
  return (numerator - (numerator % PRICE_DIVISOR)) / PRICE_DIVISOR;
}

function getCategoryBasisPoints(category, rates) {
  const isCasual = rates.employment === 'casual';
  const weekday = multiplierToBasisPoints(isCasual ? rates.casual_weekday_multiplier : 1);
  switch (category) {
    case 'weekday':
      return weekday;
    case 'weekday_early':
      return weekday + percentageToBasisPoints(rates.bracket_early_pct);
    case 'weekday_late':
      return weekday + percentageToBasisPoints(rates.bracket_late_pct);
    case 'saturday_before_noon':
      return multiplierToBasisPoints(rates.sat_before_noon_multiplier);
    case 'saturday_after_noon':
      return multiplierToBasisPoints(rates.sat_after_noon_multiplier);
    case 'saturday':
      return multiplierToBasisPoints(rates.casual_saturday_multiplier);
    case 'sunday':
      return multiplierToBasisPoints(
        isCasual ? rates.casual_sunday_multiplier : rates.sunday_multiplier,
      );
    case 'public_holiday':
      return multiplierToBasisPoints(
        isCasual ? rates.casual_public_holiday_multiplier : rates.public_holiday_multiplier,
      );
    default:
      throw new Error(`Unknown pay category: ${category}`);
  }
}

function priceSegment({ start, end, category }, rateTable) {
  const minutes = end - start;
  const basisPoints = getCategoryBasisPoints(category, rateTable);
  return {
    start: fromEpochMinutes(start),
    end: fromEpochMinutes(end),
    category,
    minutes,
    amount_cents: priceMinutes(minutes, rateTable, basisPoints),
  };
}

export const getCategoryMultiplier = (category, rateTable) =>
  getCategoryBasisPoints(category, rateTable) / BASIS_POINTS;

export const priceAtBaseRate = (minutes, rateTable) =>
  priceMinutes(minutes, rateTable, BASIS_POINTS);

export const priceOvertimeEntry = (entry, rateTable) =>
  priceMinutes(entry.minutes, rateTable, multiplierToBasisPoints(entry.multiplier));

export const priceLeaveEntry = (entry, rateTable) =>
  priceMinutes(
    entry.paid_minutes,
    rateTable,
    BASIS_POINTS + percentageToBasisPoints(entry.loading_pct),
  );

/**
 * Lists the allowances that `shift` earns by itself, removed ones included.
 * A meal allowance's `amount_cents` is null until the driver sets it.
 */
export function listAutomaticAllowances(shift, rateTable) {
  const allowances = [];
  shift.breaks.forEach((item, breakIndex) => {
    if (!item.outside_depot) return;
    allowances.push({
      kind: 'meal',
      break_index: breakIndex,
      amount_cents: rateTable.meal_allowance_cents,
      is_removed: Boolean(item.allowance_removed),
    });
  });
  if (rateTable.broken_shift_allowance_cents && listBrokenShiftGaps(shift).length > 0) {
    allowances.push({
      kind: 'broken_shift',
      amount_cents: rateTable.broken_shift_allowance_cents,
      is_removed: Boolean(shift.broken_allowance_removed),
    });
  }
  return allowances;
}

/**
 * @param {object} input
 * @param {import('./shift').Shift} input.shift
 * @param {import('./rates').RateTable} input.rateTable
 * @param {{ date: string, start_time: string }[]} input.holidays Those of the driver's state.
 */
export function estimateShiftPay({
  shift,
  rateTable,
  holidays = [],
  overtimeEntries = [],
  allowances = [],
}) {
  const segments = splitIntoSegments({ shift, rateTable, holidays }).map((segment) =>
    priceSegment(segment, rateTable),
  );
  const segmentCents = sumBy(segments, 'amount_cents');
  const ordinaryCents = sumBy(segments, ({ minutes }) => priceAtBaseRate(minutes, rateTable));
  const overtimeCents = sumBy(overtimeEntries, (entry) => priceOvertimeEntry(entry, rateTable));
  const allowanceCents = sumBy(
    [...listAutomaticAllowances(shift, rateTable), ...allowances],
    (allowance) => (allowance.is_removed ? 0 : (allowance.amount_cents ?? 0)),
  );
  return {
    segments,
    paid_minutes: sumBy(segments, 'minutes'),
    ordinary_cents: ordinaryCents,
    penalty_cents: segmentCents - ordinaryCents,
    overtime_cents: overtimeCents,
    allowance_cents: allowanceCents,
    total_cents: segmentCents + overtimeCents + allowanceCents,
  };
}
