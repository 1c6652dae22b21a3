const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export interface RetryLoop {
  /** Runs the task now, or once more after the run in progress. Resolves when that run has ended. */
  trigger(): Promise<void>;
  stop(): void;
}

/** Exponential backoff with jitter, so that phones do not return together after an outage. */
export function getBackoffDelay(failureCount: number): number {
  const delay = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delay * (0.75 + Math.random() / 4);
}

/** Runs `task` one call at a time, and again with backoff for as long as it throws. */
export function createRetryLoop(task: () => Promise<void>): RetryLoop {
  let currentRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(): Promise<void> {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) return;
    try {
      await task();
      failureCount = 0;
    } catch {
      failureCount += 1;
      if (!isStopped) retryTimer = setTimeout(trigger, getBackoffDelay(failureCount));
    }
  }

  function trigger(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      currentRun = currentRun.then(runTask);
    }
    return currentRun;
  }

  return {
    trigger,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
