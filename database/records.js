// Queries on the `records` table.

const parseJson = (text) => (text === null ? null : JSON.parse(text));
const stringifyJson = (value) => (value === null ? null : JSON.stringify(value));

/**
 * Lists the live records of one type, ordered by sort key. Each filter is optional: `ids`,
 * `parentIds`, `from` and `to` (inclusive sort keys), `isDescending`, `limit` and `offset`.
 */
export async function selectRecords(connection, recordType, filters = {}) {
  const { ids, parentIds, from, to, isDescending = false, limit = -1, offset = 0 } = filters;
  if (ids?.length === 0 || parentIds?.length === 0) return [];

  // Only an equality lets SQLite read one parent's records from the index already in order.
  const hasOneParent = parentIds?.length === 1;
  const conditions = [
    ['record_type = ?', recordType],
    ['id IN (SELECT value FROM json_each(?))', ids && JSON.stringify(ids)],
    hasOneParent
      ? ['parent_id = ?', parentIds[0]]
      : ['parent_id IN (SELECT value FROM json_each(?))', parentIds && JSON.stringify(parentIds)],
    ['sort_key >= ?', from],
    ['sort_key <= ?', to],
  ].filter(([, value]) => value !== undefined);
  const direction = isDescending ? 'DESC' : 'ASC';
  // The unary plus stops SQLite from scanning the whole sort index to look up a few ids.
  const sortKey = ids || parentIds?.length > 1 ? '+sort_key' : 'sort_key';
  const rows = await connection.getAllAsync(
    `SELECT data, sync FROM records
     WHERE data IS NOT NULL AND ${conditions.map(([sql]) => sql).join(' AND ')}
     ORDER BY ${sortKey} ${direction}, id ${direction} LIMIT ? OFFSET ?`,
    [...conditions.map(([, value]) => value), limit, offset],
  );
  return rows.map((row) => ({ ...JSON.parse(row.data), sync: row.sync }));
}

/** Lists every roster pattern without its `lines`. The index answers it without reading a row. */
export async function selectPatternSummaries(connection) {
  const rows = await connection.getAllAsync(
    `SELECT json_remove(data, '$.lines') AS summary FROM records INDEXED BY pattern_summaries
     WHERE record_type = 'roster_pattern' AND data IS NOT NULL`,
  );
  return rows.map((row) => JSON.parse(row.summary));
}

const parseServerState = (row) => ({
  record_type: row.record_type,
  record_id: row.id,
  record: parseJson(row.server_data),
  version: row.server_version,
});

/** Returns the server's last known state of a record, in the shape of a pulled change. */
export async function selectServerState(connection, recordType, id) {
  const row = await connection.getFirstAsync(
    'SELECT server_data, server_version FROM records WHERE record_type = ? AND id = ?',
    [recordType, id],
  );
  const emptyState = { server_data: null, server_version: 0 };
  return parseServerState({ record_type: recordType, id, ...(row ?? emptyState) });
}

/** Returns the pulled `changes` whose version is not stored yet. A push stores its own results. */
export async function selectUnseenChanges(connection, changes) {
  const rows = await connection.getAllAsync(
    `SELECT key FROM json_each(?)
     WHERE NOT EXISTS (
       SELECT 1 FROM records
       WHERE record_type = value ->> 0 AND records.id = value ->> 1 AND server_version = value ->> 2
     )
     ORDER BY key`,
    [JSON.stringify(changes.map((item) => [item.record_type, item.record_id, item.version]))],
  );
  return rows.map(({ key: index }) => changes[index]);
}

export async function selectServerStatesAbove(connection, version) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM records WHERE server_version > ? ORDER BY server_version',
    [version],
  );
  return rows.map(parseServerState);
}

export const resetServerVersions = (connection) =>
  connection.runAsync('UPDATE records SET server_version = 0');

/** Inserts or replaces `rows` in one statement, since each statement is a call to native code. */
export const replaceRecordRows = (connection, rows) =>
  connection.runAsync(
    `INSERT OR REPLACE INTO records
       (record_type, id, data, server_data, server_version, sync, sort_key, parent_id)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
            value ->> 6, value ->> 7
     FROM json_each(?)`,
    [
      JSON.stringify(
        rows.map((row) => [
          row.record_type,
          row.id,
          stringifyJson(row.data),
          stringifyJson(row.server_data),
          row.server_version,
          row.sync,
          row.sort_key,
          row.parent_id,
        ]),
      ),
    ],
  );
