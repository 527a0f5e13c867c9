import { fillField, getButton, getVisibleText, pickDate, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { buildManualShift } from '../test/builders';

test('a rest warning advises on a short turnaround and does not block it', async ({
  createDriver,
  openPhone,
}) => {
  const user = await createDriver({
    rates: { employment: 'standby' },
    records: { shift: [buildManualShift('2027-01-11', '18:00-23:00')] },
  });
  const page = await openPhone({ user, now: '2027-01-11T09:00:00+11:00' });
  const warning = getVisibleText(page, 'Only 8 h rest between shifts. Your minimum is 10 h.');

  await pressButton(page, 'Add shift');
  await pickDate(page, 'Date', '2027-01-12');
  await fillField(page, 'Sign on', '700');
  await fillField(page, 'Sign off', '1100');
  await expect(warning).toBeVisible();
  await expect(getVisibleText(page, 'not a work diary or legal advice')).toBeVisible();
  await pressButton(page, 'Save shift');

  await expect(getButton(page, /^Tue 12 Jan, 07:00 – 11:00.*rest warning/)).toBeVisible();
  await expect(warning).toBeVisible();
});
