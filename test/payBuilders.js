// Valid pay records for tests and seed data.
import { v4 as createId } from 'uuid';

export const buildOvertimeEntry = (shift, minutes, multiplier = 1.5) => ({
  id: createId(),
  shift_id: shift.id,
  minutes,
  multiplier,
  note: '',
});

export const buildAllowance = (shift, amountCents) => ({
  id: createId(),
  shift_id: shift.id,
  name: 'Charter',
  amount_cents: amountCents,
});

export const buildLeaveEntry = (date, overrides) => ({
  id: createId(),
  date,
  kind: 'annual',
  paid_minutes: 456,
  loading_pct: 0,
  ...overrides,
});

export const buildPayslip = ({ from, to }, grossCents, overrides) => ({
  id: createId(),
  period_start: from,
  period_end: to,
  gross_cents: grossCents,
  paid_minutes: null,
  overtime_cents: null,
  allowance_cents: null,
  ...overrides,
});
