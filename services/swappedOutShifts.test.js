import { reconcileReminders } from './reminders.service';
import { saveRoster } from './rostersDraft.service';
import { loadSchedule } from './schedule.service';
import { editShift, loadShiftEntry } from './shifts.service';
import * as notifications from '../dev/fakes/notifications';
import { getRosterShiftId } from '../domain/recordIds';
import { sumSchedule } from '../domain/schedule';
import { createTestAccount } from '../test/account';
import { USER_ID, buildDuty, buildManualShift } from '../test/builders';
import { buildDatedResult, buildImportDraft, buildRotatingResult } from '../test/parseResults';

const NOW = '2027-01-11T09:00+11:00';
const DATE = '2027-01-13';
const TIMES = '07:00-15:00';
const NO_PAY_OR_REMINDER = { totalCents: 0, reminderCount: 0 };

const rosterShift = buildManualShift(DATE, TIMES, {
  id: getRosterShiftId(USER_ID, DATE, 0),
  source: 'roster',
});
const addedShift = buildManualShift(DATE, TIMES);
const datedDraft = buildImportDraft(buildDatedResult({ [DATE]: TIMES }));
const rotatingDraft = buildImportDraft(buildRotatingResult([{ 1: Array(7).fill(TIMES) }]));
const markSwappedOut = (shift) => ({ ...shift, status: 'swapped_out' });

const importRoster = (account, draft) =>
  account.store.write((writer) => saveRoster(writer, { draft }, account));

async function loadPayAndReminders(account) {
  await reconcileReminders(account);
  const days = await loadSchedule(account, { from: DATE, to: DATE });
  const reminders = await notifications.listScheduled();
  return {
    totalCents: sumSchedule(days).total_cents,
    reminderCount: reminders.filter(({ data }) => data.screen.params.date === DATE).length,
  };
}

beforeEach(notifications.cancelAll);

it.each([
  ['dated', 'rostered', datedDraft, rosterShift],
  ['rotating', 'rostered', rotatingDraft, rosterShift],
  ['dated', 'added', datedDraft, addedShift],
  ['rotating', 'added', rotatingDraft, addedShift],
])('a %s import gives a swapped-out %s shift no pay or reminder', async (_a, _b, draft, shift) => {
  const records = { shift: [markSwappedOut(shift)] };
  const { account } = await createTestAccount({ now: NOW, records });

  await importRoster(account, draft);

  expect(await loadPayAndReminders(account)).toEqual(NO_PAY_OR_REMINDER);
});

it('an import still adds a shift with other times beside a swapped-out added one', async () => {
  const records = { shift: [markSwappedOut(addedShift)] };
  const { account } = await createTestAccount({ now: NOW, records });

  await importRoster(account, buildImportDraft(buildDatedResult({ [DATE]: '13:00-17:00' })));

  expect(await loadPayAndReminders(account)).toEqual({ totalCents: 12_000, reminderCount: 1 });
});

it('an edit made offline gives a swapped-out shift no pay or reminder once it uploads', async () => {
  const records = { shift: [rosterShift] };
  const { account, server } = await createTestAccount({ now: NOW, records });
  const entry = await loadShiftEntry(account, { shiftId: rosterShift.id });
  await editShift(account, { entry, duty: buildDuty('08:00-16:00'), date: DATE });
  await reconcileReminders(account);
  const record = markSwappedOut(rosterShift);
  server.resetHandlers();
  server.onPost('/sync/push').reply(({ data }) => [
    200,
    {
      results: JSON.parse(data).mutations.map(({ id }) => ({ id, status: 'applied' })),
      changes: [{ record_type: 'shift', record_id: record.id, version: 2, record }],
    },
  ]);

  await account.sync.synchronize();

  expect(await loadPayAndReminders(account)).toEqual(NO_PAY_OR_REMINDER);
});
