import { fillField, getVisibleText, openTab, pickDate, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { buildManualShift } from '../test/builders';

const getGross = (page) => page.getByLabel(/^Gross estimate/);

test('a rate change from 1 July reprices July, leaves June alone and reaches a second phone', async ({
  createDriver,
  openPhone,
}) => {
  const shifts = ['2026-06-24', '2026-07-01'].map((date) => buildManualShift(date, '08:00-16:00'));
  const user = await createDriver({ records: { shift: shifts } });
  const now = '2026-07-03T12:00:00+10:00';
  const page = await openPhone({ user, now });
  await openTab(page, 'Pay');
  await expect(getGross(page)).toContainText('$240.00');

  await pressButton(page, /^Rates/);
  await pressButton(page, 'Add a pay rise or change');
  await pickDate(page, 'Applies from', '2026-07-01');
  await fillField(page, 'Base hourly rate', '32');
  await pressButton(page, 'Save rates');
  await expect(getVisibleText(page, 'Base hourly rate: $30.00 to $32.00')).toBeVisible();
  await expect(page.getByLabel('Not uploaded yet')).toHaveCount(0);

  const secondPage = await openPhone({ user, now });
  await openTab(secondPage, 'Pay');
  await expect(getGross(secondPage)).toContainText('$256.00');
  await pressButton(secondPage, 'Previous week');
  await expect(getGross(secondPage)).toContainText('$240.00');
});

test('a holiday that the driver adds offline is priced at the holiday rate', async ({
  createDriver,
  openPhone,
}) => {
  const user = await createDriver({
    records: { shift: [buildManualShift('2026-08-12', '08:00-16:00')] },
  });
  const page = await openPhone({ user, now: '2026-08-10T12:00:00+10:00' });
  await openTab(page, 'Pay');
  await expect(getGross(page)).toContainText('$240.00');
  await page.context().setOffline(true);

  await pressButton(page, /^Public holidays/);
  await pressButton(page, 'Add a holiday');
  await fillField(page, 'Name', 'Show day');
  await pickDate(page, 'Date', '2026-08-12');
  await pressButton(page, 'Save holiday');
  await expect(getVisibleText(page, 'Added by you')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getGross(page)).toContainText('$600.00');
});

test('tapping a bar of the pay chart selects its week', async ({ createDriver, openPhone }) => {
  const user = await createDriver({
    records: { shift: [buildManualShift('2026-06-23', '08:00-13:00')] },
  });
  const page = await openPhone({ user, now: '2026-08-10T12:00:00+10:00' });
  await openTab(page, 'Pay');

  await page.getByRole('img', { name: /^22 – 28 Jun/ }).click({ position: { x: 35, y: 70 } });

  await expect(getGross(page)).toContainText('$150.00');
});
