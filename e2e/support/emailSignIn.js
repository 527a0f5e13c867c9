import { fillField, getButton, pressButton } from './actions';
import { enterPin } from './signIn';
import { receiveSignInCode } from '../../dev/testAccounts.mjs';

/** Submits the sign-in form and resolves with the emailed code. */
export async function requestCode(page, services, { email, employee_id }) {
  await fillField(page, 'Employee ID', employee_id);
  await fillField(page, 'Email', email);
  return receiveSignInCode(services, email, () => pressButton(page, 'Send code'));
}

export const enterCode = (page, code) => fillField(page, '6-digit code', code);

export async function choosePin(page, pin) {
  await page.getByRole('heading', { name: 'Choose a PIN' }).waitFor();
  await enterPin(page, pin);
  await pressButton(page, 'Continue');
  await enterPin(page, pin);
}

export async function signInByEmail(page, services, user, pin) {
  await enterCode(page, await requestCode(page, services, user));
  await choosePin(page, pin);
}

/** Enters `count` wrong PINs on the PIN pad, waiting for each to be checked. */
export async function enterWrongPins(page, count) {
  for (let index = 0; index < count; index += 1) {
    await page.getByLabel('0 of 4 digits entered').waitFor();
    await enterPin(page, '1111');
  }
}

export async function searchDepots(page, searchText) {
  await getButton(page, /^Depot,/).click();
  await fillField(page, 'Search depots', searchText);
}
