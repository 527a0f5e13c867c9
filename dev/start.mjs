// `npm run dev`: starts the server's processes and Expo. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { require as requireSource } from 'tsx/cjs/api';

import { DATABASE_URL, REDIS_URL, ROOT_DIRECTORY } from './environment.mjs';
import { findMissingPrerequisite } from './prerequisites.mjs';
import { startStack } from './stack.mjs';

// The seed uses the app's modules, whose imports Node cannot resolve by itself.
const { TEST_LOGINS, seedIfEmpty } = requireSource('./seed.js', import.meta.url);

const apiPort = Number(process.env.API_PORT ?? 8000);

const missingPrerequisite = await findMissingPrerequisite({ apiPort });
if (missingPrerequisite) {
  console.error(missingPrerequisite);
  process.exit(1);
}

// Exiting runs the handlers that stop each child process.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

let isSeeded = false;
console.log('Starting the API, the workers and the mail sink…');
const stack = await startStack({
  databaseUrl: DATABASE_URL,
  redisUrl: REDIS_URL,
  namespace: 'dutyline_dev',
  dataDirectory: path.join(import.meta.dirname, '.data'),
  // Every interface, so that a phone on the same network reaches it.
  api: { host: '0.0.0.0', port: apiPort, args: ['--reload', '--reload-dir', 'dutyline'] },
  onMail: ({ to, subject, text }) => isSeeded && console.log(`\n✉ ${to}: ${subject}\n${text}`),
});
await seedIfEmpty(stack);
isSeeded = true;

console.log(`\nAPI: ${stack.apiUrl}/docs\nTest logins (each sign-in code is printed here):`);
console.table(TEST_LOGINS, ['employee_id', 'email']);

const expoCli = path.join(ROOT_DIRECTORY, 'node_modules', 'expo', 'bin', 'cli');
const expo = spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
  cwd: import.meta.dirname,
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
});
process.on('exit', () => expo.kill());
const [exitCode] = await once(expo, 'exit');
process.exit(exitCode ?? 0);
