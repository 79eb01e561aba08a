import { ApiError } from '@/api';

import { computeRetryDelayMs } from './backoff';

interface Job {
  canRun: () => boolean;
  run: () => Promise<void>;
  /** Called after each run, with null when it succeeded. Not called once the worker is stopped. */
  onSettled?: (error: unknown) => void;
}

export interface Worker {
  /** Asks for one more run. Calls made during a run or a back-off merge into one. */
  schedule(): void;
  /** Ends the back-off, and starts a run if one is due. */
  retry(): void;
  stop(): void;
}

/** Runs `job` one call at a time, and again with back-off until it succeeds. */
export function createWorker(job: Job): Worker {
  let isDue = false;
  let isRunning = false;
  let isStopped = false;
  let failureCount = 0;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  async function runOnce(): Promise<void> {
    isDue = false;
    const error = await job.run().then(
      () => null,
      (reason: unknown) => reason,
    );
    if (isStopped) return;
    job.onSettled?.(error);
    failureCount = error === null ? 0 : failureCount + 1;
    if (error === null) return;
    if (!(error instanceof ApiError)) console.error(error);
    isDue = true;
    backoffTimer = setTimeout(retry, computeRetryDelayMs(failureCount));
  }

  async function runWhileDue(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    // The action that scheduled the run finishes first, so a swipe never pays for a request.
    await Promise.resolve();
    while (isDue && !isStopped && backoffTimer === undefined && job.canRun()) await runOnce();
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
