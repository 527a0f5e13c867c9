import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';

import { DATABASE_URL, REDIS_URL, getServerExecutable } from './environment.mjs';
import { runMaintenanceSql } from './postgres.mjs';

const CONNECT_TIMEOUT_MS = 3000;
const DEFAULT_REDIS_PORT = 6379;

async function isListening(host, port) {
  const socket = net.connect(port, host);
  const connection = once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  const [{ status }] = await Promise.allSettled([connection]);
  socket.destroy();
  return status === 'fulfilled';
}

/** Resolves with one line that names the first missing prerequisite, or null. */
export async function findMissingPrerequisite({ apiPort }) {
  if (!fs.existsSync(getServerExecutable('dutyline'))) {
    return 'The server’s packages are missing: install Poetry 2, then run `(cd server && poetry install)`.';
  }
  try {
    await runMaintenanceSql(DATABASE_URL, 'SELECT 1');
  } catch (error) {
    const { host } = new URL(DATABASE_URL);
    return `PostgreSQL at ${host} is unavailable (${error.message || error.code}): start it or set DATABASE_URL.`;
  }
  const { host, hostname, port } = new URL(REDIS_URL);
  if (!(await isListening(hostname, port || DEFAULT_REDIS_PORT))) {
    return `Redis at ${host} is unavailable: start it or set REDIS_URL.`;
  }
  if (await isListening('127.0.0.1', apiPort)) {
    return `Port ${apiPort} is in use: stop what is using it or set API_PORT.`;
  }
  return null;
}
