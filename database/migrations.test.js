import { selectLocalValue } from './localValues';
import { MIGRATIONS, migrateDatabase } from './migrations';
import { selectMutations } from './outbox';
import { selectRecords } from './records';
import { createSqlite } from '../test/sqlite';

// For each schema version, the same data as that version stored it.
const SAMPLE_DATA_BY_VERSION = {
  1: `
    INSERT INTO records VALUES
      ('shift', 's1', '{"id":"s1","routes":["431"]}', NULL, 0, 'local', '2027-01-12', NULL);
    INSERT INTO outbox VALUES (1, 'm1', 'shift', 's1', 'create', '{"routes":["431"]}', '[]', NULL);
    INSERT INTO local_values VALUES ('sync_cursor', '"epoch.7"');
  `,
};

const openConnection = () => createSqlite().openDatabase('test.db');

it.each(MIGRATIONS.map((_, index) => index + 1))(
  'opens data of version %i whole',
  async (version) => {
    const connection = await openConnection();
    await migrateDatabase(connection, MIGRATIONS.slice(0, version));
    await connection.execAsync(SAMPLE_DATA_BY_VERSION[version]);

    await migrateDatabase(connection);

    expect(await selectRecords(connection, 'shift')).toEqual([
      { id: 's1', routes: ['431'], sync: 'local' },
    ]);
    expect(await selectMutations(connection)).toMatchObject([
      { id: 'm1', fields: { routes: ['431'] } },
    ]);
    expect(await selectLocalValue(connection, 'sync_cursor')).toBe('epoch.7');
  },
);

it('rolls back a migration that fails halfway', async () => {
  const connection = await openConnection();
  await migrateDatabase(connection);
  await connection.execAsync(SAMPLE_DATA_BY_VERSION[MIGRATIONS.length]);

  const migration = migrateDatabase(connection, [...MIGRATIONS, 'DELETE FROM outbox; NOT SQL']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await selectMutations(connection)).toHaveLength(1);
});

it('refuses a database from a later version', async () => {
  const connection = await openConnection();
  await connection.execAsync('PRAGMA user_version = 99');

  await expect(migrateDatabase(connection)).rejects.toThrow('Database version 99');
});
