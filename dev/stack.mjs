// Starts the API, the Celery workers, beat and the mail sink, for `npm run dev` and for tests.
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import getPort from 'get-port';

import {
  DATABASE_URL,
  REDIS_URL,
  SERVER_DIRECTORY,
  buildServerEnvironment,
  getServerExecutable,
} from './environment.mjs';
import { startMailSink } from './mailSink.mjs';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './postgres.mjs';

const STARTUP_TIMEOUT_MS = 90_000;

export const runServerCommand = (environment, name, args) =>
  promisify(execFile)(getServerExecutable(name), args, { cwd: SERVER_DIRECTORY, env: environment });

/** Starts a server program in its own process group, so that `stop` also ends its children. */
export function startServerProcess(environment, name, args) {
  const child = spawn(getServerExecutable(name), args, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
  });
  const exit = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const kill = () => isRunning() && process.kill(-child.pid, 'SIGKILL');
  process.on('exit', kill);
  return {
    pid: child.pid,
    isRunning,
    async stop() {
      process.off('exit', kill);
      kill();
      await exit;
    },
  };
}

export async function startApi(environment, { host = '127.0.0.1', port, args = [] }) {
  const api = startServerProcess(environment, 'uvicorn', [
    ...['--factory', 'dutyline.main:create_app', '--host', host, '--port', String(port)],
    ...['--log-level', 'warning', '--ws-per-message-deflate', 'false'],
    ...['--ws-max-size', '65536', ...args],
  ]);
  const url = `http://127.0.0.1:${port}`;
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (!api.isRunning() || Date.now() > deadline) {
      throw new Error(`The API did not start on port ${port}`);
    }
    await sleep(200);
  }
  return { ...api, url };
}

const CELERY_ARGS = ['--quiet', '--app', 'dutyline.worker'];

export const startWorker = (environment, queue) =>
  startServerProcess(environment, 'celery', [
    ...[...CELERY_ARGS, 'worker', '--queues', queue, '--hostname', `${queue}@%h`],
    ...['--concurrency', '2', '--loglevel', 'warning', '--without-mingle', '--without-gossip'],
  ]);

export async function startStack({ api: apiOptions, onMail, ...options }) {
  const smtpPort = await getPort();
  const environment = buildServerEnvironment({ ...options, smtpPort });
  fs.mkdirSync(environment.MEDIA_DIRECTORY, { recursive: true });
  await createDatabaseIfMissing(options.databaseUrl);
  await runServerCommand(environment, 'alembic', ['upgrade', 'head']);

  const schedulePath = path.join(options.dataDirectory, 'celerybeat-schedule');
  const services = {
    mailSink: await startMailSink({ smtpPort, httpPort: await getPort(), onMessage: onMail }),
    defaultWorker: startWorker(environment, 'default'),
    rosterWorker: startWorker(environment, 'rosters'),
    beat: startServerProcess(environment, 'celery', [
      ...CELERY_ARGS,
      'beat',
      '--schedule',
      schedulePath,
    ]),
    api: await startApi(environment, apiOptions),
  };
  return {
    environment,
    services,
    apiUrl: services.api.url,
    mailUrl: services.mailSink.url,
    stop: () => Promise.all(Object.values(services).map((service) => service.stop())),
  };
}

/** Starts a stack with its own database, Redis namespace and ports, all removed by `stop`. */
export async function startTestStack({
  databaseServerUrl = DATABASE_URL,
  redisUrl = REDIS_URL,
} = {}) {
  const namespace = `dutyline_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(databaseServerUrl, namespace);
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dutyline-'));
  const stack = await startStack({
    databaseUrl,
    redisUrl,
    namespace,
    dataDirectory,
    api: { port: await getPort() },
  });
  return {
    ...stack,
    async stop() {
      await stack.stop();
      await dropDatabase(databaseUrl);
      fs.rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}
