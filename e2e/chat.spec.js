import { fillField, getButton, getVisibleText, openTab, pressButton } from './support/actions';
import {
  attachPhoto,
  listSentNotifications,
  openInbox,
  postMessage,
  sendMessage,
} from './support/chat';
import { expect, test as base } from './support/fixtures';
import { relaunchApp } from './support/signIn';

const test = base.extend({
  driver: async ({ createDriver }, provide) => provide(await createDriver()),
  admin: async ({ createDriver, driver }, provide) =>
    provide(await createDriver({ name: 'Sample Admin', depotId: driver.depotId, isAdmin: true })),
});

async function listServerBodies(driver) {
  const { data } = await driver.api.get(`/chat/threads/${driver.id}/messages`);
  return data.items.map(({ body }) => body).reverse();
}

test('acceptance 10: a reply notifies the driver and their message shows as read', async ({
  openPhone,
  driver,
  admin,
}) => {
  const driverPage = await openPhone({ user: driver });
  const adminPage = await openPhone({ user: admin });
  await openInbox(adminPage);

  await openTab(driverPage, 'Chat');
  await sendMessage(driverPage, 'Which bay is 2851 in?');
  await expect(getVisibleText(driverPage, /· Delivered$/)).toBeVisible();
  await pressButton(adminPage, /^Test Driver, 1 unread/);
  await sendMessage(adminPage, 'Bay 4.');

  await expect
    .poll(() => listSentNotifications(driverPage))
    .toEqual([
      { userId: driver.id, title: 'Depot admin', body: 'Bay 4.', screen: { name: 'Chat' } },
    ]);
  await expect(getVisibleText(driverPage, 'Bay 4.')).toBeVisible();
  await expect(getVisibleText(driverPage, /· Read$/)).toBeVisible();
  await expect(getVisibleText(adminPage, /· Read$/)).toBeVisible();
});

test('messages written offline survive a relaunch and send in order', async ({
  openPhone,
  driver,
}) => {
  const page = await openPhone({ user: driver });
  await openTab(page, 'Chat');
  await page.context().setOffline(true);
  await attachPhoto(page);
  await sendMessage(page, 'Left mirror is cracked.');
  await sendMessage(page, 'Which bus should I take?');
  await expect(getVisibleText(page, 'offline – will send')).toHaveCount(2);

  await relaunchApp(page);
  await openTab(page, 'Chat');
  await expect(getVisibleText(page, 'offline – will send')).toHaveCount(2);
  await page.context().setOffline(false);

  await expect(getVisibleText(page, /· Sent$/)).toHaveCount(2);
  expect(await listServerBodies(driver)).toEqual([
    'Left mirror is cracked.',
    'Which bus should I take?',
  ]);
});

test('an admin starts a thread with a photo, and the driver’s badge clears on reading it', async ({
  openPhone,
  driver,
  admin,
}) => {
  const driverPage = await openPhone({ user: driver });
  const adminPage = await openPhone({ user: admin });
  await openInbox(adminPage);

  await pressButton(adminPage, 'New message');
  await fillField(adminPage, 'Name or employee ID', 'test');
  await pressButton(adminPage, /^Test Driver/);
  await attachPhoto(adminPage);
  await pressButton(adminPage, 'Send');
  await driverPage.getByRole('tab', { name: 'Chat, 1 new' }).click();

  await expect(getButton(driverPage, 'View photo').locator('img')).toHaveCount(1);
  await expect(driverPage.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('a reply that arrives with no socket open is presented once', async ({
  openPhone,
  driver,
  admin,
}) => {
  const page = await openPhone({ user: driver });
  // No socket opens before the PIN is entered.
  await page.reload();
  await postMessage(admin, driver, 'Take 2851.');

  await page.evaluate(() => globalThis.runBackgroundTask());
  await expect.poll(() => listSentNotifications(page)).toMatchObject([{ body: 'Take 2851.' }]);
  await relaunchApp(page);
  await page.evaluate(() => globalThis.runBackgroundTask());

  await expect(page.getByRole('tab', { name: 'Chat, 1 new' })).toBeVisible();
  expect(await listSentNotifications(page)).toEqual([]);
});

test('a notification that launches the app opens the chat', async ({
  openPhone,
  driver,
  admin,
}) => {
  await postMessage(admin, driver, 'Take 2851.');
  const page = await openPhone({ user: driver });

  await page.addInitScript((data) => (globalThis.launchNotification = data), {
    userId: driver.id,
    screen: { name: 'Chat' },
  });
  await relaunchApp(page);

  await expect(getVisibleText(page, 'Take 2851.')).toBeVisible();
});

test('a reply read offline clears the badge and is reported on reconnecting', async ({
  openPhone,
  driver,
  admin,
}) => {
  const getThread = async () =>
    (await admin.api.get(`/chat/threads/${driver.id}/messages`)).data.thread;
  await postMessage(admin, driver, 'Take 2851.');
  const page = await openPhone({ user: driver });
  await expect.poll(getThread).toMatchObject({ driver_delivered_sequence: 1 });
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'Chat, 1 new' }).click();
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
  await openTab(page, 'Roster');
  await page.context().setOffline(false);

  await expect.poll(getThread).toMatchObject({ driver_read_sequence: 1 });
});

test('scrolling back fetches history to the first message', async ({ openPhone, driver }) => {
  for (let number = 1; number <= 120; number += 1) {
    await postMessage(driver, driver, `Message ${number}`);
  }
  const page = await openPhone({ user: driver });
  await openTab(page, 'Chat');
  await getVisibleText(page, 'Message 120').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getVisibleText(page, /^Message 1$/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});
