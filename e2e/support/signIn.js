/** Puts `user`'s credentials in secure storage, as an earlier sign-in would have. */
export const storeSignIn = (context, user) =>
  context.addInitScript(
    (credentials) => {
      if (!localStorage.getItem('credentials')) localStorage.setItem('credentials', credentials);
    },
    JSON.stringify({ user_id: user.id, token: user.token }),
  );

export async function unlockApp(page) {
  await page.getByRole('button', { name: 'Menu' }).waitFor();
}

export async function relaunchApp(page) {
  await page.reload();
  await unlockApp(page);
}
