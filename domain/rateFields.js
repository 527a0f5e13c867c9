// Declares each field of a rate row once, for the form, the summary and the history.
import * as yup from 'yup';

import { MINUTES_PER_DAY } from './calendar';
import { formatMoney, formatMultiplier, formatRate, formatRosterTime } from './format';
import { parseCents, parseDecimal, parseMillicents, parseTime } from './input';
import { buildNumberSchema, formatCentsInput, optionalAmountSchema } from './numberFields';
import { EMPLOYMENT_LABELS, MAX_BASE_RATE_MILLICENTS } from './rates';

// `format` gives the text to read, and `formatInput` and `parse` convert to and from form values.
const CHOICE_TYPE = { formatInput: (value) => value, parse: (value) => value, schema: yup.mixed() };

export const RATE_FIELD_TYPES = {
  employment: { ...CHOICE_TYPE, format: (value) => EMPLOYMENT_LABELS[value] },
  state: { ...CHOICE_TYPE, format: String },
  switch: { ...CHOICE_TYPE, format: (isOn) => (isOn ? 'Yes' : 'No') },
  hourly_rate: {
    format: formatRate,
    formatInput: (millicents) => (millicents == null ? '' : formatRate(millicents).slice(1)),
    parse: parseMillicents,
    schema: buildNumberSchema({
      parse: parseMillicents,
      min: 1,
      max: MAX_BASE_RATE_MILLICENTS,
      message: `Enter an hourly rate like 34.50, up to ${formatRate(MAX_BASE_RATE_MILLICENTS)}`,
    }),
  },
  multiplier: {
    format: (multiplier) => `× ${formatMultiplier(multiplier)}`,
    formatInput: formatMultiplier,
    parse: parseDecimal,
    schema: buildNumberSchema({
      parse: parseDecimal,
      min: 1,
      max: 10,
      message: 'Enter 1 to 10, like 1.5',
    }),
  },
  percentage: {
    format: (percentage) => `+${percentage}%`,
    formatInput: String,
    parse: parseDecimal,
    schema: buildNumberSchema({
      parse: parseDecimal,
      max: 200,
      message: 'Enter 0 to 200, like 12.5',
    }),
  },
  time: {
    format: String,
    formatInput: String,
    parse: (text) => formatRosterTime(parseTime(text)),
    schema: buildNumberSchema({
      parse: parseTime,
      max: MINUTES_PER_DAY - 1,
      message: 'Enter a time from 00:00 to 23:59',
    }),
  },
  amount: {
    format: (cents) => (cents === null ? 'Not set' : formatMoney(cents)),
    formatInput: formatCentsInput,
    parse: parseCents,
    schema: optionalAmountSchema,
  },
};

const isCasual = (rates) => rates.employment === 'casual';
const isNotCasual = (rates) => !isCasual(rates);
const hasBrackets = (rates) => !isCasual(rates) || rates.casual_brackets_enabled;

const defineFields = (group, isApplicable, rows) =>
  rows.map(([name, type, label]) => ({ name, type, label, group, isApplicable }));

export const RATE_GROUP_LABELS = {
  base: 'Your pay',
  penalties: 'Penalty rates',
  brackets: 'Weekday early and evening loadings',
  allowances: 'Allowances',
};

export const RATE_FIELDS = [
  ...defineFields('base', () => true, [
    ['base_rate_millicents', 'hourly_rate', 'Base hourly rate'],
    ['employment', 'employment', 'Employment type'],
    ['holiday_state', 'state', 'Public holiday state'],
  ]),
  ...defineFields('penalties', isNotCasual, [
    ['sat_before_noon_multiplier', 'multiplier', 'Saturday morning'],
    ['sat_after_noon_multiplier', 'multiplier', 'Saturday from noon'],
    ['sunday_multiplier', 'multiplier', 'Sunday'],
    ['public_holiday_multiplier', 'multiplier', 'Public holiday'],
  ]),
  ...defineFields('penalties', isCasual, [
    ['casual_weekday_multiplier', 'multiplier', 'Casual weekday'],
    ['casual_saturday_multiplier', 'multiplier', 'Casual Saturday'],
    ['casual_sunday_multiplier', 'multiplier', 'Casual Sunday'],
    ['casual_public_holiday_multiplier', 'multiplier', 'Casual holiday'],
  ]),
  ...defineFields('brackets', isCasual, [
    ['casual_brackets_enabled', 'switch', 'Loadings paid to casuals'],
  ]),
  ...defineFields('brackets', hasBrackets, [
    ['bracket_early_pct', 'percentage', 'Early loading'],
    ['bracket_early_end', 'time', 'Early ends at'],
    ['bracket_late_pct', 'percentage', 'Evening loading'],
    ['bracket_late_start', 'time', 'Evening starts at'],
  ]),
  ...defineFields('allowances', () => true, [
    ['meal_allowance_cents', 'amount', 'Meal allowance'],
    ['broken_shift_allowance_cents', 'amount', 'Broken shift allowance'],
  ]),
];

/** Lists the fields that affect pay under the employment type of `rates`, a row or form values. */
export const listApplicableFields = (rates) =>
  RATE_FIELDS.filter((field) => field.isApplicable(rates));

export const listChangedFields = (before, after) =>
  RATE_FIELDS.filter(({ name }) => before[name] !== after[name]);

export const formatRateValue = ({ name, type }, rateTable) =>
  RATE_FIELD_TYPES[type].format(rateTable[name]);
