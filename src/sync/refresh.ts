import { type AppThunk, retryRequested, stackInvalidated } from '@/store/internal';

import { expireProperties, refreshProperties } from './loadProperties';
import { PULLS } from './pullRecords';

/** Reloads the stack and retries whatever is waiting, for a "Try again" button. */
export const retrySync =
  (): AppThunk =>
  (dispatch, _, { network }) => {
    network.recheck();
    dispatch(stackInvalidated());
    dispatch(retryRequested());
  };

/** For pull to refresh. Resolves once the lists are current. */
export const refreshLists = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(retrySync());
  dispatch(expireProperties());
  await Promise.all([
    dispatch(PULLS.decisions),
    dispatch(PULLS.scenarios),
    dispatch(refreshProperties()),
  ]);
};
