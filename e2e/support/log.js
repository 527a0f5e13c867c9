// Steps of the driver's Log tab, and checks and incidents created through the API.
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import { fillField, getButton, getVisibleText, openTab, pressButton } from './actions';
import { CHECK_ITEMS, CHECK_ITEM_LABELS } from '../../domain/checks';

const BUS_COLORS = ['#1565C0', '#C62828', '#2E7D32', '#6A1B9A', '#EF6C00', '#00838F'];

/** Draws a bus as a 2400 × 1800 JPEG, in the shape that a file chooser takes. */
export async function createPhotoFile(index = 0) {
  const windows = [50, 105, 160, 215, 270].map(
    (x) => `<rect x="${x}" y="105" width="46" height="45" rx="5" fill="#CFE8F7"/>`,
  );
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1800" viewBox="0 0 400 300">
    <rect width="400" height="300" fill="#9CC3DE"/><rect y="215" width="400" height="85" fill="#555"/>
    <rect x="35" y="90" width="330" height="120" rx="14" fill="${BUS_COLORS[index]}"/>
    ${windows.join('')}<circle cx="105" cy="212" r="22"/><circle cx="295" cy="212" r="22"/></svg>`;
  const buffer = await sharp(Buffer.from(drawing)).jpeg().toBuffer();
  return { name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Adds `count` photos from the library to a form that has none. */
export async function addPhotos(page, count) {
  const files = await Promise.all(Array.from({ length: count }, (_, i) => createPhotoFile(i)));
  await pressButton(page, 'Add a photo');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await chooser).setFiles(files);
  await expect(getVisibleText(page, `${count} of 6 photos`)).toBeVisible();
}

export async function openLogForm(page, buttonName) {
  await openTab(page, 'Log');
  await pressButton(page, buttonName);
}

/** Fills the open check form. `failedItems` holds keys of `CHECK_ITEM_LABELS`. */
export async function fillCheck(page, { busNumber = '2847', failedItems = [], note } = {}) {
  await fillField(page, 'Fleet number', busNumber);
  for (const item of CHECK_ITEMS) {
    const name = `${CHECK_ITEM_LABELS[item]}: ${failedItems.includes(item) ? 'Fail' : 'Pass'}`;
    await page.getByRole('radio', { name }).click();
  }
  if (note) await fillField(page, 'Note', note);
}

/**
 * Submits a check from the Log tab. Location is denied unless the phone was opened with
 * `{ permissions: ['geolocation'], geolocation: { latitude, longitude } }`.
 */
export async function submitCheck(page, { photoCount = 0, ...fields } = {}) {
  await openLogForm(page, 'Bus check');
  await fillCheck(page, fields);
  if (photoCount > 0) await addPhotos(page, photoCount);
  await pressButton(page, /^Submit check/);
  await expect(getButton(page, 'Menu')).toBeVisible();
}

export async function fillIncident(page, options = {}) {
  const { type = 'Traffic', description = 'A car clipped the left mirror.', photoCount } = options;
  await page.getByRole('radio', { name: type }).click();
  await fillField(page, 'Description', description);
  if (photoCount > 0) await addPhotos(page, photoCount);
}

export async function logIncident(page, options) {
  await openLogForm(page, 'Log incident');
  await fillIncident(page, options);
  await pressButton(page, 'Save incident');
  await expect(getButton(page, 'Menu')).toBeVisible();
}

/** Uploads a photo as `user` and resolves with its id, for a record's `photo_ids`. */
export async function uploadPhoto(user, index) {
  const { name, mimeType, buffer } = await createPhotoFile(index);
  const form = new FormData();
  form.append('id', randomUUID());
  form.append('file', new Blob([buffer], { type: mimeType }), name);
  return (await user.api.post('/photos', form)).data.id;
}

/** Resolves with the admin and a driver of a new depot. */
export async function createDepotUsers(createDriver) {
  const admin = await createDriver({ isAdmin: true, name: 'Sample Admin' });
  return { admin, driver: await createDriver({ depotId: admin.depotId }) };
}
