/** Finds a button on the screen that is showing. */
export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).filter({ visible: true });

export const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

export const pressButton = (page, name) => getButton(page, name).last().click();

export const fillField = (page, label, text) =>
  page
    .getByRole('textbox', { name: label, exact: true })
    .filter({ visible: true })
    .last()
    .fill(text);

export const openTab = (page, name) =>
  page
    .getByRole('tab', { name: new RegExp(`^${name}`) })
    .last()
    .click();

export async function openMenuItem(page, name) {
  await pressButton(page, 'Menu');
  await pressButton(page, new RegExp(`^${name}`));
}

export async function pickDate(page, label, date) {
  await pressButton(page, new RegExp(`^${label},`));
  await fillField(page, 'Date (YYYY-MM-DD)', date);
  await pressButton(page, 'Done');
}
