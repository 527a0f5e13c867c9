// An incident with two photos, logged offline, reaches the admin exactly once whatever interrupts it.
import fs from 'node:fs';
import path from 'node:path';

import getPort from 'get-port';

import { runSql } from '../dev/postgres.mjs';
import { startApi } from '../dev/stack.mjs';
import { receiveSignInCode } from '../dev/testAccounts.mjs';
import { openMenuItem, pressButton } from './support/actions';
import { choosePin, enterCode, enterWrongPins } from './support/emailSignIn';
import { test as base, expect } from './support/fixtures';
import { createDepotUsers, logIncident } from './support/log';
import { relaunchApp } from './support/signIn';

const test = base.extend({
  /** The phone is offline, with the incident queued. */
  scenario: async ({ createDriver, openPhone, services }, provide) => {
    const { admin, driver } = await createDepotUsers(createDriver);
    const page = await openPhone({ user: driver });
    await page.context().setOffline(true);
    await logIncident(page, { photoCount: 2 });
    await provide({ admin, driver, page, services });
  },
});

const reconnect = (page) => page.context().setOffline(false);
const isPost = (route) => route.request().method() === 'POST';

/** Holds the response to the next POST to `url`, and resolves once the server has handled it. */
const holdNextResponse = (page, url) =>
  new Promise((resolve) => {
    let isHeld = false;
    page.route(url, async (route) => {
      if (isHeld || !isPost(route)) return route.fallback();
      isHeld = true;
      await route.fetch();
      return resolve(route);
    });
  });

async function expectDeliveredOnce({ admin, driver, page, services }) {
  const listItems = async (url) => (await admin.api.get(url)).data.items;
  await expect.poll(() => listItems('/admin/incidents'), { timeout: 60_000 }).not.toEqual([]);
  // Once the outbox is empty, the phone can send no duplicate.
  await openMenuItem(page, 'Uploads');
  await expect(page.getByText('Everything is uploaded')).toBeVisible();

  const incidents = await listItems('/admin/incidents');
  expect(incidents.map(({ photo_ids }) => photo_ids.length)).toEqual([2]);
  expect(await listItems('/notifications')).toMatchObject([{ kind: 'incident' }]);
  for (const id of incidents[0].photo_ids) {
    expect((await admin.api.get(`/photos/${id}`)).headers['content-type']).toBe('image/jpeg');
  }
  const fileNames = fs.readdirSync(path.join(services.environment.MEDIA_DIRECTORY, driver.id));
  expect(fileNames.filter((name) => name.endsWith('.full.jpg'))).toHaveLength(2);
}

test('after an app kill mid-upload', async ({ scenario }) => {
  const heldUpload = holdNextResponse(scenario.page, '**/photos');
  await reconnect(scenario.page);
  await heldUpload;

  await relaunchApp(scenario.page);

  await expectDeliveredOnce(scenario);
});

test('after lost responses to a photo and to the incident', async ({ scenario }) => {
  const heldResponses = ['**/photos', '**/sync/push'].map((url) =>
    holdNextResponse(scenario.page, url),
  );
  await reconnect(scenario.page);

  for (const heldResponse of heldResponses) await (await heldResponse).abort();

  await expectDeliveredOnce(scenario);
});

test('after the cache directory is cleared', async ({ scenario }) => {
  await scenario.page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('photos').onsuccess = ({ target }) => {
          const store = target.result.transaction('cache', 'readwrite').objectStore('cache');
          store.clear().onsuccess = resolve;
        };
      }),
  );

  // Reloading also revokes the picker's temporary files.
  await relaunchApp(scenario.page);
  await reconnect(scenario.page);

  await expectDeliveredOnce(scenario);
});

test('after a PIN lockout', async ({ scenario }) => {
  const { page, services, driver } = scenario;
  await page.reload();
  await enterWrongPins(page, 5);
  await expect(page.getByText("Can't reach the server, try again")).toBeVisible();

  await reconnect(page);
  const requestCode = () => pressButton(page, 'Send a new code');
  await enterCode(page, await receiveSignInCode(services, driver.email, requestCode));
  await choosePin(page);

  await expectDeliveredOnce(scenario);
});

test('after a server restart mid-upload', async ({ scenario }) => {
  const { page, services } = scenario;
  const port = await getPort();
  let api = await startApi(services.environment, { port });
  try {
    await page.addInitScript((url) => {
      Object.defineProperty(globalThis, 'DUTYLINE_API_URL', { get: () => url, set() {} });
    }, api.url);
    await relaunchApp(page);
    const heldUpload = holdNextResponse(page, `${api.url}/photos`);
    await reconnect(page);
    const route = await heldUpload;

    await api.stop();
    await route.abort();
    api = await startApi(services.environment, { port });

    await expectDeliveredOnce(scenario);
  } finally {
    await api.stop();
  }
});

test('after the server purged the photos while the phone was offline', async ({ scenario }) => {
  const { page, services, driver } = scenario;
  await page.route('**/sync/push', (route) => route.abort());
  const attemptedPush = page.waitForRequest('**/sync/push');
  await reconnect(page);
  await attemptedPush;

  await runSql(
    services.environment.DATABASE_URL,
    `DELETE FROM photos WHERE user_id = '${driver.id}'`,
  );
  fs.rmSync(path.join(services.environment.MEDIA_DIRECTORY, driver.id), { recursive: true });
  await page.unroute('**/sync/push');

  await expectDeliveredOnce(scenario);
});
