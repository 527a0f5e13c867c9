import { createHash } from 'node:crypto';

import { getButton } from './actions';
import { INSTALLATION_ID } from '../../dev/fakes/installation';
import { TEST_PIN } from '../../dev/testAccounts.mjs';

const PIN_SALT = 'test-salt';

/** Puts `user`'s credentials in secure storage, as an earlier sign-in would have. */
export const storeSignIn = (context, user) =>
  context.addInitScript(
    (credentials) => {
      // The script also runs in the map's sandboxed frame, which has no storage.
      if (window !== window.top) return;
      if (!localStorage.getItem('credentials')) localStorage.setItem('credentials', credentials);
    },
    JSON.stringify({
      installation_id: INSTALLATION_ID,
      user_id: user.id,
      token: user.token,
      email: user.email,
      employee_id: user.employee_id,
      pin: {
        salt: PIN_SALT,
        hash: createHash('sha256').update(`${PIN_SALT}:${TEST_PIN}`).digest('hex'),
        length: TEST_PIN.length,
      },
    }),
  );

export async function enterPin(page, pin = TEST_PIN) {
  for (const digit of pin) await getButton(page, digit).click();
}

export async function unlockApp(page) {
  await enterPin(page);
  await page.getByRole('button', { name: 'Menu' }).waitFor();
}

export async function relaunchApp(page) {
  await page.reload();
  await unlockApp(page);
}
