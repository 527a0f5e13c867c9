// Creates accounts and records through the real API, for the seed data, tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { create as createAxios } from 'axios';

import { runServerCommand } from './stack.mjs';

const MAIL_TIMEOUT_MS = 60_000;
const MAX_MUTATIONS_PER_PUSH = 500;

export const TEST_PIN = '2580';

export async function listMail({ mailUrl }, email) {
  const response = await fetch(`${mailUrl}/messages?to=${encodeURIComponent(email)}`);
  return response.json();
}

/** Runs `requestCode` and resolves with the code in the email that it causes. */
export async function receiveSignInCode(services, email, requestCode) {
  const previousCount = (await listMail(services, email)).length;
  await requestCode();
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const newMessages = (await listMail(services, email)).slice(previousCount);
    const code = newMessages.map(({ text }) => /\b\d{6}\b/.exec(text)?.[0]).find(Boolean);
    if (code) return code;
    await sleep(100);
  }
  throw new Error(`No sign-in code reached ${email} within ${MAIL_TIMEOUT_MS} ms`);
}

/** Signs in, which creates the account if it is new, and sets `TEST_PIN`. */
export async function signIn(services, { email, employee_id }) {
  const api = createAxios({ baseURL: services.apiUrl, proxy: false });
  const code = await receiveSignInCode(services, email, () =>
    api.post('/auth/request-code', { email, employee_id }),
  );
  const { token, user_id } = (await api.post('/auth/verify', { email, employee_id, code })).data;
  api.defaults.headers.Authorization = `Bearer ${token}`;
  await api.post('/auth/pin', { pin: TEST_PIN });
  return { id: user_id, email, employee_id, token, api };
}

export async function pushMutations(user, mutations) {
  for (let start = 0; start < mutations.length; start += MAX_MUTATIONS_PER_PUSH) {
    const batch = mutations.slice(start, start + MAX_MUTATIONS_PER_PUSH);
    const { data } = await user.api.post('/sync/push', {
      mutations: batch.map((mutation) => ({ id: randomUUID(), ...mutation })),
    });
    const failure = data.results.find(({ status }) => status !== 'applied');
    if (failure) throw new Error(`Push was refused: ${JSON.stringify(failure)}`);
  }
}

/** `recordsByType` maps a record type to its records. A record without an id gets one. */
export const createRecords = (user, recordsByType) =>
  pushMutations(
    user,
    Object.entries(recordsByType).flatMap(([record_type, records]) =>
      records.map(({ id = randomUUID(), ...fields }) => ({
        record_type,
        record_id: id,
        operation: 'create',
        fields,
      })),
    ),
  );

/** Creates a user with a finished profile, who joins `depotId` or else a new depot. */
export async function createUser(services, options = {}) {
  const {
    email = `${randomUUID()}@example.com`,
    employee_id = 'D1042',
    name = 'Test Driver',
    profile = {},
    depot = { name: `Riverside ${randomUUID().slice(0, 4)}`, suburb: 'Parramatta', state: 'NSW' },
    isAdmin = false,
    records = {},
  } = options;
  const user = await signIn(services, { email, employee_id });
  const depotId = options.depotId ?? (await user.api.post('/depots', depot)).data.id;
  await user.api.put('/profile/depot', { depot_id: depotId });
  await pushMutations(user, [
    {
      record_type: 'profile',
      record_id: user.id,
      operation: 'update',
      fields: { name, ...profile },
    },
  ]);
  await createRecords(user, records);
  if (!isAdmin) return { ...user, depotId };

  // A role change revokes the user's sessions.
  await runServerCommand(services.environment, 'dutyline', ['grant-admin', email, depotId]);
  return { ...(await signIn(services, { email, employee_id })), depotId };
}
