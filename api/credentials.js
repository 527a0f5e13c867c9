import { createObservable } from '../domain/observable';

const STORAGE_KEY = 'credentials';

/**
 * Holds the signed-in user's `user_id`, `token` and PIN state in secure storage. A null `token`
 * means that email sign-in is needed; the other fields remain, to resume the same account.
 */
export async function loadCredentials(secureStorage) {
  const storedJson = await secureStorage.getItem(STORAGE_KEY);
  const { getValue, setValue, subscribe } = createObservable(JSON.parse(storedJson ?? '{}'));

  let lastWrite = Promise.resolve();
  function replace(credentials) {
    setValue(credentials);
    const write = lastWrite.then(() =>
      secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
    );
    lastWrite = Promise.allSettled([write]);
    return write;
  }

  return {
    getValue,
    subscribe,
    replace,
    update: (changes) => replace({ ...getValue(), ...changes }),
  };
}
