const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export interface RetryLoop {
  /** Runs the task now, or once more after the run in progress. Resolves when that run has ended. */
  trigger(): Promise<void>;
  /** Runs the task after `delayMs`, unless another run is scheduled or starts first. */
  schedule(delayMs: number): void;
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
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function runTask(): Promise<void> {
    isRunQueued = false;
    cancelTimer();
    if (isStopped) return;
    try {
      await task();
      failureCount = 0;
    } catch {
      failureCount += 1;
      // The retry replaces a later run that was scheduled while the task ran.
      cancelTimer();
      schedule(getBackoffDelay(failureCount));
    }
  }

  function trigger(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      currentRun = currentRun.then(runTask);
    }
    return currentRun;
  }

  function schedule(delayMs: number): void {
    if (!isStopped) timer ??= setTimeout(trigger, delayMs);
  }

  return {
    trigger,
    schedule,
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
