import {
  formatDate,
  formatDateRange,
  formatDateWithYear,
  formatDuration,
  formatMoney,
  formatShiftTimes,
} from '../../domain/format';

const SHIFT_ATTACHMENT = {
  getParentId: (record) => record.shift_id,
  getDependencyIds: (record) => [record.shift_id],
  getRoute: (record) => ['ShiftDetail', { shiftId: record.shift_id }],
};

export const DRIVER_RECORD_TYPES = {
  profile: { describe: () => 'Your profile', getRoute: () => ['EditProfile'] },
  preferences: {
    describe: () => 'Your settings',
    getRoute: () => ['Settings'],
    fieldGroups: [['pay_period_days', 'pay_period_start']],
  },
  rate_table: {
    describe: (rateTable) => `Rates from ${formatDateWithYear(rateTable.effective_from)}`,
    getRoute: () => ['Rates'],
    getSortKey: (rateTable) => rateTable.effective_from,
  },
  roster_pattern: {
    describe: (pattern) => `Roster “${pattern.name}”`,
    getRoute: (pattern) => ['RosterEditor', { patternId: pattern.id }],
    getSortKey: (pattern) => pattern.effective_from,
    isImmutable: true,
  },
  shift: {
    describe: (shift) => `Shift ${formatDate(shift.date)}, ${formatShiftTimes(shift)}`,
    getRoute: (shift) => ['ShiftDetail', { shiftId: shift.id, date: shift.date }],
    getSortKey: (shift) => shift.date,
    fieldGroups: [['date', 'sign_on', 'sign_off', 'breaks']],
    // Only the server sets `swapped_out`. A removed shift has no pay or reminder either.
    getRecoveryChanges: ({ status }) =>
      status === 'swapped_out' ? { status: 'cancelled', edited: true } : {},
  },
  overtime_entry: {
    ...SHIFT_ATTACHMENT,
    describe: (entry) => `Overtime, ${formatDuration(entry.minutes)}`,
  },
  allowance: {
    ...SHIFT_ATTACHMENT,
    describe: (allowance) => `${allowance.name}, ${formatMoney(allowance.amount_cents)}`,
  },
  leave_entry: {
    describe: (entry) => `Leave on ${formatDate(entry.date)}`,
    getRoute: (entry) => ['LeaveForm', { date: entry.date }],
    getSortKey: (entry) => entry.date,
    fieldGroups: [['kind', 'paid_minutes', 'loading_pct']],
  },
  payslip: {
    describe: (payslip) =>
      `Payslip for ${formatDateRange({ from: payslip.period_start, to: payslip.period_end })}`,
    getRoute: (payslip) => ['PayslipCheck', { date: payslip.period_start }],
    getSortKey: (payslip) => payslip.period_start,
  },
};
