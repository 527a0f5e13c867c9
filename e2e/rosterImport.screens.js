import {
  choosePdf,
  getFixturePath,
  importPdf,
  selectLine,
  typeMondayLine,
} from './rosterImport.actions';
import { fillField, getButton, getVisibleText, openMenuItem, pressButton } from './support/actions';
import { test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { relaunchApp } from './support/signIn';
import { buildPattern } from '../test/builders';
import { buildSampleRoster } from '../test/sampleRoster';

const now = '2027-01-25T04:12:00+11:00';

const capture = (page, state) => captureScreen(page, `import-${state}`);

test('uploading', async ({ createDriver, openPhone }) => {
  const page = await openPhone({ user: await createDriver(), now });
  const progress = { id: 'stalled', status: 'parsing', parsed_page_count: 2, page_count: 6 };
  await page.route('**/roster/parse{,/*}', (route) => route.fulfill({ json: progress }));
  await openMenuItem(page, 'Import roster');
  await capture(page, 'start');

  await choosePdf(page, getFixturePath('rows-ruled'));
  await getVisibleText(page, 'Reading page 3 of 6').waitFor();
  await capture(page, 'progress');

  await page.clock.setSystemTime(new Date('2027-01-25T04:15:00+11:00'));
  await getButton(page, 'Try again').waitFor();
  await capture(page, 'timeout');

  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await openMenuItem(page, 'Import roster');
  await capture(page, 'offline');
});

test('checking an import', async ({ createDriver, openPhone }) => {
  const user = await createDriver({ records: { roster_pattern: [buildSampleRoster()] } });
  const page = await openPhone({ user, now });
  await pressButton(page, /^Tue 26 Jan, 08:30/);
  await pressButton(page, /^Remove/);
  await getButton(page, /^Restore/)
    .first()
    .waitFor();
  await relaunchApp(page);
  await importPdf(page, getFixturePath('rows-invalid-cells'));
  await fillField(page, 'My line', '4');
  await capture(page, 'check');

  await pressButton(page, 'Check next');
  await capture(page, 'check-day');

  await pressButton(page, 'Close');
  await pressButton(page, 'Preview and save');
  await capture(page, 'unchecked-days');

  await pressButton(page, 'Leave out and continue');
  await getButton(page, 'Save roster').waitFor();
  await capture(page, 'review');

  await getVisibleText(page, 'Mon 1 Feb').last().scrollIntoViewIfNeeded();
  await capture(page, 'review-weeks');
});

test('rotations and dated rosters', async ({ createDriver, openPhone }) => {
  const page = await openPhone({ user: await createDriver(), now });
  await importPdf(page, getFixturePath('grid-fortnight-two-rotations'));
  await getButton(page, /Lines 101 to 104/).waitFor();
  await capture(page, 'rotations');

  await pressButton(page, /Lines 101 to 104/);
  await pressButton(page, 'Preview and save');
  await capture(page, 'fortnight');

  await pressButton(page, 'Back');
  await capture(page, 'leaving');

  await pressButton(page, 'Keep as a draft');
  await openMenuItem(page, 'Import roster');
  await capture(page, 'draft');

  await pressButton(page, 'Discard it and start again');
  await pressButton(page, 'Discard');
  await choosePdf(page, getFixturePath('dated-fortnight'));
  await getButton(page, 'Preview and save').waitFor();
  await capture(page, 'dated');
});

test('typing lines', async ({ createDriver, openPhone }) => {
  const page = await openPhone({ user: await createDriver(), now });
  await openMenuItem(page, 'My roster lines');
  await capture(page, 'list-empty');

  await pressButton(page, 'Import a roster PDF');
  await choosePdf(page, getFixturePath('unreadable-password'));
  await getButton(page, 'Try another PDF').waitFor();
  await capture(page, 'unreadable');

  await pressButton(page, /7-day lines from Monday/);
  await capture(page, 'layout');

  await pressButton(page, 'Done');
  await fillField(page, 'Lines', '12');
  await typeMondayLine(page, '512', '1340');
  await selectLine(page, 2);
  await pressButton(page, 'Monday: Not entered');
  await capture(page, 'day');

  await pressButton(page, 'Close');
  await pressButton(page, 'Copy a line');
  await capture(page, 'line-options');
});

test('saved rosters', async ({ createDriver, openPhone }) => {
  const holidayRoster = buildPattern([Array(7).fill('09:00-15:00')], {
    name: 'Autumn school holidays',
    anchor_date: '2027-04-12',
    effective_to: '2027-04-25',
    imported_at: '2027-01-10T00:00:00Z',
  });
  const records = { roster_pattern: [buildSampleRoster(), holidayRoster] };
  const page = await openPhone({ user: await createDriver({ records }), now });
  await openMenuItem(page, 'My roster lines');
  await capture(page, 'list');

  await pressButton(page, /Term roster/);
  await capture(page, 'detail');

  await pressButton(page, 'End');
  await capture(page, 'end');

  await pressButton(page, 'Close');
  await pressButton(page, 'Edit');
  await capture(page, 'edit');
});
