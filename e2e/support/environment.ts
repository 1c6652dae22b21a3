import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Names the database, the Redis keys and the directory of a run, so that two runs can share a machine. */
export const RUN_NAME = process.env.E2E_NAME ?? 'e2e';
export const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, 'var', RUN_NAME);
export const MAILBOX_DIRECTORY = path.join(RUN_DIRECTORY, 'mailbox');

/** Reads a value that the global setup passed to the test workers. */
export function getRunSetting(name: 'E2E_APP_URL' | 'E2E_API_URL' | 'E2E_EMAIL_URL'): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. Run the tests with "npm run test:e2e".`);
  return value;
}

export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/deskspeak');
  url.pathname += `_${RUN_NAME}`;
  return url.href;
}
