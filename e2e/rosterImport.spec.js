import {
  getDayCard,
  getFixturePath,
  importPdf,
  saveRoster,
  selectLine,
  typeMondayLine,
} from './rosterImport.actions';
import {
  fillField,
  getButton,
  getVisibleText,
  openMenuItem,
  pickDate,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { relaunchApp } from './support/signIn';
import { buildSampleRoster } from '../test/sampleRoster';

const MONDAY_25_JANUARY = '2027-01-25T04:00:00+11:00';

async function listServerRecords(user, recordType) {
  const { changes } = (await user.api.get('/sync/pull')).data;
  return changes.filter((change) => change.record_type === recordType).map(({ record }) => record);
}

test('acceptance 2: a 4-line pattern on line 2 from 1 July shows line 4 in the week of 15 July', async ({
  createDriver,
  openPhone,
}) => {
  const page = await openPhone({ user: await createDriver(), now: '2024-07-01T04:00:00+10:00' });
  await openMenuItem(page, 'My roster lines');
  await pressButton(page, 'Type my lines');
  await fillField(page, 'Lines', '4');
  await fillField(page, 'My line', '2');
  await pickDate(page, 'From', '2024-07-01');
  for (const line of [1, 2, 3, 4]) {
    await selectLine(page, line);
    await typeMondayLine(page, `60${line}`, '1400');
  }
  await saveRoster(page);

  await pressButton(page, 'Next week');
  await pressButton(page, 'Next week');

  await expect(getVisibleText(page, '15 – 21 Jul')).toBeVisible();
  await expect(getVisibleText(page, 'Line 4 of 4')).toBeVisible();
  await expect(getDayCard(page, 'Mon 15 Jul, 06:04 – 14:00')).toBeVisible();
});

test('an imported PDF shows on Home and reaches the server', async ({
  createDriver,
  openPhone,
}) => {
  const user = await createDriver();
  const page = await openPhone({ user, now: MONDAY_25_JANUARY });

  await importPdf(page, getFixturePath('rows-ruled'));
  await fillField(page, 'My line', '4');
  await saveRoster(page);

  await expect(getDayCard(page, 'Mon 25 Jan, 17:31 – 00:31')).toBeVisible();
  await expect(getDayCard(page, 'Sun 31 Jan, 08:03 – 16:04')).toBeVisible();
  await expect
    .poll(() => listServerRecords(user, 'roster_pattern'))
    .toMatchObject([{ line_count: 4, anchor_line: 4, anchor_date: '2027-01-25' }]);
});

test('an unreadable PDF opens the empty line editor with the cause', async ({
  createDriver,
  openPhone,
}) => {
  const page = await openPhone({ user: await createDriver(), now: MONDAY_25_JANUARY });

  await importPdf(page, getFixturePath('unreadable-scan'));

  await expect(getVisibleText(page, "Couldn't read this PDF; add lines manually")).toBeVisible();
  await expect(getVisibleText(page, 'It’s a scan or a photo')).toBeVisible();
  await expect(getButton(page, /: Not entered$/)).toHaveCount(7);
});

test('a dated roster replaces the pattern’s shifts on its dates', async ({
  createDriver,
  openPhone,
}) => {
  const user = await createDriver({ records: { roster_pattern: [buildSampleRoster()] } });
  const page = await openPhone({ user, now: '2027-02-01T04:00:00+11:00' });

  await importPdf(page, getFixturePath('dated-fortnight'));
  await saveRoster(page);

  await expect(getDayCard(page, 'Mon 1 Feb, 05:48 – 15:09')).toBeVisible();
  await expect(getDayCard(page, 'Tue 2 Feb, 05:12')).toHaveCount(0);
  await expect
    .poll(async () =>
      (await listServerRecords(user, 'shift')).filter((shift) => shift.status === 'planned'),
    )
    .toHaveLength(9);
});

test('a driver picks one rotation of several and starts in week 2 of its line', async ({
  createDriver,
  openPhone,
}) => {
  const page = await openPhone({ user: await createDriver(), now: MONDAY_25_JANUARY });

  await importPdf(page, getFixturePath('grid-fortnight-two-rotations'));
  await pressButton(page, /Lines 101 to 104/);
  await fillField(page, 'My line', '102');
  await page.getByRole('tab', { name: 'I’m in week 2' }).click();
  await saveRoster(page);

  await expect(getDayCard(page, 'Mon 25 Jan, 06:16 – 14:41')).toBeVisible();
  await pressButton(page, 'Next week');
  await expect(getDayCard(page, 'Mon 1 Feb, 05:49 – 17:03')).toBeVisible();
});

test('a half-typed roster survives an app kill', async ({ createDriver, openPhone }) => {
  const page = await openPhone({ user: await createDriver(), now: MONDAY_25_JANUARY });
  await openMenuItem(page, 'My roster lines');
  await pressButton(page, 'Type my lines');
  await typeMondayLine(page, '530', '1345');
  // The draft is stored 300 ms after the last change, and nothing on screen marks that.
  await page.waitForTimeout(2000);

  await relaunchApp(page);
  await openMenuItem(page, 'My roster lines');
  await pressButton(page, 'Continue');

  await expect(getButton(page, 'Monday: on 05:30, off 13:45')).toBeVisible();
});

test('a line that was not entered is filled in from Home', async ({ createDriver, openPhone }) => {
  const pattern = buildSampleRoster({ line_count: 5, anchor_line: 2 });
  const user = await createDriver({ records: { roster_pattern: [pattern] } });
  const page = await openPhone({ user, now: MONDAY_25_JANUARY });

  await getDayCard(page, 'Mon 25 Jan, Line not entered').click();
  await typeMondayLine(page, '530', '1345');
  await saveRoster(page);

  await expect(getDayCard(page, 'Mon 25 Jan, 05:30 – 13:45')).toBeVisible();
  await expect.poll(() => listServerRecords(user, 'roster_pattern')).toHaveLength(2);
});
