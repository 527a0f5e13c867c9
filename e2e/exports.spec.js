import { randomUUID } from 'node:crypto';

import { parse as parseCsv } from 'csv-parse/sync';
import sumBy from 'lodash/sumBy';
import nodeIcal from 'node-ical';

import { openMenuItem, pressButton } from './support/actions';
import { printPdf, readSharedFile } from './support/downloads';
import { expect, test } from './support/fixtures';
import { logIncident } from './support/log';
import { formatMoney } from '../domain/format';
import { buildSampleRoster } from '../test/sampleRoster';

const now = '2027-01-25T04:00:00+11:00';
const createRosteredDriver = (createDriver, rates) =>
  createDriver({ rates, records: { roster_pattern: [buildSampleRoster()] } });

async function openExports(page) {
  await openMenuItem(page, 'Settings');
  await pressButton(page, /^Export/);
}

test('the calendar export has an overnight Adelaide shift, offline', async ({
  createDriver,
  openPhone,
}) => {
  const user = await createRosteredDriver(createDriver, { holiday_state: 'SA' });
  const page = await openPhone({ user, now, timezoneId: 'Australia/Perth' });
  await page.context().setOffline(true);
  await openExports(page);

  const events = Object.values(
    nodeIcal.sync.parseICS(await readSharedFile(page, 'Share calendar')),
  );

  expect(events.map(({ start, end }) => [start?.getTime(), end?.getTime()])).toContainEqual([
    Date.parse('2027-01-29T16:20+10:30'),
    Date.parse('2027-01-30T00:48+10:30'),
  ]);
});

test('the CSV and PDF exports of a pay period have the week’s total, offline', async ({
  createDriver,
  openPhone,
}) => {
  const page = await openPhone({ user: await createRosteredDriver(createDriver), now });
  await page.context().setOffline(true);
  const [weekTotal] = (await page.getByLabel(/^Week total/).textContent()).match(/\$.*/);
  await openExports(page);

  const rows = parseCsv(await readSharedFile(page, 'Share CSV'), { bom: true, columns: true });
  const statement = await readSharedFile(page, 'Share PDF');

  expect(formatMoney(sumBy(rows, (row) => Math.round(row.Amount * 100)))).toBe(weekTotal);
  expect(statement).toContain(weekTotal);
});

test('the export of an incident prints its photos, offline', async ({
  browser,
  createDriver,
  openPhone,
}) => {
  const page = await openPhone({ user: await createDriver(), now });
  await page.context().setOffline(true);
  await logIncident(page, { photoCount: 2 });
  await pressButton(page, /Traffic incident/);

  const pdf = await printPdf(browser, await readSharedFile(page, 'Share as PDF'));

  expect(pdf.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(2);
});

test('the export of all data has local and server records', async ({ createDriver, openPhone }) => {
  const user = await createRosteredDriver(createDriver);
  const message = {
    id: randomUUID(),
    depot_id: user.depotId,
    thread_driver_id: user.id,
    body: 'Hi',
  };
  await user.api.post('/chat/messages', message);
  const page = await openPhone({ user, now });
  await openExports(page);

  const data = JSON.parse(await readSharedFile(page, 'Share my data'));

  expect(data).toMatchObject({
    includes_server_records: true,
    records: {
      profile: [{ email: user.email }],
      roster_pattern: [{ name: 'Term roster' }],
      message: [{ body: 'Hi' }],
      swap: [],
    },
  });
});
