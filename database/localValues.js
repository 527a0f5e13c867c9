// Queries on `local_values`: JSON that stays on this phone, such as drafts and the sync cursor.

export async function selectLocalValue(connection, key) {
  const row = await connection.getFirstAsync('SELECT value FROM local_values WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export const saveLocalValue = (connection, key, value) =>
  connection.runAsync('INSERT OR REPLACE INTO local_values (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
