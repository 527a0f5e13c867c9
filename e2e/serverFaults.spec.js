// Each test stops one service while a phone saves shifts and drivers ask for sign-in codes.
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from '@playwright/test';

import { createDatabaseIfMissing, dropDatabase } from '../dev/postgres.mjs';
import { runServerCommand, startTestStack, startWorker } from '../dev/stack.mjs';
import { createUser, listMail } from '../dev/testAccounts.mjs';
import { buildManualShift } from '../test/builders';
import { openHeadlessPhone } from './support/headlessPhone';
import {
  runPostgresCommand,
  startPrivatePostgres,
  startPrivateRedis,
} from './support/privateServices.mjs';
import { NEXT_MONDAY } from './support/swaps';

const PHASE_DURATION_MS = 1500;
const RECOVERY_TIMEOUT_MS = 90_000;

test.describe.configure({ mode: 'default', timeout: 240_000 });

let postgres;
let redis;
let stack;

test.beforeAll(async () => {
  [postgres, redis] = await Promise.all([startPrivatePostgres(), startPrivateRedis()]);
  stack = await startTestStack({ databaseServerUrl: postgres.url, redisUrl: redis.url });
});

test.afterAll(async () => {
  await stack?.stop();
  await Promise.all([postgres.remove(), redis.stop()]);
});

const saveShift = (phone) =>
  phone.store.write((writer) =>
    writer.create('shift', buildManualShift('2027-03-01', '08:00-12:00')),
  );

/** Returns a function that stops the traffic and resolves with what the server accepted. */
function startTraffic(phone) {
  const traffic = { shiftIds: [], emails: [] };
  let isRunning = true;
  const run = (async () => {
    while (isRunning) {
      traffic.shiftIds.push(await saveShift(phone));
      const email = `${randomUUID()}@example.com`;
      const response = await fetch(`${stack.apiUrl}/auth/request-code`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email, employee_id: 'D1042' }),
      });
      if (response.ok) traffic.emails.push(email);
      await sleep(300);
    }
  })();
  return async () => {
    isRunning = false;
    await run;
    return traffic;
  };
}

async function listServerShifts(user) {
  const phone = await openHeadlessPhone(stack, user);
  const shifts = await phone.store.list('shift');
  await phone.kill();
  return shifts;
}

async function listUndeliveredEmails(emails) {
  const mailboxes = await Promise.all(emails.map((email) => listMail(stack, email)));
  return emails.filter((_, index) => mailboxes[index].length === 0);
}

const SERVICES = {
  PostgreSQL: { stop: () => postgres.stop(), start: () => postgres.start() },
  Redis: { stop: () => redis.stop(), start: () => redis.start() },
  'the worker': {
    stop: () => stack.services.defaultWorker.stop(),
    start: () => (stack.services.defaultWorker = startWorker(stack.environment, 'default')),
  },
  SMTP: {
    stop: () => stack.services.mailSink.stopSmtp(),
    start: () => stack.services.mailSink.startSmtp(),
  },
};

for (const [name, service] of Object.entries(SERVICES)) {
  test(`restarting ${name} under traffic loses nothing`, async () => {
    const user = await createUser(stack);
    const phone = await openHeadlessPhone(stack, user);
    const stopTraffic = startTraffic(phone);

    for (const changeState of [service.stop, service.start]) {
      await sleep(PHASE_DURATION_MS);
      await changeState();
    }
    await sleep(PHASE_DURATION_MS);
    const { shiftIds, emails } = await stopTraffic();
    await phone.synchronize();
    await phone.kill();

    expect((await listServerShifts(user)).map(({ id }) => id).sort()).toEqual(shiftIds.sort());
    expect(emails.length).toBeGreaterThan(0);
    await expect
      .poll(() => listUndeliveredEmails(emails), { timeout: RECOVERY_TIMEOUT_MS })
      .toEqual([]);
  });
}

/** Returns the function that restores the backup, as docs/deployment.md describes. */
async function createBackup() {
  const databaseUrl = stack.environment.DATABASE_URL;
  const backupPath = path.join(postgres.directory, 'backup.dump');
  await runPostgresCommand('pg_dump', ['--format', 'custom', '--file', backupPath, databaseUrl]);
  return async () => {
    await dropDatabase(databaseUrl);
    await createDatabaseIfMissing(databaseUrl);
    await runPostgresCommand('pg_restore', [
      '--single-transaction',
      '--dbname',
      databaseUrl,
      backupPath,
    ]);
    await runServerCommand(stack.environment, 'dutyline', ['start-sync-epoch']);
  };
}

test('after a backup is restored, a phone uploads what it lacked', async () => {
  const user = await createUser(stack);
  const phone = await openHeadlessPhone(stack, user);
  const editedShiftId = await saveShift(phone);
  await phone.synchronize();
  const restoreBackup = await createBackup();
  const laterShiftId = await saveShift(phone);
  await phone.store.write((writer) => writer.update('shift', editedShiftId, { routes: ['431'] }));
  await phone.synchronize();

  await restoreBackup();
  await phone.synchronize();
  await phone.kill();

  const routesById = Object.fromEntries(
    (await listServerShifts(user)).map(({ id, routes }) => [id, routes]),
  );
  expect(routesById).toEqual({ [editedShiftId]: ['431'], [laterShiftId]: [] });
});

test('after a backup is restored, a shift that was swapped since stays with its taker', async () => {
  const shift = buildManualShift(NEXT_MONDAY, '08:00-12:00');
  const admin = await createUser(stack, { isAdmin: true });
  const offerer = await createUser(stack, { depotId: admin.depotId, records: { shift: [shift] } });
  const taker = await createUser(stack, { depotId: admin.depotId });
  const { data: swap } = await offerer.api.post('/swaps', { shift_id: shift.id });
  await taker.api.post(`/swaps/${swap.id}/accept`, {});
  const restoreBackup = await createBackup();
  await admin.api.post(`/swaps/${swap.id}/approve`);
  const phones = [await openHeadlessPhone(stack, offerer), await openHeadlessPhone(stack, taker)];

  await restoreBackup();
  for (const phone of phones) {
    await phone.synchronize();
    await phone.kill();
  }

  expect(await listServerShifts(offerer)).toMatchObject([{ status: 'cancelled' }]);
  expect(await listServerShifts(taker)).toMatchObject([{ status: 'planned', source: 'swap' }]);
});
