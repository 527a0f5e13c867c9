import * as Crypto from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import * as SQLite from 'expo-sqlite';

import * as crypto from './crypto';
import * as secureStorage from './secureStorage';
import * as sqlite from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto/build/Crypto.types'),
  digestStringAsync: jest.fn(),
}));

it('stores secure items so that the background task can read them', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'after-first-unlock',
  });
});

it('hashes text with SHA-256', async () => {
  await crypto.hashText('text');

  expect(Crypto.digestStringAsync).toHaveBeenCalledWith('SHA-256', 'text');
});

it('deletes a database by the name that opened it', async () => {
  await sqlite.openDatabase('user.db');
  await sqlite.deleteDatabase('user.db');

  expect(SQLite.deleteDatabaseAsync.mock.calls).toEqual(SQLite.openDatabaseAsync.mock.calls);
});
