// Child processes that are started from the repository root and stopped with their descendants.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const rootDirectory = fileURLToPath(new URL('../..', import.meta.url));

const STOP_TIMEOUT_MS = 5000;

// Detached processes would outlive this one, even if it exits while they are still starting.
const startedProcesses = new Set();
process.once('exit', () => startedProcesses.forEach(killProcessGroup));

/** Runs a command to its end and resolves to its exit code. */
export async function runProcess(command, args, options) {
  const child = spawn(command, args, { cwd: rootDirectory, stdio: 'inherit', ...options });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

/** Starts a long-running command as the leader of its own process group. */
export function startProcess(command, args, options) {
  const child = spawn(command, args, {
    cwd: rootDirectory,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
  });
  startedProcesses.add(child);
  return child;
}

export function isRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

/** Stops a process from `startProcess`. Pass 'SIGKILL' to simulate a crash. */
export async function stopProcess(child, signal = 'SIGTERM') {
  if (isRunning(child)) {
    const exited = once(child, 'exit');
    child.kill(signal);
    await Promise.race([exited, sleep(STOP_TIMEOUT_MS, undefined, { ref: false })]);
  }
  killProcessGroup(child);
}

function killProcessGroup(child) {
  if (!startedProcesses.delete(child)) return;
  try {
    process.kill(-child.pid, 'SIGKILL');
  } catch (error) {
    // ESRCH: the whole group has already exited.
    if (error.code !== 'ESRCH') throw error;
  }
}
