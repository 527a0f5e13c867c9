import { getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openLogForm } from './support/log';

const KEYBOARD_OPEN_VIEWPORT = { width: 360, height: 400 };

test('a refused submit scrolls to the first invalid field', async ({ createDriver, openPhone }) => {
  const page = await openPhone({ user: await createDriver() });
  await openLogForm(page, 'Bus check');
  await page.setViewportSize(KEYBOARD_OPEN_VIEWPORT);
  await getVisibleText(page, 'Add up to 6 photos').scrollIntoViewIfNeeded();

  await pressButton(page, 'Submit check');

  await expect(getVisibleText(page, 'Enter the fleet number')).toBeInViewport();
});
