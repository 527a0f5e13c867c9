import { loadPayslipCheck } from './payslips.service';
import { updatePreferences } from './profile.service';
import { createTestAccount } from '../test/account';
import { buildManualShift, buildRateTable } from '../test/builders';
import {
  buildAllowance,
  buildLeaveEntry,
  buildOvertimeEntry,
  buildPayslip,
} from '../test/payBuilders';

const WEEK = { from: '2027-01-25', to: '2027-01-31' };
const monday = buildManualShift('2027-01-25', '08:00-13:00'); // $150.00
const australiaDay = buildManualShift('2027-01-26', '05:00-13:00'); // $600.00, or $244.50 if normal
const wednesday = buildManualShift('2027-01-27', '08:00-14:00'); // $180.00
const RECORDS = {
  rate_table: [
    buildRateTable({ base_rate_millicents: 2_900_000 }),
    buildRateTable({ effective_from: '2027-01-01' }),
  ],
  shift: [monday, australiaDay, wednesday],
  overtime_entry: [buildOvertimeEntry(monday, 60), buildOvertimeEntry(wednesday, 20)], // $45, $15
  allowance: [buildAllowance(monday, 1200), buildAllowance(wednesday, 900)],
  leave_entry: [buildLeaveEntry('2027-01-28')], // $228.00
};
const ESTIMATE_CENTS = 123900;

async function compare(gapCents, { figures, records } = {}) {
  const payslip = buildPayslip(WEEK, ESTIMATE_CENTS + gapCents, figures);
  const { account } = await createTestAccount({
    records: { ...RECORDS, payslip: [payslip], ...records },
  });
  return (await loadPayslipCheck(account, '2027-01-27')).comparison;
}

it.each([
  ['a shift with its extras', -20700, 'shift', ['Mon 25 Jan']],
  ['the hours of a shift', -18000, 'shift', ['Wed 27 Jan']],
  ['an extra shift', 18000, 'shift', ['Wed 27 Jan']],
  ['a holiday paid as a normal day', -35550, 'holiday_penalty', ['Australia Day on Tue 26 Jan']],
  ['a holiday paid at the base rate', -36000, 'holiday_penalty', ['Australia Day on Tue 26 Jan']],
  ['an overtime entry', -4500, 'overtime_entry', ['1 h on Mon 25 Jan']],
  ['all the overtime', -6000, 'all_overtime', []],
  ['the allowances', -2100, 'allowances', []],
  ['a leave day', -22800, 'leave', ['Thu 28 Jan']],
  ['the previous base rate', -4060, 'previous_rate', ['$29.00 an hour']],
  ['an amount 10 cents away', -4510, 'overtime_entry', ['1 h on Mon 25 Jan']],
])('names %s as a possible cause', async (_name, gapCents, kind, labels) => {
  expect((await compare(gapCents)).causes).toEqual([{ kind, labels }]);
});

it.each([0, -10, -4511, 4060, 2100])('names no cause for a gap of %i cents', async (gapCents) => {
  expect(await compare(gapCents)).toMatchObject({ gapCents, causes: [] });
});

it('names every shift that has the matching amount', async () => {
  const friday = buildManualShift('2027-01-29', '08:00-14:00');

  const { causes } = await compare(0, { records: { shift: [...RECORDS.shift, friday] } });

  expect(causes).toEqual([{ kind: 'shift', labels: ['Wed 27 Jan', 'Fri 29 Jan'] }]);
});

it('compares only the gross when nothing else was entered', async () => {
  expect((await compare(-100)).lines).toEqual([
    { name: 'gross', payslip: 123800, estimate: 123900, difference: -100 },
  ]);
});

it('splits the gap between the entered lines and the remainder', async () => {
  const figures = { paid_minutes: 1616, overtime_cents: 1500, allowance_cents: 2100 };

  const { lines } = await compare(-4600, { figures });

  expect(lines.map(({ name, difference }) => [name, difference])).toEqual([
    ['hours', -60],
    ['overtime', -4500],
    ['allowances', 0],
    ['remainder', -100],
    ['gross', -4600],
  ]);
});

it('keeps the dates of a payslip after the pay cycle changes', async () => {
  const { account, store } = await createTestAccount({
    records: { payslip: [buildPayslip(WEEK, 100)] },
  });
  const cycle = { pay_period_days: 14, pay_period_start: '2027-01-20' };
  await store.write((writer) => updatePreferences(writer, cycle, account));

  const { period } = await loadPayslipCheck(account, '2027-01-27');

  expect(period).toEqual(WEEK);
});
