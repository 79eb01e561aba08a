import type { Api, EventResource } from '@/api';
import { selectDecisionValue } from '@/store';
import {
  applyServerChange,
  type AppThunk,
  checkpointReached,
  recordsReceived,
  stackInvalidated,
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

const receiveDecisions =
  (records: SyncedRecord[]): AppThunk =>
  (dispatch, getState) => {
    const before = getState();
    dispatch(applyServerChange(recordsReceived(records)));
    // The cached cards are pruned here. Only the server knows the effect on the rest of the stack.
    const affectsUncachedCards = records.some(
      ({ subjectId }) =>
        (selectDecisionValue(before, subjectId) === 'none') !==
          (selectDecisionValue(getState(), subjectId) === 'none') &&
        !before.stack.cardIds.includes(subjectId),
    );
    if (affectsUncachedCards) dispatch(stackInvalidated());
  };

const pullDecisions: AppThunk<Promise<void>> = async (dispatch, getState) => {
  for (let hasMore = true; hasMore;) {
    const { decisionCursor } = getState().checkpoints;
    const page = await dispatch(callApi((api) => api.getDecisions(decisionCursor ?? undefined)));
    dispatch(receiveDecisions(page.items.map(toDecisionRecord)));
    dispatch(checkpointReached({ decisionCursor: page.nextCursor }));
    hasMore = page.hasMore;
  }
  await dispatch(loadMissingProperties());
  dispatch(checkpointReached({ hasLoadedLists: true }));
};

const pullAccount: AppThunk<Promise<void>> = async (dispatch) => {
  const user = await dispatch(callApi((api) => api.getAccount()));
  dispatch(userReceived(user));
  dispatch(recordsReceived(toAccountRecords(user)));
};

const createPull =
  (fetchRecords: (api: Api) => Promise<SyncedRecord[]>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(applyServerChange(recordsReceived(await dispatch(callApi(fetchRecords)))));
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
