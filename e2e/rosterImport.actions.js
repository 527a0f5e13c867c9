import path from 'node:path';

import { fillField, getButton, openMenuItem, pressButton } from './support/actions';

export const getFixturePath = (name) => path.resolve(`server/tests/fixtures/rosters/${name}.pdf`);

export async function choosePdf(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose PDF');
  await (await fileChooser).setFiles(file);
}

export async function importPdf(page, file) {
  await openMenuItem(page, 'Import roster');
  await choosePdf(page, file);
}

export async function saveRoster(page) {
  await pressButton(page, 'Preview and save');
  await pressButton(page, 'Save roster');
  await getButton(page, 'Next week').waitFor();
}

export const selectLine = (page, label) =>
  page
    .getByRole('radio', { name: new RegExp(`^Line ${label}(,|$)`) })
    .filter({ visible: true })
    .click();

/** Enters a shift on the Monday of the line on show, and days off for the rest of it. */
export async function typeMondayLine(page, signOn, signOff) {
  await pressButton(page, 'Monday: Not entered');
  await fillField(page, 'Sign on', signOn);
  await fillField(page, 'Sign off', signOff);
  await pressButton(page, 'Save day');
  await pressButton(page, 'Make the empty days off');
}

/** Finds the card on Home whose label starts with `text`, such as `Mon 25 Jan, 05:12 – 13:40`. */
export const getDayCard = (page, text) => getButton(page, new RegExp(`^${text}`));
