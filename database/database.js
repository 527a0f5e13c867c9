import { migrateDatabase } from './migrations';

export const getDatabaseName = (userId) => `dutyline-${userId}.db`;

/**
 * Opens and migrates the database of one user. Every access runs in turn, because expo-sqlite lets
 * other queries interleave with an open transaction.
 */
export async function openDatabase(sqlite, userId) {
  const connection = await sqlite.openDatabase(getDatabaseName(userId));
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await migrateDatabase(connection);

  let lastTask = Promise.resolve();
  function enqueueTask(task) {
    const result = lastTask.then(() => task(connection));
    lastTask = Promise.allSettled([result]);
    return result;
  }

  return {
    read: enqueueTask,
    transact: (task) =>
      enqueueTask(async () => {
        let result;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        return result;
      }),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
