import { openMenuItem, pressButton } from './support/actions';
import { printPdf, readSharedFile } from './support/downloads';
import { test } from './support/fixtures';
import { logIncident } from './support/log';
import { captureScreen } from './support/screenshots';
import { buildSampleRoster } from '../test/sampleRoster';

test('exports', async ({ browser, createDriver, openPhone }) => {
  const user = await createDriver({ records: { roster_pattern: [buildSampleRoster()] } });
  const page = await openPhone({ user, now: '2027-01-25T04:12:00+11:00' });
  await openMenuItem(page, 'Settings');
  await pressButton(page, /^Export/);
  await captureScreen(page, 'exports');
  await printPdf(browser, await readSharedFile(page, 'Share PDF'), 'screenshots/pay-statement.pdf');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await logIncident(page, { photoCount: 3 });
  await pressButton(page, /Traffic incident/);
  await printPdf(browser, await readSharedFile(page, 'Share as PDF'), 'screenshots/incident.pdf');
});
