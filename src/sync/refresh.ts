import { type AppThunk, retryRequested, stackInvalidated } from '@/store/internal';

import { expireProperties, refreshProperties } from './loadProperties';
import { PULLS } from './pullRecords';

/**
 * For pull to refresh and "Try again": reloads the stack and the lists, and retries whatever is
 * waiting. It never rejects, because the store's statuses report a failure.
 */
export const refresh =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { network }) => {
    network.recheck();
    dispatch(stackInvalidated());
    dispatch(expireProperties());
    dispatch(retryRequested());
    await Promise.allSettled([
      dispatch(PULLS.decisions),
      dispatch(PULLS.scenarios),
      dispatch(refreshProperties()),
    ]);
  };
