/** The SQL of each schema version, in order. A released entry never changes. */
export const MIGRATIONS = [
  `
  CREATE TABLE records (
    record_type TEXT NOT NULL,
    id TEXT NOT NULL,
    -- What screens show: server_data with the queued mutations applied. NULL once deleted.
    data TEXT,
    server_data TEXT,
    server_version INTEGER NOT NULL,
    sync TEXT NOT NULL,
    sort_key TEXT,
    parent_id TEXT,
    PRIMARY KEY (record_type, id)
  );
  CREATE INDEX records_by_sort_key ON records (record_type, sort_key, id);
  CREATE INDEX records_by_parent ON records (record_type, parent_id, sort_key, id);
  -- Holds each pattern without its lines, which are most of its size.
  CREATE INDEX pattern_summaries ON records (json_remove(data, '$.lines'))
    WHERE record_type = 'roster_pattern' AND data IS NOT NULL;

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    operation TEXT NOT NULL,
    fields TEXT NOT NULL,
    dependency_ids TEXT NOT NULL,
    error_message TEXT
  );
  CREATE INDEX outbox_by_record ON outbox (record_type, record_id);

  CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
];

/** Brings `connection` to the last version of `migrations`, one transaction per version. */
export async function migrateDatabase(connection, migrations = MIGRATIONS) {
  const { user_version: currentVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (currentVersion > migrations.length) {
    throw new Error(`Database version ${currentVersion} exceeds version ${migrations.length}`);
  }
  for (let version = currentVersion; version < migrations.length; version += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
