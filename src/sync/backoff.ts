const FIRST_DELAY_MS = 1000;
const MAXIMUM_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter spreads out the devices that one outage disconnected. */
export function computeRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAXIMUM_DELAY_MS);
  return (ceilingMs * (1 + Math.random())) / 2;
}
