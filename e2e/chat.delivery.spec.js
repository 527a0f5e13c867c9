// The app's real outbox and socket client, in Node, against two API processes and a private Redis.
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from '@playwright/test';
import getPort from 'get-port';
import range from 'lodash/range';
import { WebSocket } from 'ws';

import { openHeadlessPhone } from './support/headlessPhone';
import { startPrivateRedis } from './support/privateServices.mjs';
import { startApi, startTestStack } from '../dev/stack.mjs';
import { createUser } from '../dev/testAccounts.mjs';
import { startChatConnection } from '../sync/chatConnection';
import { catchUpThread, loadThread } from '../sync/chatHistory';
import { queueMessage } from '../sync/chatOutbox';
import { getSocket } from '../sync/chatSocket';

const MESSAGES_PER_SENDER = 100;
const DELIVERY_TIMEOUT_MS = 90_000;

test.describe.configure({ mode: 'default', timeout: 240_000 });

let redis;
let stack;
let secondApi;
let address;
let driverPhone;
let adminPhone;

async function connectPhone(apiUrl, user) {
  const phone = await openHeadlessPhone({ apiUrl }, user);
  const socket = getSocket(phone.account);
  const stopConnection = startChatConnection(phone.account);
  await expect.poll(socket.status.getValue).toBe('open');
  return {
    account: phone.account,
    sendMessage: (body) =>
      phone.store.write((writer) => queueMessage(writer, { address, body }, phone.account)),
    listMessages: async () => (await loadThread(phone.account, address, 1000)).messages.reverse(),
    /** Drops the socket and HTTP responses, so that a stored message may go unacknowledged. */
    disconnect() {
      phone.network = 'losing_responses';
      phone.account.device.network.emit(false);
    },
    reconnect() {
      phone.network = 'online';
      phone.account.device.network.emit(true);
    },
    close() {
      stopConnection();
      return phone.kill();
    },
  };
}

test.beforeAll(async () => {
  globalThis.WebSocket = WebSocket;
  redis = await startPrivateRedis();
  stack = await startTestStack({ redisUrl: redis.url });
  secondApi = await startApi(stack.environment, { port: await getPort() });
});

test.afterAll(async () => {
  await secondApi?.stop();
  await stack?.stop();
  await redis.stop();
});

test.beforeEach(async () => {
  const driver = await createUser(stack);
  const admin = await createUser(stack, { depotId: driver.depotId, isAdmin: true });
  address = { depot_id: driver.depotId, driver_id: driver.id };
  driverPhone = await connectPhone(stack.apiUrl, driver);
  adminPhone = await connectPhone(secondApi.url, admin);
});

test.afterEach(() => Promise.all([driverPhone.close(), adminPhone.close()]));

test('a message reaches a socket on another process after Redis restarts', async () => {
  await redis.stop();
  await redis.start();

  // An admin's phone that has no thread open stores only what its socket receives.
  await expect(async () => {
    await driverPhone.sendMessage('Hello');
    await expect.poll(adminPhone.listMessages, { timeout: 1000 }).not.toEqual([]);
  }).toPass({ timeout: DELIVERY_TIMEOUT_MS });
});

test('200 messages through disconnects and a Redis restart arrive once each and in order', async () => {
  const numbers = range(MESSAGES_PER_SENDER);

  for (const number of numbers) {
    await driverPhone.sendMessage(`Driver ${number}`);
    await adminPhone.sendMessage(`Admin ${number}`);
    await sleep(number % 50);
    if (number % 10 === 3) driverPhone.disconnect();
    if (number % 10 === 5) adminPhone.disconnect();
    if (number % 10 === 6) driverPhone.reconnect();
    if (number % 10 === 9) adminPhone.reconnect();
    if (number === 40) await redis.stop();
    if (number === 70) await redis.start();
    // Draining the outboxes here keeps sends in flight for the whole run.
    if (number % 10 === 0) {
      await Promise.all([driverPhone, adminPhone].map(({ account }) => account.sync.synchronize()));
    }
  }

  await expect
    .poll(async () => (await driverPhone.listMessages()).map(({ sequence }) => sequence), {
      timeout: DELIVERY_TIMEOUT_MS,
    })
    .toEqual(range(1, 2 * MESSAGES_PER_SENDER + 1));
  await catchUpThread(adminPhone.account, address.driver_id);
  for (const phone of [driverPhone, adminPhone]) {
    const bodies = (await phone.listMessages()).map(({ body }) => body);
    for (const sender of ['Driver', 'Admin']) {
      expect(bodies.filter((body) => body.startsWith(sender))).toEqual(
        numbers.map((number) => `${sender} ${number}`),
      );
    }
  }
});
