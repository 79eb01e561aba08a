import { type AppThunk, clockCorrected } from '@/store/internal';

import { callApi } from './callApi';

const TOLERANCE_MS = 1000;

/** Measures the server's clock, and corrects the queue if the device's clock has moved. */
export const checkClock = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const sentAt = Date.now();
  const health = await dispatch(callApi((api) => api.getHealth()));
  const deviceTime = Date.now();
  const serverTime = Date.parse(health.serverTime);
  const driftMs = Math.abs(serverTime - deviceTime - getState().clock.offsetMs);
  // A drift within the round trip cannot be told from latency.
  if (driftMs > TOLERANCE_MS + deviceTime - sentAt) {
    dispatch(clockCorrected({ serverTime, deviceTime }));
  }
};
