// The text form and the validation of numeric form fields.
import * as yup from 'yup';

import { parseCents } from './input';

export const MAX_CENTS = 10_000_000;

/** `1234.50`, or empty text for an unset amount. */
export const formatCentsInput = (cents) => (cents == null ? '' : (cents / 100).toFixed(2));

/** Builds the schema of text that `parse` must read as a number from `min` to `max`. */
export const buildNumberSchema = ({ parse, min = 0, max, message, isOptional = false }) =>
  yup.string().test('number', message, (text = '') => {
    if (text.trim() === '') return isOptional;
    const value = parse(text);
    return value !== null && min <= value && value <= max;
  });

export const optionalAmountSchema = buildNumberSchema({
  parse: parseCents,
  max: MAX_CENTS,
  message: 'Enter an amount like 16.72, or leave it empty',
  isOptional: true,
});
