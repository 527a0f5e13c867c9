// PostgreSQL and Redis servers that one test owns, so that it can stop and start them.
import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { runSql } from '../../dev/postgres.mjs';

const readCommandOutput = (command, args) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

// PostgreSQL refuses to run as root.
const getPostgresUid = () =>
  process.getuid() === 0 ? Number(readCommandOutput('id', ['-u', 'postgres'])) : process.getuid();

export function runPostgresCommand(name, args) {
  const executable = path.join(readCommandOutput('pg_config', ['--bindir']), name);
  return promisify(execFile)(executable, args, { uid: getPostgresUid(), cwd: os.tmpdir() });
}

/** `url` signs in as a role that is no superuser, as on a hosted database. */
export async function startPrivatePostgres() {
  const port = await getPort();
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dutyline-postgres-'));
  fs.chownSync(directory, getPostgresUid(), -1);
  const dataDirectory = path.join(directory, 'data');
  const runControlCommand = (...args) =>
    runPostgresCommand('pg_ctl', ['-D', dataDirectory, '-l', path.join(directory, 'log'), ...args]);
  const start = () => runControlCommand('start', '-o', `-p ${port} -h 127.0.0.1 -k ${directory}`);
  const stop = () => runControlCommand('stop', '--mode', 'immediate');

  await runPostgresCommand('initdb', [
    ...['-D', dataDirectory, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'],
  ]);
  await start();
  await runSql(
    `postgresql://postgres@127.0.0.1:${port}/postgres`,
    'CREATE ROLE dutyline LOGIN CREATEDB CREATEROLE IN ROLE pg_signal_backend',
  );
  return {
    url: `postgresql://dutyline@127.0.0.1:${port}/postgres`,
    directory,
    start,
    stop,
    async remove() {
      await stop();
      fs.rmSync(directory, { recursive: true });
    },
  };
}

export async function startPrivateRedis() {
  const port = await getPort();
  let server;
  async function start() {
    server = spawn('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', '']);
    for await (const output of server.stdout.iterator({ destroyOnReturn: false })) {
      if (output.includes('Ready to accept connections')) return;
    }
    throw new Error(`Redis did not start on port ${port}`);
  }
  async function stop() {
    if (server.kill('SIGKILL')) await once(server, 'exit');
  }
  await start();
  return { url: `redis://127.0.0.1:${port}/0`, start, stop };
}
