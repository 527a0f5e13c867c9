import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
  pickDate,
  pressButton,
} from './support/actions';
import { test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { buildManualShift, buildRateTable } from '../test/builders';
import { buildAllowance, buildLeaveEntry, buildOvertimeEntry } from '../test/payBuilders';
import { buildSampleRoster } from '../test/sampleRoster';

const NOW = '2027-01-27T12:00:00+11:00';

function buildRecords() {
  const extraShift = buildManualShift('2027-01-28', '06:00-10:00');
  return {
    rate_table: [
      buildRateTable({ base_rate_millicents: 3_300_000, meal_allowance_cents: 1672 }),
      buildRateTable({
        effective_from: '2027-01-01',
        base_rate_millicents: 3_400_000,
        meal_allowance_cents: 1672,
      }),
    ],
    roster_pattern: [buildSampleRoster({ effective_from: '2026-06-01' })],
    shift: [extraShift],
    overtime_entry: [buildOvertimeEntry(extraShift, 25)],
    allowance: [buildAllowance(extraShift, 1672)],
    leave_entry: [buildLeaveEntry('2027-01-19', { loading_pct: 17.5 })],
  };
}

async function openPay({ createDriver, openPhone }, records = buildRecords()) {
  const page = await openPhone({ user: await createDriver({ records }), now: NOW });
  await openTab(page, 'Pay');
  await getVisibleText(page, 'earned since 1 July').waitFor();
  return page;
}

test('pay summary', async ({ createDriver, openPhone }) => {
  const page = await openPay({ createDriver, openPhone });
  await captureScreen(page, 'pay-week');
  await pressButton(page, /^Penalties/);
  await captureScreen(page, 'pay-penalties');
  await pressButton(page, 'Close');
  await pressButton(page, /^Financial year/);
  await captureScreen(page, 'pay-financial-year');
  await pressButton(page, 'Close');
  await getButton(page, /^Pay period/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'pay-shifts');

  await pressButton(page, /^Pay period/);
  await page.getByRole('radio', { name: 'Fortnightly' }).click();
  await pickDate(page, 'First day of a pay period', '2027-01-17');
  await captureScreen(page, 'pay-period-settings');
  await pressButton(page, 'Save pay period');
  await page.getByRole('tab', { name: 'Pay period' }).click();
  await captureScreen(page, 'pay-fortnight');
});

test('pay summary without shifts', async ({ createDriver, openPhone }) => {
  await captureScreen(await openPay({ createDriver, openPhone }, {}), 'pay-empty');
});

test('rates and holidays', async ({ createDriver, openPhone }) => {
  const page = await openPay({ createDriver, openPhone });
  await pressButton(page, /^Rates/);
  await captureScreen(page, 'pay-rates');
  await getButton(page, /^Starting rates/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'pay-rate-history');
  await pressButton(page, 'Add a pay rise or change');
  await captureScreen(page, 'pay-rate-form');
  await fillField(page, 'Sunday', '200');
  await pressButton(page, 'Save rates');
  await getVisibleText(page, 'Added for each break').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pay-rate-form-error');
  await fillField(page, 'Sunday', '2.0');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, /^Public holidays/);
  await pressButton(page, /^Remove Easter Saturday/);
  await captureScreen(page, 'pay-holidays');
  await pressButton(page, 'Add a holiday');
  await captureScreen(page, 'pay-holiday-form');
});

test('payslip check', async ({ createDriver, openPhone }) => {
  const page = await openPay({ createDriver, openPhone });
  await pressButton(page, /^Payslip for/);
  await captureScreen(page, 'payslip-empty');
  await pressButton(page, 'Enter payslip');
  await fillField(page, 'Gross pay', '1,535.78');
  await fillField(page, 'Hours paid', '30.38');
  await fillField(page, 'Overtime', '0');
  await captureScreen(page, 'payslip-form');
  await pressButton(page, 'Compare with estimate');
  await getVisibleText(page, 'Possible cause').waitFor();
  await captureScreen(page, 'payslip-comparison');
});
