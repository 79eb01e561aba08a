import { type Api, type EventResource, hasErrorCode } from '@/api';
import {
  type AppThunk,
  checkpointReached,
  receiveRecords,
  type SyncedRecord,
  userReceived,
} from '@/store/internal';

import { callApi } from './callApi';
import { loadMissingProperties } from './loadProperties';
import {
  toAccountRecords,
  toAreaRecord,
  toDecisionRecord,
  toNoteRecord,
  toProfileRecord,
  toScenarioRecord,
} from './recordMapping';

export type UserResource = Exclude<EventResource, 'catalogue'>;

const fetchDecisionPage = async (api: Api, cursor: string | null) => {
  try {
    return await api.getDecisions(cursor ?? undefined);
  } catch (error) {
    // A cursor that the server no longer accepts would otherwise fail for ever.
    if (hasErrorCode(error, 'invalid_request')) return api.getDecisions();
    throw error;
  }
};

const pullDecisions: AppThunk<Promise<void>> = async (dispatch, getState) => {
  for (let hasMore = true; hasMore;) {
    const { decisionCursor } = getState().checkpoints;
    const page = await dispatch(callApi((api) => fetchDecisionPage(api, decisionCursor)));
    dispatch(receiveRecords(page.items.map(toDecisionRecord)));
    dispatch(checkpointReached({ decisionCursor: page.nextCursor }));
    hasMore = page.hasMore;
  }
  await dispatch(loadMissingProperties());
  dispatch(checkpointReached({ hasLoadedLists: true }));
};

const pullAccount: AppThunk<Promise<void>> = async (dispatch) => {
  const user = await dispatch(callApi((api) => api.getAccount()));
  dispatch(userReceived(user));
  dispatch(receiveRecords(toAccountRecords(user)));
};

const createPull =
  (fetchRecords: (api: Api) => Promise<SyncedRecord[]>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(receiveRecords(await dispatch(callApi(fetchRecords))));
  };

/** For each resource that an event can name, the thunk that fetches it. */
export const PULLS: Record<UserResource, AppThunk<Promise<void>>> = {
  decisions: pullDecisions,
  account: pullAccount,
  profile: createPull(async (api) => [toProfileRecord(await api.getProfile())]),
  area: createPull(async (api) => [toAreaRecord(await api.getArea())]),
  scenarios: createPull(async (api) => (await api.getScenarios()).map(toScenarioRecord)),
  notes: createPull(async (api) => (await api.getNotes()).map(toNoteRecord)),
};
