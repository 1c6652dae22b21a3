// Runs the Django server with the development settings. `env` comes from
// createServerEnvironment, and `options` are passed on to child_process.spawn.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { isRunning, rootDirectory, runProcess, startProcess } from './processes.mjs';

const serverDirectory = path.join(rootDirectory, 'server');
const python = path.join(serverDirectory, '.venv/bin/python');
const START_TIMEOUT_MS = 120_000;

/** `overrides` may set DATABASE_URL, REDIS_URL, API_PORT, EMAIL_URL, DATA_DIRECTORY or LOG_LEVEL. */
export function createServerEnvironment(overrides = {}) {
  return {
    API_PORT: '8000',
    DATA_DIRECTORY: path.join(rootDirectory, 'var'),
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'devserver.settings',
    PYTHONPATH: [serverDirectory, path.join(rootDirectory, 'dev/server')].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    OPENBLAS_NUM_THREADS: '1',
    ...overrides,
  };
}

export function runManageCommand(args, env, options) {
  if (!existsSync(python)) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  return runProcess(python, [path.join(serverDirectory, 'manage.py'), ...args], { env, ...options });
}

/** Creates and migrates the database, then publishes changed content. */
export async function prepareServer(env, { recreateDatabase = false } = {}) {
  if (spawnSync('flite', ['-lv']).error) {
    throw new Error('flite is not installed. It renders the lesson audio.');
  }
  mkdirSync(env.DATA_DIRECTORY, { recursive: true });
  const commands = [
    ['create_database', ...(recreateDatabase ? ['--recreate'] : [])],
    ['migrate', '--verbosity', '0'],
    ['publish_content'],
    ['seed_test_logins'],
  ];
  for (const args of commands) {
    if ((await runManageCommand(args, env)) !== 0) {
      throw new Error(`The management command ${args[0]} failed.`);
    }
  }
}

/** Resolves to the API's process once it answers. `reload` restarts it when a source file changes. */
export async function startApi(env, { host = '127.0.0.1', reload = false, ...options } = {}) {
  const healthUrl = `http://127.0.0.1:${env.API_PORT}/health`;
  if (await isAnswering(healthUrl)) {
    throw new Error(`Port ${env.API_PORT} is in use. Stop its process, or set API_PORT.`);
  }
  const args = ['-m', 'uvicorn', 'config.asgi:application', '--host', host, '--port', env.API_PORT];
  args.push('--lifespan', 'off', '--no-access-log', '--log-level', 'warning');
  if (reload) {
    const environmentDirectory = path.join(serverDirectory, '.venv');
    args.push('--reload', '--reload-dir', serverDirectory, '--reload-exclude', environmentDirectory);
  }
  const api = startProcess(python, args, { env, ...options });

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isAnswering(healthUrl))) {
    if (!isRunning(api) || Date.now() > deadline) {
      api.kill();
      throw new Error(`The API did not start on port ${env.API_PORT}.`);
    }
    await sleep(200);
  }
  return api;
}

export function startScoringWorker(env, options) {
  return startWorker('scoring', 'scoring', env, options);
}

export function startMediaWorker(env, options) {
  return startWorker('media', 'media,default', env, options);
}

export function startBeat(env, options) {
  const args = ['-m', 'celery', '--quiet', '--app', 'config', 'beat'];
  return startProcess(python, args, { env: { LOG_LEVEL: 'WARNING', ...env }, ...options });
}

function startWorker(name, queues, env, options) {
  const args = ['-m', 'celery', '--quiet', '--app', 'config', 'worker', '--queues', queues];
  args.push('--hostname', `${name}@%h`, '--concurrency', '1', '--without-mingle', '--without-gossip');
  // Forking after native libraries have loaded is unsafe on macOS.
  if (process.platform === 'darwin') args.push('--pool', 'solo');
  return startProcess(python, args, { env: { LOG_LEVEL: 'WARNING', ...env }, ...options });
}

async function isAnswering(url) {
  try {
    await fetch(url, { signal: AbortSignal.timeout(5000) });
    return true;
  } catch {
    return false;
  }
}
