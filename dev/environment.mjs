import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://localhost/dutyline';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

export const getServerExecutable = (name) => path.join(SERVER_DIRECTORY, '.venv', 'bin', name);

export const buildServerEnvironment = ({
  databaseUrl,
  redisUrl,
  namespace,
  dataDirectory,
  smtpPort,
}) => ({
  ...process.env,
  // Celery warns at length when it runs as root, as it does in CI.
  PYTHONWARNINGS: "ignore:You're running the worker",
  ENVIRONMENT: 'development',
  // Too repetitive for the server to accept outside development.
  SECRET_KEY: 'dev-'.repeat(12),
  DATABASE_URL: databaseUrl,
  REDIS_URL: redisUrl,
  REDIS_NAMESPACE: namespace,
  MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
  CORS_ORIGINS: '["*"]',
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(smtpPort),
  SMTP_SECURITY: 'none',
  EMAIL_SENDER: 'Dutyline <no-reply@example.com>',
});
