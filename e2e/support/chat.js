import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { fillField, openMenuItem, pressButton } from './actions';

/** Sends `body` to `driver`'s thread through the API, as `sender`. */
export const postMessage = (sender, driver, body) =>
  sender.api.post('/chat/messages', {
    id: randomUUID(),
    depot_id: driver.depotId,
    thread_driver_id: driver.id,
    body,
  });

export async function sendMessage(page, text) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

export async function attachPhoto(page) {
  const buffer = await sharp({
    create: { width: 800, height: 600, channels: 3, background: '#2B3442' },
  })
    .jpeg()
    .toBuffer();
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'mirror.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByText('Photo attached').waitFor();
}

export const openInbox = (page) => openMenuItem(page, 'Admin console');

export const listSentNotifications = (page) => page.evaluate(() => globalThis.sentNotifications);
