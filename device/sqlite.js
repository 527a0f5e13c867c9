import * as SQLite from 'expo-sqlite';

export const openDatabase = (name) => SQLite.openDatabaseAsync(name);

/** The database must be closed first. */
export const deleteDatabase = (name) => SQLite.deleteDatabaseAsync(name);
