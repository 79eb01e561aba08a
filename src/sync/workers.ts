import { type AppStore, selectCities, selectIsOnline } from '@/store';
import { citiesReceived } from '@/store/internal';

import { callApi } from './callApi';
import { checkClock } from './clock';
import { refreshProperties } from './loadProperties';
import {
  isStackBlockedByQueue,
  loadStackPage,
  needsStackPage,
  reportStackFailure,
} from './loadStack';
import { PULLS, type UserResource } from './pullRecords';
import { pushQueue } from './pushQueue';
import { createWorker, type Worker } from './worker';

/** One worker a job, so that a request that keeps failing delays no other. */
export function createWorkers({ dispatch, getState }: AppStore) {
  const { generation } = getState().session;
  const isSameSession = () => getState().session.generation === generation;
  const createOnlineWorker = (task: () => Promise<void>) =>
    createWorker(task, () => selectIsOnline(getState()));
  let isClockChecked = false;

  const queue = createOnlineWorker(async () => {
    try {
      // The server accepts a time in the past, so a slow clock must be found before sending.
      if (!isClockChecked) await dispatch(checkClock());
      isClockChecked = true;
      await dispatch(pushQueue());
    } catch (error) {
      if (isSameSession() && isStackBlockedByQueue(getState())) dispatch(reportStackFailure(error));
      throw error;
    }
  });

  const stack = createOnlineWorker(async () => {
    try {
      while (needsStackPage(getState()) && !isStackBlockedByQueue(getState())) {
        await dispatch(loadStackPage());
      }
    } catch (error) {
      if (isSameSession()) dispatch(reportStackFailure(error));
      throw error;
    }
  });

  const properties = createOnlineWorker(() => dispatch(refreshProperties()));

  const cities = createOnlineWorker(async () => {
    if (selectCities(getState()).length > 0) return;
    dispatch(citiesReceived(await dispatch(callApi((api) => api.getCities()))));
  });

  const pulls = Object.fromEntries(
    Object.entries(PULLS).map(([name, pull]) => [name, createOnlineWorker(() => dispatch(pull))]),
  ) as Record<UserResource, Worker>;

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
