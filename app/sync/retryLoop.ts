const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential, with jitter so that devices do not all return at once after an outage. */
export function getRetryDelay(failureCount: number): number {
  const ceiling = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return ceiling * (0.5 + Math.random() / 2);
}

/** Runs one task, never twice at once, and again after a backoff whenever it rejects. */
export interface RetryLoop {
  /** Resolves after a run that began after this call has ended. Never rejects. */
  run(): Promise<void>;
  /** Runs after `delayMs`, unless a run is already scheduled by this method. */
  schedule(delayMs: number): void;
  /** Cancels a scheduled run or retry; the caller must run the loop later. */
  clearTimers(): void;
  isRunning(): boolean;
  /** Resolves once the current run has ended; no other follows. */
  stop(): Promise<void>;
}

export function createRetryLoop(task: () => Promise<void>): RetryLoop {
  let currentRun: Promise<void> | undefined;
  let nextRun: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let scheduleTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function clearTimers(): void {
    clearTimeout(retryTimer);
    clearTimeout(scheduleTimer);
    scheduleTimer = undefined;
  }

  async function runTask(): Promise<void> {
    try {
      await task();
      failureCount = 0;
    } catch {
      failureCount += 1;
      if (!isStopped) retryTimer = setTimeout(run, getRetryDelay(failureCount));
    }
  }

  function run(): Promise<void> {
    if (isStopped) return Promise.resolve();
    if (currentRun) {
      nextRun ??= currentRun.then(() => {
        nextRun = undefined;
        return run();
      });
      return nextRun;
    }
    clearTimers();
    currentRun = runTask().finally(() => {
      currentRun = undefined;
    });
    return currentRun;
  }

  return {
    run,
    schedule(delayMs) {
      if (!isStopped) scheduleTimer ??= setTimeout(run, delayMs);
    },
    clearTimers,
    isRunning: () => currentRun !== undefined,
    async stop() {
      isStopped = true;
      clearTimers();
      await currentRun;
    },
  };
}
