import isEqual from 'lodash/isEqual';

import { formatMoney } from './format';
import { getPayPeriod } from './payPeriods';
import { ROUNDING_TOLERANCE_CENTS } from './payslipCauses';

/** @typedef {import('../api/schema').components['schemas']['PayslipRecord']} Payslip */

const getPayslipPeriod = (payslip) => ({ from: payslip.period_start, to: payslip.period_end });

/**
 * Returns the pay period of `date` and its payslip, or null. A payslip that was entered under an
 * earlier pay cycle keeps its own dates.
 */
export function findPayslipPeriod({ payslips, cycle, date }) {
  const period = getPayPeriod(cycle, date);
  const candidates = payslips.filter(
    (item) => item.period_start <= date && date <= item.period_end,
  );
  const payslip =
    candidates.find((item) => isEqual(getPayslipPeriod(item), period)) ?? candidates.at(-1) ?? null;
  return { period: payslip ? getPayslipPeriod(payslip) : period, payslip };
}

/**
 * Lists `{ name, payslip, estimate, difference }` for each figure that the driver entered. `hours`
 * is in minutes and the others are in cents. `remainder` is the gross less the entered amounts.
 * @param {Payslip} payslip
 * @param {ReturnType<typeof import('./schedule').sumSchedule>} totals
 */
export function comparePayslip(payslip, totals) {
  const buildLine = (name, payslipValue, estimate) =>
    payslipValue == null
      ? []
      : [{ name, payslip: payslipValue, estimate, difference: payslipValue - estimate }];

  const amountLines = [
    ...buildLine('overtime', payslip.overtime_cents, totals.overtime_cents),
    ...buildLine('allowances', payslip.allowance_cents, totals.allowance_cents),
  ];
  const subtractAmounts = (cents, side) =>
    amountLines.reduce((remainder, line) => remainder - line[side], cents);
  const remainderLines =
    amountLines.length === 0
      ? []
      : buildLine(
          'remainder',
          subtractAmounts(payslip.gross_cents, 'payslip'),
          subtractAmounts(totals.total_cents, 'estimate'),
        );
  return [
    ...buildLine('hours', payslip.paid_minutes, totals.total_minutes),
    ...amountLines,
    ...remainderLines,
    ...buildLine('gross', payslip.gross_cents, totals.total_cents),
  ];
}

export const isWithinRounding = (gapCents) => Math.abs(gapCents) <= ROUNDING_TOLERANCE_CENTS;

/** `$51.00 less than your estimate`. The estimate may be what is wrong, so it assigns no blame. */
export function formatPayslipGap(gapCents) {
  if (gapCents === 0) return 'Matches your estimate';
  if (isWithinRounding(gapCents)) return 'Matches your estimate, apart from rounding';
  return `${formatMoney(Math.abs(gapCents))} ${gapCents < 0 ? 'less' : 'more'} than your estimate`;
}
