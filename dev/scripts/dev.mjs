// npm run dev: starts the API, the Celery workers and Expo. Arguments are passed to `expo start`.
import { spawn } from 'node:child_process';
import path from 'node:path';

import { rootDirectory, stopProcess } from './processes.mjs';
import {
  createServerEnvironment,
  prepareServer,
  startApi,
  startBeat,
  startMediaWorker,
  startScoringWorker,
} from './server.mjs';

const env = createServerEnvironment();
const serverProcesses = [];
let expo;
let isStopping = false;

async function stopAll(exitCode) {
  if (isStopping) return;
  isStopping = true;
  expo?.kill();
  await Promise.all(serverProcesses.map((child) => stopProcess(child)));
  process.exit(exitCode);
}

function superviseProcess(name, child) {
  serverProcesses.push(child);
  child.once('exit', () => {
    if (!isStopping) console.error(`The ${name} exited.`);
    stopAll(1);
  });
}

function startExpo() {
  const cli = path.join(rootDirectory, 'node_modules/expo/bin/cli');
  // Expo stays in the terminal's process group, so that it can read keys and draw the QR code.
  expo = spawn(process.execPath, [cli, 'start', 'dev', ...process.argv.slice(2)], {
    cwd: rootDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: env.API_PORT },
  });
  expo.once('exit', (exitCode) => stopAll(exitCode ?? 0));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAll(0));
}

try {
  await prepareServer(env);
  superviseProcess('scoring worker', startScoringWorker(env));
  superviseProcess('media worker', startMediaWorker(env));
  superviseProcess('task scheduler', startBeat(env));
  // A phone connects over the local network.
  superviseProcess('API', await startApi(env, { host: '0.0.0.0', reload: true }));
  console.log(`API: http://localhost:${env.API_PORT}`);
  console.log('Sign in with any email address; its code is printed here.');
  console.log('Test logins with progress: learner@example.com and pro@example.com');
  startExpo();
} catch (error) {
  console.error(error.message);
  await stopAll(1);
}
