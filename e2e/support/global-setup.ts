import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { getDatabaseUrl, ROOT_DIRECTORY, RUN_DIRECTORY, RUN_NAME } from './environment';
import { startMailServer } from './mailbox';
import { findFreePort, listenOnFreePort } from './ports';

const APP_DIRECTORY = path.join(RUN_DIRECTORY, 'app');

async function exportDevApp(): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', APP_DIRECTORY],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1' },
    },
  );
}

/** Starts the real API and workers on a fresh database, a mail server, and the dev entry's browser build. */
export default async function startServers(): Promise<() => Promise<void>> {
  const server = await import('../../dev/scripts/server.mjs');
  const { stopProcess } = await import('../../dev/scripts/processes.mjs');
  const mail = await startMailServer();
  const apiPort = await findFreePort();
  const env = server.createServerEnvironment({
    API_PORT: String(apiPort),
    DATABASE_URL: getDatabaseUrl(),
    REDIS_KEY_PREFIX: `${RUN_NAME}-${apiPort}`,
    EMAIL_URL: mail.url,
    DATA_DIRECTORY: RUN_DIRECTORY,
    LOG_LEVEL: 'ERROR',
  });

  await Promise.all([exportDevApp(), server.prepareServer(env, { recreateDatabase: true })]);
  const processes = [
    server.startScoringWorker(env),
    server.startMediaWorker(env),
    await server.startApi(env),
  ];
  const appServer = createServer(sirv(APP_DIRECTORY, { single: true, dotfiles: true }));

  process.env.E2E_APP_URL = `http://localhost:${await listenOnFreePort(appServer)}`;
  process.env.E2E_API_URL = `http://127.0.0.1:${apiPort}`;
  process.env.E2E_EMAIL_URL = mail.url;

  return async () => {
    mail.stop();
    appServer.close();
    await Promise.all(processes.map((child) => stopProcess(child)));
  };
}
