import { type Api, ApiError, hasErrorCode } from '@/api';
import { type AppThunk, closeUserState, type SessionEndReason } from '@/store/internal';

export const endSession =
  (reason: SessionEndReason): AppThunk =>
  (dispatch, _, { api, tokenStore }) => {
    api.setToken(null);
    void tokenStore.deleteToken();
    dispatch(closeUserState(reason));
  };

/**
 * Makes a request on behalf of the current session. A 401 ends that session, and a response that
 * outlives it is discarded, so it can never reach the next user's state.
 */
export const callApi =
  <Result>(request: (api: Api) => Promise<Result>): AppThunk<Promise<Result>> =>
  async (dispatch, getState, { api, network }) => {
    const { generation } = getState().session;
    const assertSameSession = () => {
      if (getState().session.generation !== generation) throw new ApiError('cancelled');
    };
    try {
      const result = await request(api);
      assertSameSession();
      return result;
    } catch (error) {
      assertSameSession();
      if (hasErrorCode(error, 'account_deleted')) dispatch(endSession('deleted'));
      else if (hasErrorCode(error, 'unauthenticated')) dispatch(endSession('expired'));
      else if (error instanceof ApiError && error.kind !== 'refused') network.recheck();
      throw error;
    }
  };
