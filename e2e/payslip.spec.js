import { fillField, getVisibleText, openTab, pickDate, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { buildManualShift } from '../test/builders';

const NOW = '2026-02-05T12:00:00+11:00';

test('a fortnightly payslip entered offline names a possible cause and syncs', async ({
  createDriver,
  openPhone,
}) => {
  // $150.00, and $600.00 on Australia Day.
  const shifts = [
    buildManualShift('2026-01-22', '08:00-13:00'),
    buildManualShift('2026-01-26', '08:00-16:00'),
  ];
  const user = await createDriver({ records: { shift: shifts } });
  const page = await openPhone({ user, now: NOW });
  await openTab(page, 'Pay');
  await expect(getVisibleText(page, '$750.00 earned since 1 July')).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, /^Pay period/);
  await page.getByRole('radio', { name: 'Fortnightly' }).click();
  await pickDate(page, 'First day of a pay period', '2026-01-21');
  await pressButton(page, 'Save pay period');
  await pressButton(page, /^Payslip for 21 Jan – 3 Feb/);
  await pressButton(page, 'Enter payslip');
  await fillField(page, 'Gross pay', '390');
  await fillField(page, 'Hours paid', '13');
  await pressButton(page, 'Compare with estimate');

  await expect(getVisibleText(page, 'the extra pay for Australia Day on Mon 26 Jan')).toBeVisible();
  await expect(page.getByText(/underpa/i)).toHaveCount(0);

  const upload = page.waitForResponse('**/sync/push');
  await page.context().setOffline(false);
  await upload;
  const secondPage = await openPhone({ user, now: NOW });
  await openTab(secondPage, 'Pay');
  await expect(getVisibleText(secondPage, '$360.00 less than your estimate')).toBeVisible();
});
