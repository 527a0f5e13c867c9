// Queries on the `outbox` table, whose rows are mutations in the order they were made.

const parseMutation = (row) => ({
  ...row,
  fields: JSON.parse(row.fields),
  dependency_ids: JSON.parse(row.dependency_ids),
});

export async function selectMutations(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM outbox ORDER BY sequence');
  return rows.map(parseMutation);
}

/** Lists the mutations of `records`, each of which has a `record_type` and a `record_id`. */
export async function selectRecordMutations(connection, records) {
  const rows = await connection.getAllAsync(
    `SELECT * FROM outbox
     WHERE (record_type, record_id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))
     ORDER BY sequence`,
    [JSON.stringify(records.map((record) => [record.record_type, record.record_id]))],
  );
  return rows.map(parseMutation);
}

/** Appends `mutation`, or puts it at its own `sequence` if it has one. */
export const saveMutation = (connection, mutation) =>
  connection.runAsync(
    `INSERT OR REPLACE INTO outbox
       (sequence, id, record_type, record_id, operation, fields, dependency_ids, error_message)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      mutation.sequence ?? null,
      mutation.id,
      mutation.record_type,
      mutation.record_id,
      mutation.operation,
      JSON.stringify(mutation.fields),
      JSON.stringify(mutation.dependency_ids),
      mutation.error_message ?? null,
    ],
  );

export const setMutationError = (connection, id, errorMessage) =>
  connection.runAsync('UPDATE outbox SET error_message = ? WHERE id = ?', [errorMessage, id]);

export const deleteMutations = (connection, ids) =>
  connection.runAsync('DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
