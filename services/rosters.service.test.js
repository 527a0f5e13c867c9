import { deleteRoster, endRoster } from './rosters.service';
import { loadProposal, saveRoster } from './rostersDraft.service';
import { loadSchedule } from './schedule.service';
import { formatShiftTimes } from '../domain/format';
import { getRosterShiftId } from '../domain/recordIds';
import { createEditDraft } from '../domain/rosterDraft';
import { createTestAccount } from '../test/account';
import { USER_ID, buildManualShift, buildPattern } from '../test/builders';
import { buildDatedResult, buildImportDraft, buildRotatingResult } from '../test/parseResults';

const TODAY = '2027-01-11';
const DATE = '2027-01-13';
const SHIFT_ID = getRosterShiftId(USER_ID, DATE, 0);

const fillWeek = (day) => Array(7).fill(day);
const termRoster = buildPattern([fillWeek('06:00-14:00')]);
const buildWeeklyDraft = (day, settings) =>
  buildImportDraft(buildRotatingResult([{ 1: fillWeek(day) }]), settings);
const buildDatedDraft = (day) => buildImportDraft(buildDatedResult({ [DATE]: day }));
const buildStoredShift = (times, overrides) =>
  buildManualShift(DATE, times, { id: SHIFT_ID, source: 'roster', ...overrides });

/** Returns a draft that changes every day of the term roster to `times` from today. */
const buildCorrection = (times) => ({
  ...createEditDraft(termRoster, { from: TODAY, to: null }),
  lines: buildWeeklyDraft(times).lines,
});

async function openAccount(storedShifts = []) {
  const records = { roster_pattern: [termRoster], shift: storedShifts };
  const { account, store } = await createTestAccount({ records, now: `${TODAY}T00:00:00Z` });
  const write = (operation, variables) =>
    store.write((writer) => operation(writer, { today: TODAY, ...variables }, account));
  return {
    account,
    store,
    write,
    save: (draft, choices) => write(saveRoster, { draft, choices }),
    async listTimes(date = DATE) {
      const [{ entries }] = await loadSchedule(account, { from: date, to: date });
      return entries.map(({ shift }) => formatShiftTimes(shift));
    },
  };
}

describe('importing a rotating roster', () => {
  it('keeps an edited shift', async () => {
    const { save, listTimes } = await openAccount([
      buildStoredShift('07:00-12:00', { edited: true }),
    ]);

    await save(buildWeeklyDraft('09:00-17:00'));

    expect(await listTimes()).toEqual(['07:00 – 12:00']);
  });

  it('replaces an edited shift when the driver chooses the new roster', async () => {
    const { save, store } = await openAccount([buildStoredShift('07:00-12:00', { edited: true })]);

    await save(buildWeeklyDraft('09:00-17:00'), { [SHIFT_ID]: false });

    expect(await store.list('shift')).toMatchObject([{ sign_on: `${DATE}T09:00`, edited: false }]);
  });

  it('updates a stored shift that was not edited', async () => {
    const { save, listTimes } = await openAccount([buildStoredShift('06:00-14:00')]);

    await save(buildWeeklyDraft('09:00-17:00'));

    expect(await listTimes()).toEqual(['09:00 – 17:00']);
  });

  it('cancels a stored shift on a new day off', async () => {
    const { save, store } = await openAccount([buildStoredShift('06:00-14:00')]);

    await save(buildWeeklyDraft(null));

    expect(await store.list('shift')).toMatchObject([{ status: 'cancelled' }]);
  });

  it('leaves a stored shift before its start alone', async () => {
    const { save, listTimes } = await openAccount([buildStoredShift('06:00-14:00')]);

    await save(buildWeeklyDraft('09:00-17:00', { effective_from: '2027-01-14' }));

    expect(await listTimes()).toEqual(['06:00 – 14:00']);
  });

  it('compares a moved shift with the date that it was rostered on', async () => {
    const fields = { id: SHIFT_ID, source: 'roster', edited: true };
    const { account, store } = await openAccount([
      buildManualShift('2027-01-09', '15:00-20:00', fields),
    ]);

    const { plan } = await loadProposal(store, buildWeeklyDraft('09:00-17:00'), account);

    expect(plan.conflicts).toMatchObject([{ date: DATE, isKeptByDefault: true }]);
  });

  it('stores one pattern when the same roster is imported twice', async () => {
    const { save, store } = await openAccount();

    await save(buildWeeklyDraft('09:00-17:00'));
    await save(buildWeeklyDraft('09:00-17:00'));

    expect(await store.list('roster_pattern')).toHaveLength(2);
  });

  it('takes precedence over an import saved at the same clock time', async () => {
    const { save, listTimes } = await openAccount();

    await save(buildWeeklyDraft('09:00-17:00'));
    await save(buildWeeklyDraft('10:00-18:00'));

    expect(await listTimes()).toEqual(['10:00 – 18:00']);
  });
});

