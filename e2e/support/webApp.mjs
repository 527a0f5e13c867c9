// Builds the browser preview and serves it on loopback.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { ROOT_DIRECTORY } from '../../dev/environment.mjs';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const WEB_BUILD_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

export const buildWebApp = () =>
  promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    // Without CI, Metro reuses its cache between exports.
    env: { ...process.env, CI: 'false', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

export async function serveWebApp() {
  const server = express().use(express.static(WEB_BUILD_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
