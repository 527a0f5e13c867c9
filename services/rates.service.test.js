import { deleteRates, saveRates } from './rates.service';
import { loadSchedule } from './schedule.service';
import { getWeekRange } from '../domain/calendar';
import { deriveRecordId } from '../domain/recordIds';
import { sumSchedule } from '../domain/schedule';
import { createTestAccount } from '../test/account';
import { USER_ID, buildPattern, buildRateTable } from '../test/builders';

const RISE = { base_rate_millicents: 3_200_000 };
const getRowId = (date) => deriveRecordId(USER_ID, 'rate_table', date);
const buildRow = (date, values) =>
  buildRateTable({ id: getRowId(date), effective_from: date, ...values });

/** The driver works 8 hours each Wednesday: $240 at $30, and $256 at $32. */
async function createDriver(rows = [buildRow('2026-01-01')]) {
  const pattern = buildPattern([[null, null, '08:00-16:00', null, null, null, null]], {
    anchor_date: '2025-12-01',
  });
  const { account, store } = await createTestAccount({
    records: { rate_table: rows, roster_pattern: [pattern] },
  });
  return {
    save: (change) => store.write((writer) => saveRates(writer, change, account)),
    remove: (date) => store.write((writer) => deleteRates(writer, getRowId(date), account)),
    getWeekTotals: (dates) =>
      Promise.all(
        dates.map(
          async (date) => sumSchedule(await loadSchedule(account, getWeekRange(date))).total_cents,
        ),
      ),
    listRates: async () =>
      (await store.list('rate_table')).map((row) => [row.effective_from, row.base_rate_millicents]),
  };
}

it('leaves June unchanged after a rise from 1 July', async () => {
  const driver = await createDriver();

  await driver.save({ date: '2026-07-01', values: RISE });

  expect(await driver.getWeekTotals(['2026-06-24', '2026-07-01'])).toEqual([24000, 25600]);
});

it('reprices every week since a backdated rise, across a later change', async () => {
  const driver = await createDriver([
    buildRow('2026-01-01'),
    buildRow('2026-09-01', { meal_allowance_cents: 1672 }),
  ]);

  await driver.save({ date: '2026-07-01', values: RISE });

  const totals = await driver.getWeekTotals([
    '2026-06-24',
    '2026-07-08',
    '2026-09-09',
    '2026-12-02',
  ]);
  expect(totals).toEqual([24000, 25600, 25600, 25600]);
});

it('keeps a later rise when an earlier one is backdated', async () => {
  const driver = await createDriver([
    buildRow('2026-01-01'),
    buildRow('2026-09-01', { base_rate_millicents: 3_500_000 }),
  ]);

  await driver.save({ date: '2026-07-01', values: RISE });

  expect(await driver.getWeekTotals(['2026-07-08', '2026-09-09'])).toEqual([25600, 28000]);
});

it.each(['2026-07-01', '2026-08-01'])(
  'leaves June unchanged after a rise from 1 July when the first row dates from %s',
  async (firstDate) => {
    const driver = await createDriver([buildRow(firstDate)]);

    await driver.save({ date: '2026-07-01', values: RISE });

    const totals = await driver.getWeekTotals(['2026-06-24', '2026-07-01', '2026-08-05']);
    expect(totals).toEqual([24000, 25600, 25600]);
  },
);

it('reprices all weeks when the first row is corrected', async () => {
  const driver = await createDriver();

  await driver.save({ rateTableId: getRowId('2026-01-01'), values: RISE });

  expect(await driver.getWeekTotals(['2025-12-03', '2026-07-01'])).toEqual([25600, 25600]);
});

it('keeps one row for two changes from the same date', async () => {
  const driver = await createDriver([buildRow('2026-01-01'), buildRow('2026-07-01', RISE)]);

  await driver.save({ date: '2026-07-01', values: { base_rate_millicents: 3_300_000 } });

  expect(await driver.listRates()).toEqual([
    ['2026-01-01', 3_000_000],
    ['2026-07-01', 3_300_000],
  ]);
});

it('stores no row for a change that changes nothing', async () => {
  const driver = await createDriver();

  await driver.save({ date: '2026-07-01', values: { base_rate_millicents: 3_000_000 } });

  expect(await driver.listRates()).toEqual([['2026-01-01', 3_000_000]]);
});

it('moves a rise to a later date, past another change', async () => {
  const driver = await createDriver([
    buildRow('2026-01-01'),
    buildRow('2026-07-01', RISE),
    buildRow('2026-08-01', { ...RISE, meal_allowance_cents: 1672 }),
  ]);

  await driver.save({ rateTableId: getRowId('2026-07-01'), date: '2026-09-01', values: RISE });

  expect(await driver.listRates()).toEqual([
    ['2026-01-01', 3_000_000],
    ['2026-08-01', 3_000_000],
    ['2026-09-01', 3_200_000],
  ]);
});

it('undoes a deleted rise in the later rows that inherited it', async () => {
  const driver = await createDriver([
    buildRow('2026-01-01'),
    buildRow('2026-07-01', RISE),
    buildRow('2026-08-01', { ...RISE, meal_allowance_cents: 1672 }),
  ]);

  await driver.remove('2026-07-01');

  expect(await driver.listRates()).toEqual([
    ['2026-01-01', 3_000_000],
    ['2026-08-01', 3_000_000],
  ]);
});

it('refuses to delete the only row', async () => {
  const driver = await createDriver();

  await expect(driver.remove('2026-01-01')).rejects.toThrow('The only rate_table');
});
