import Database from 'better-sqlite3';

/** better-sqlite3's errors come from another realm, where Jest does not recognise them. */
const toAsync =
  (run) =>
  async (...args) => {
    try {
      return run(...args);
    } catch (error) {
      throw new Error(error.message);
    }
  };

function createConnection(database) {
  const execAsync = toAsync((sql) => database.exec(sql));
  return {
    execAsync,
    runAsync: toAsync((sql, parameters = []) => database.prepare(sql).run(parameters)),
    getAllAsync: toAsync((sql, parameters = []) => database.prepare(sql).all(parameters)),
    getFirstAsync: toAsync((sql, parameters = []) => database.prepare(sql).get(parameters) ?? null),
    closeAsync: async () => {},
    async withTransactionAsync(task) {
      await execAsync('BEGIN');
      try {
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}

/** Real SQLite behind expo-sqlite's interface. A database stays in memory until it is deleted. */
export function createSqlite() {
  const databases = new Map();
  return {
    databases,
    async openDatabase(name) {
      if (!databases.has(name)) databases.set(name, new Database(':memory:'));
      return createConnection(databases.get(name));
    },
    deleteDatabase: async (name) => databases.delete(name),
  };
}