describe('importing a dated roster', () => {
  it('replaces the pattern’s shift on that date', async () => {
    const { save, listTimes } = await openAccount();

    await save(buildDatedDraft('09:00-17:00'));

    expect(await listTimes()).toEqual(['09:00 – 17:00']);
  });

  it('cancels the pattern’s shift on a day off', async () => {
    const { save, listTimes } = await openAccount();

    await save(buildDatedDraft(null));

    expect(await listTimes()).toEqual([]);
  });

  it('duplicates nothing when imported twice', async () => {
    const { save, store } = await openAccount();

    await save(buildDatedDraft('09:00-17:00'));
    await save(buildDatedDraft('09:00-17:00'));

    expect(await store.list('shift')).toHaveLength(1);
  });

  it.each([
    ['Keep mine', true, '08:00 – 16:00'],
    ['Use new roster', false, '09:00 – 17:00'],
  ])('leaves one shift where it overlaps an added one: %s', async (_choice, isKept, times) => {
    const addedShift = buildManualShift(DATE, '08:00-16:00');
    const { save, listTimes } = await openAccount([addedShift]);

    await save(buildDatedDraft('09:00-17:00'), { [addedShift.id]: isKept });

    expect(await listTimes()).toEqual([times]);
  });
});

describe('importing a roster that overlaps a shift from another date or source', () => {
  const PREVIOUS_DATE = '2027-01-12';
  const movedShift = buildManualShift(DATE, '15:00-20:00', {
    id: getRosterShiftId(USER_ID, PREVIOUS_DATE, 0),
    source: 'roster',
    edited: true,
  });

  it.each([
    ['Keep mine', true, '15:00 – 20:00'],
    ['Use new roster', false, '15:00 – 21:00'],
  ])('leaves one shift on the date that one was moved to: %s', async (_choice, isKept, times) => {
    const { save, listTimes } = await openAccount([movedShift]);
    const draft = buildImportDraft(
      buildDatedResult({ [PREVIOUS_DATE]: null, [DATE]: '15:00-21:00' }),
    );

    await save(draft, { [movedShift.id]: isKept });

    expect(await listTimes()).toEqual([times]);
  });

  it('leaves one shift when the moved one was rostered before the import’s dates', async () => {
    const { save, listTimes } = await openAccount([movedShift]);

    await save(buildDatedDraft('15:00-21:00'));

    expect(await listTimes()).toEqual(['15:00 – 20:00']);
  });

  it('leaves one shift where an earlier import had a day off', async () => {
    const { save, listTimes } = await openAccount([
      buildStoredShift('06:00-14:00', { status: 'cancelled' }),
      buildManualShift(DATE, '08:00-16:00'),
    ]);

    await save(buildDatedDraft('09:00-17:00'));

    expect(await listTimes()).toEqual(['08:00 – 16:00']);
  });

  it('keeps both stored shifts when the driver chooses to', async () => {
    const { save, listTimes } = await openAccount([
      buildStoredShift('06:00-14:00'),
      buildManualShift(DATE, '15:00-20:00', { source: 'swap' }),
    ]);

    await save(buildDatedDraft('12:00-18:00'), { [SHIFT_ID]: true });

    expect(await listTimes()).toEqual(['06:00 – 14:00', '15:00 – 20:00']);
  });
});

it.each([
  ['rotating', buildWeeklyDraft('09:00-17:00')],
  ['dated', buildDatedDraft('09:00-17:00')],
])('never writes to a swapped-out shift in a %s import', async (_kind, draft) => {
  const swappedShift = buildStoredShift('06:00-14:00', { status: 'swapped_out' });
  const { save, store } = await openAccount([swappedShift]);
  const shiftsBefore = await store.list('shift');

  await save(draft, { [SHIFT_ID]: false });

  expect(await store.list('shift')).toEqual(shiftsBefore);
});

describe('correcting a roster', () => {
  const holidayDraft = buildWeeklyDraft('10:00-15:00', { effective_to: '2027-01-17' });

  it('does not override a holiday roster', async () => {
    const { save, listTimes } = await openAccount();
    await save(holidayDraft);

    await save(buildCorrection('05:00-13:00'));

    expect(await listTimes('2027-01-17')).toEqual(['10:00 – 15:00']);
    expect(await listTimes('2027-01-18')).toEqual(['05:00 – 13:00']);
  });

  it('does not override a dated roster', async () => {
    const { save, listTimes } = await openAccount();
    await save(buildDatedDraft('09:00-17:00'));

    await save(buildCorrection('05:00-13:00'));

    expect(await listTimes()).toEqual(['09:00 – 17:00']);
  });

  it('updates a stored copy of its shift', async () => {
    const { save, listTimes } = await openAccount([buildStoredShift('06:00-14:00')]);

    await save(buildCorrection('05:00-13:00'));

    expect(await listTimes()).toEqual(['05:00 – 13:00']);
  });
});

describe('ending and deleting a roster', () => {
  const rosterId = termRoster.roster_id;

  it('keeps shifts through the last day and none after, stored copies included', async () => {
    const { write, listTimes } = await openAccount([buildStoredShift('06:00-14:00')]);

    await write(endRoster, { rosterId, lastDate: '2027-01-12' });

    expect(await listTimes('2027-01-12')).toEqual(['06:00 – 14:00']);
    expect(await listTimes('2027-01-13')).toEqual([]);
  });

  it('deletes every version', async () => {
    const { save, write, store } = await openAccount();
    await save(buildCorrection('05:00-13:00'));

    await write(deleteRoster, { rosterId });

    expect(await store.list('roster_pattern')).toEqual([]);
  });

  it('keeps an edited shift of a deleted roster', async () => {
    const { write, listTimes } = await openAccount([
      buildStoredShift('07:00-12:00', { edited: true }),
    ]);

    await write(deleteRoster, { rosterId });

    expect(await listTimes()).toEqual(['07:00 – 12:00']);
  });
});
