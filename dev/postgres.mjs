import os from 'node:os';

import pg from 'pg';

export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

/** Runs one statement on its own connection and resolves with the rows. */
export async function runSql(databaseUrl, sql, parameters) {
  // Like libpq, default to the operating system's user name.
  pg.defaults.user = os.userInfo().username;
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export const runMaintenanceSql = (databaseUrl, sql, parameters) =>
  runSql(replaceDatabaseName(databaseUrl, 'postgres'), sql, parameters);

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceSql(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length === 0) {
    await runMaintenanceSql(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

export const dropDatabase = (databaseUrl) =>
  runMaintenanceSql(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
