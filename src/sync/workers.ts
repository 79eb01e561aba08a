import { type AppStore, selectCities, selectIsOnline } from '@/store';
import { attemptEnded, citiesReceived } from '@/store/internal';

import { callApi } from './callApi';
import { checkClock } from './clock';
import { refreshProperties } from './loadProperties';
import { isStackBlockedByQueue, loadStack, reportStackFailure } from './loadStack';
import { PULLS, type UserResource } from './pullRecords';
import { pushQueue } from './pushQueue';
import { createWorker, type Worker } from './worker';

/** One worker a job, so that a request that keeps failing delays no other. */
export function createWorkers({ dispatch, getState }: AppStore) {
  const canRun = () => selectIsOnline(getState());
  let isClockChecked = false;

  const queue = createWorker({
    canRun,
    async run() {
      // The server accepts a time in the past, so a slow clock must be found before sending.
      if (!isClockChecked) await dispatch(checkClock());
      isClockChecked = true;
      await dispatch(pushQueue());
    },
    onSettled(error) {
      dispatch(attemptEnded({ job: 'queue', hasFailed: error !== null }));
      if (error && isStackBlockedByQueue(getState())) dispatch(reportStackFailure(error));
    },
  });

  const stack = createWorker({
    canRun,
    run: () => dispatch(loadStack()),
    onSettled(error) {
      if (error) dispatch(reportStackFailure(error));
    },
  });

  const properties = createWorker({ canRun, run: () => dispatch(refreshProperties()) });

  const cities = createWorker({
    canRun: () => canRun() && selectCities(getState()).length === 0,
    async run() {
      dispatch(citiesReceived(await dispatch(callApi((api) => api.getCities()))));
    },
  });

  const createPullWorker = (resource: UserResource, onSettled?: (error: unknown) => void) =>
    createWorker({ canRun, run: () => dispatch(PULLS[resource]), onSettled });

  const pulls: Record<UserResource, Worker> = {
    account: createPullWorker('account'),
    profile: createPullWorker('profile'),
    area: createPullWorker('area'),
    scenarios: createPullWorker('scenarios'),
    notes: createPullWorker('notes'),
    decisions: createPullWorker('decisions', (error) =>
      dispatch(attemptEnded({ job: 'decisions', hasFailed: error !== null })),
    ),
  };

  return {
    queue,
    stack,
    properties,
    pulls,
    all: [queue, stack, properties, cities, ...Object.values(pulls)],
    requestClockCheck() {
      isClockChecked = false;
    },
  };
}
