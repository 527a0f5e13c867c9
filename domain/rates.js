import findLast from 'lodash/findLast';

/** @typedef {import('../api/schema').components['schemas']['RateTableRecord']} RateTable */

export const DEFAULT_RATES = {
  sat_before_noon_multiplier: 1.5,
  sat_after_noon_multiplier: 2,
  sunday_multiplier: 2,
  public_holiday_multiplier: 2.5,
  casual_weekday_multiplier: 1.3,
  casual_saturday_multiplier: 2,
  casual_sunday_multiplier: 2,
  casual_public_holiday_multiplier: 2.5,
  casual_brackets_enabled: false,
  bracket_early_pct: 15,
  bracket_late_pct: 12.5,
  bracket_early_end: '06:00',
  bracket_late_start: '18:00',
  meal_allowance_cents: null,
  broken_shift_allowance_cents: null,
};

export const MAX_BASE_RATE_MILLICENTS = 50_000_000;

export const EMPLOYMENT_LABELS = {
  full_time: 'Full-time',
  part_time: 'Part-time',
  casual: 'Casual',
  standby: 'Standby',
};

export const doesPickOwnShifts = (employment) => ['casual', 'standby'].includes(employment);

/**
 * Returns the row in effect on `date`, or the earliest row for a date before all of them.
 * @param {RateTable[]} rateTables Sorted by `effective_from`.
 */
export const findRateTable = (rateTables, date) =>
  findLast(rateTables, (rateTable) => rateTable.effective_from <= date) ?? rateTables[0];
