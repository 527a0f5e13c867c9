import * as yup from 'yup';

import { MINUTES_PER_DAY } from './calendar';
import { parseCents, parseHours } from './input';
import {
  MAX_CENTS,
  buildNumberSchema,
  formatCentsInput,
  optionalAmountSchema,
} from './numberFields';

// Two decimals resolve 0.6 minutes, so the text parses back to the same minutes.
const formatHoursInput = (minutes) =>
  minutes == null ? '' : String(Number((minutes / 60).toFixed(2)));

export const formatPayslipForm = (payslip) => ({
  gross: formatCentsInput(payslip?.gross_cents),
  hours: formatHoursInput(payslip?.paid_minutes),
  overtime: formatCentsInput(payslip?.overtime_cents),
  allowances: formatCentsInput(payslip?.allowance_cents),
});

export const parsePayslipForm = (values) => ({
  gross_cents: parseCents(values.gross),
  paid_minutes: parseHours(values.hours),
  overtime_cents: parseCents(values.overtime),
  allowance_cents: parseCents(values.allowances),
});

const readCents = (text = '') => parseCents(text) ?? 0;

export const payslipFormSchema = yup.object({
  gross: buildNumberSchema({
    parse: parseCents,
    max: MAX_CENTS,
    message: 'Enter the gross pay, like 2,009.44, up to $100,000',
  }).test(
    'includes-parts',
    'Gross pay can’t be less than overtime plus allowances',
    (text = '', { parent }) =>
      parseCents(text) === null ||
      parseCents(text) >= readCents(parent.overtime) + readCents(parent.allowances),
  ),
  hours: buildNumberSchema({
    parse: parseHours,
    max: 14 * MINUTES_PER_DAY,
    message: 'Enter hours like 38.5, up to 336, or leave it empty',
    isOptional: true,
  }),
  overtime: optionalAmountSchema,
  allowances: optionalAmountSchema,
});
