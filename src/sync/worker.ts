import { ApiError } from '@/api';

import { computeRetryDelayMs } from './backoff';

export interface Worker {
  /** Asks for one more run. Calls made during a run or a back-off merge into one. */
  schedule(): void;
  /** Ends the back-off, and starts a run if one is due. */
  retry(): void;
  stop(): void;
}

/** Runs `task` one call at a time while `canRun`, and again with back-off until it succeeds. */
export function createWorker(task: () => Promise<void>, canRun: () => boolean): Worker {
  let isDue = false;
  let isRunning = false;
  let isStopped = false;
  let failureCount = 0;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileDue(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    // The action that scheduled the run finishes first, so a swipe never pays for a request.
    await Promise.resolve();
    while (isDue && !isStopped && backoffTimer === undefined && canRun()) {
      isDue = false;
      try {
        await task();
        failureCount = 0;
      } catch (error) {
        if (!(error instanceof ApiError)) console.error(error);
        isDue = true;
        failureCount += 1;
        if (!isStopped) backoffTimer = setTimeout(retry, computeRetryDelayMs(failureCount));
      }
    }
    isRunning = false;
  }

  function retry(): void {
    clearTimeout(backoffTimer);
    backoffTimer = undefined;
    void runWhileDue();
  }

  return {
    schedule() {
      isDue = true;
      void runWhileDue();
    },
    retry,
    stop() {
      isStopped = true;
      clearTimeout(backoffTimer);
    },
  };
}
