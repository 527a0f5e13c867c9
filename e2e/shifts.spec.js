import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
  pickDate,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { buildDuty, buildPattern } from '../test/builders';

const now = '2027-01-11T05:00:00+11:00';
const DAY_SHIFT = '08:00-16:00';
const buildRecords = () => ({
  roster_pattern: [buildPattern([[...Array(5).fill(DAY_SHIFT), null, null]])],
});

const getEstimate = (page) => page.getByLabel(/^Estimate/).filter({ visible: true });
const getWeekTotal = (page) => page.getByLabel(/^Week total/);
const waitForUpload = (page) => expect(page.getByLabel('Not uploaded yet')).toHaveCount(0);

async function enterTimes(page, signOn, signOff) {
  await fillField(page, 'Sign on', signOn);
  await fillField(page, 'Sign off', signOff);
}

// The specification prints $234.00, but its own working, 2 h × 1.5 + 2 h × 2.0 at $30, is $210.00.
test('acceptance 3: a full-time Saturday from 10:00 to 14:00 is split at noon', async ({
  createDriver,
  openPhone,
}) => {
  const page = await openPhone({ user: await createDriver({ records: buildRecords() }), now });

  await pressButton(page, 'Sat 16 Jan, Day off');
  await pressButton(page, /Work this day/);
  await enterTimes(page, '1000', '1400');
  await pressButton(page, 'Save shift');
  await pressButton(page, /^Sat 16 Jan, 10:00 – 14:00/);

  await expect(getVisibleText(page, '10:00–12:00 · 2 h × 1.5')).toBeVisible();
  await expect(getVisibleText(page, '12:00–14:00 · 2 h × 2.0')).toBeVisible();
  await expect(getEstimate(page)).toContainText('$210.00');
});

test('acceptance 4: a casual adds a Tuesday from 08:00 to 12:00 for $156.00', async ({
  createDriver,
  openPhone,
}) => {
  const user = await createDriver({ rates: { employment: 'casual' } });
  const page = await openPhone({ user, now });

  await pressButton(page, 'Add a shift');
  await pickDate(page, 'Date', '2027-01-12');
  await enterTimes(page, '8', '12');
  await pressButton(page, 'Save shift');
  await pressButton(page, /^Tue 12 Jan, 08:00 – 12:00/);

  await expect(getEstimate(page)).toContainText('$156.00');
});

test('acceptance 5: eight hours on 26 January in NSW are priced at 2.5', async ({
  createDriver,
  openPhone,
}) => {
  const user = await createDriver({ rates: { holiday_state: 'NSW' }, records: buildRecords() });
  const page = await openPhone({ user, now: '2027-01-25T05:00:00+11:00' });

  await pressButton(page, /^Tue 26 Jan, 08:00 – 16:00/);

  await expect(getVisibleText(page, '08:00–16:00 · 8 h × 2.5')).toBeVisible();
  await expect(getEstimate(page)).toContainText('$600.00');
});

test('acceptance 6: 60 minutes of overtime at 1.5 raise the week by $45.00', async ({
  createDriver,
  openPhone,
}) => {
  const page = await openPhone({ user: await createDriver({ records: buildRecords() }), now });
  await expect(getWeekTotal(page)).toContainText('$1,200.00');

  await pressButton(page, /^Mon 11 Jan, 08:00/);
  await pressButton(page, 'Add overtime');
  await fillField(page, 'Minutes', '60');
  await pressButton(page, 'Save overtime');
  await expect(getEstimate(page)).toContainText('$285.00');
  await pressButton(page, 'Back');

  await expect(getWeekTotal(page)).toContainText('$1,245.00');
  await openTab(page, 'Pay');
  await expect(page.getByLabel('Overtime, 1 h, $45.00')).toBeVisible();
  await expect(getVisibleText(page, '$1,245.00').last()).toBeVisible();
});

test('a removed meal allowance stays removed on a new phone', async ({
  createDriver,
  openPhone,
}) => {
  const duty = buildDuty(DAY_SHIFT, { breaks: ['12:00-13:00'] });
  duty.breaks[0].outside_depot = true;
  const user = await createDriver({
    rates: { meal_allowance_cents: 1672 },
    records: { roster_pattern: [buildPattern([Array(7).fill(duty)])] },
  });
  const oldPhone = await openPhone({ user, now });
  await pressButton(oldPhone, /^Mon 11 Jan, 08:00/);
  await expect(getEstimate(oldPhone)).toContainText('$226.72');

  await pressButton(oldPhone, /^Meal allowance/);
  await pressButton(oldPhone, 'Remove from this shift');
  await expect(getEstimate(oldPhone)).toContainText('$210.00');
  await waitForUpload(oldPhone);
  const newPhone = await openPhone({ user, now });
  await pressButton(newPhone, /^Mon 11 Jan, 08:00/);

  await expect(getButton(newPhone, /^Meal allowance/)).toContainText('Removed');
  await expect(getEstimate(newPhone)).toContainText('$210.00');
});

test('a shift moved while offline is on its new date on a new phone', async ({
  createDriver,
  openPhone,
}) => {
  const user = await createDriver({ records: buildRecords() });
  const oldPhone = await openPhone({ user, now });
  await pressButton(oldPhone, /^Fri 15 Jan, 08:00/);
  await oldPhone.context().setOffline(true);

  await pressButton(oldPhone, /Move to another date/);
  await pickDate(oldPhone, 'New date', '2027-01-17');
  await pressButton(oldPhone, 'Move shift');
  await expect(getEstimate(oldPhone)).toContainText('$480.00');
  await oldPhone.context().setOffline(false);
  await waitForUpload(oldPhone);
  const newPhone = await openPhone({ user, now });

  await expect(getButton(newPhone, /^Fri 15 Jan, Moved to Sun 17 Jan/)).toBeVisible();
  await expect(getWeekTotal(newPhone)).toContainText('$1,440.00');
});

test('leave that is undone and marked again reaches a new phone', async ({
  createDriver,
  openPhone,
}) => {
  const user = await createDriver({ records: buildRecords() });
  const oldPhone = await openPhone({ user, now });
  async function markUnpaidLeave() {
    await pressButton(oldPhone, 'Thursday 14 January');
    await pressButton(oldPhone, /Mark leave/);
    await oldPhone.getByRole('radio', { name: 'Unpaid' }).click();
    await pickDate(oldPhone, 'Last day', '2027-01-15');
    await pressButton(oldPhone, 'Save leave');
    await expect(getWeekTotal(oldPhone)).toContainText('$720.00');
  }

  await markUnpaidLeave();
  await pressButton(oldPhone, 'Undo');
  await expect(getWeekTotal(oldPhone)).toContainText('$1,200.00');
  await markUnpaidLeave();
  await waitForUpload(oldPhone);
  const newPhone = await openPhone({ user, now });

  await expect(getButton(newPhone, 'Fri 15 Jan, Unpaid leave')).toBeVisible();
  await expect(getWeekTotal(newPhone)).toContainText('$720.00');
});
