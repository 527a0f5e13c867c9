import { getButton, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { buildPattern } from '../test/builders';
import { buildSampleRoster } from '../test/sampleRoster';

const getWeekTotal = (page) => page.getByLabel(/^Week total/);

async function swipeLeft(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x: 340, y: 420 }]);
  for (let x = 320; x >= 80; x -= 20) await dispatchTouch('touchMove', [{ x, y: 420 }]);
  await dispatchTouch('touchEnd', []);
}

test('swiping changes the week, and Today returns', async ({ createDriver, openPhone }) => {
  const user = await createDriver({ records: { roster_pattern: [buildSampleRoster()] } });
  const page = await openPhone({ user, now: '2027-01-25T04:12:00+11:00', hasTouch: true });
  await expect(getVisibleText(page, 'Line 4 of 4')).toBeVisible();

  await swipeLeft(page);
  await expect(getVisibleText(page, 'Line 1 of 4')).toBeVisible();

  await pressButton(page, 'Today');
  await expect(getVisibleText(page, '25 – 31 Jan')).toBeVisible();
});

// Both nights run from Saturday 22:00 to Sunday 06:00 by the clock: 8 h at double time.
const buildNightRoster = () =>
  buildPattern([['00:30-06:30', null, null, null, null, '22:00-06:00', null]]);
const DAYLIGHT_SAVING_CHANGES = [
  {
    name: 'ends',
    now: '2027-04-04T23:30:00+10:00',
    week: '29 Mar – 4 Apr',
    saturday: 'Sat 3 Apr',
    nextMonday: 'Mon 5 Apr',
  },
  {
    name: 'starts',
    now: '2027-10-03T23:30:00+11:00',
    week: '27 Sep – 3 Oct',
    saturday: 'Sat 2 Oct',
    nextMonday: 'Mon 4 Oct',
  },
];
// In Victoria, neither following Monday is a public holiday.
const rates = { holiday_state: 'VIC' };

for (const timezoneId of ['Australia/Perth', 'Australia/Adelaide', 'UTC']) {
  for (const { name, now, week, saturday, nextMonday } of DAYLIGHT_SAVING_CHANGES) {
    test(`the roster and its pay are the same in ${timezoneId} when daylight saving ${name}`, async ({
      createDriver,
      openPhone,
    }) => {
      const user = await createDriver({ rates, records: { roster_pattern: [buildNightRoster()] } });

      const page = await openPhone({ user, now, timezoneId });

      expect(await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(
        timezoneId,
      );
      await expect(getVisibleText(page, week)).toBeVisible();
      await expect(getButton(page, `${saturday}, 22:00 – 06:00, Late, $480.00`)).toBeVisible();
      await pressButton(page, 'Next week');
      await expect(getButton(page, new RegExp(`^${nextMonday}, 00:30 – 06:30`))).toBeVisible();
      await expect(getWeekTotal(page)).toContainText('$684.75');
    });
  }
}
