import * as Crypto from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import * as SQLite from 'expo-sqlite';

import * as crypto from './crypto';
import * as secureStorage from './secureStorage';
import * as sqlite from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto/build/Crypto.types'),
  digestStringAsync: jest.fn(),
  randomUUID: () => 'native-uuid',
}));

it('stores secure items so that the background task can read them', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'after-first-unlock',
  });
});

it('reads secure items with the options that stored them', async () => {
  await secureStorage.getItem('key');

  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('key', {
    keychainAccessible: 'after-first-unlock',
  });
});

it('creates ids with the native module', () => {
  expect(crypto.createId()).toBe('native-uuid');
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
