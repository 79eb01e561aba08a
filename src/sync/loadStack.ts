import { getErrorMessage, toStackQuery } from '@/api';
import { type RootState, selectArea } from '@/store';
import {
  type AppThunk,
  selectBelongsInStack,
  selectRankedCardIds,
  stackLoadFailed,
  stackPageReceived,
} from '@/store/internal';

import { callApi } from './callApi';

/** The cards kept ahead of the user, for a stretch without a network. */
const MINIMUM_CARD_COUNT = 60;

/** A few unsent swipes are filtered out of a page here; a backlog would fill whole pages. */
const MAXIMUM_UNSENT_DECISION_COUNT = 20;

function needsStackPage({ stack }: RootState): boolean {
  return (
    stack.paging === 'stale' ||
    (stack.paging === 'partial' && stack.cardIds.length <= MINIMUM_CARD_COUNT)
  );
}

/** Whether the server lacks an edit that its ranking, its selection or its count depends on. */
export function isStackBlockedByQueue({ queue }: RootState): boolean {
  const entries = Object.values(queue);
  const decisions = entries.filter((entry) => entry.kind === 'decision');
  return (
    entries.some(({ kind }) => kind === 'profile') ||
    decisions.some(({ values }) => values.value === 'none') ||
    decisions.length > MAXIMUM_UNSENT_DECISION_COUNT
  );
}

export const reportStackFailure =
  (error: unknown): AppThunk =>
  (dispatch, getState) => {
    const cachedCardIds = selectRankedCardIds(getState());
    dispatch(stackLoadFailed({ errorMessage: getErrorMessage(error), cachedCardIds }));
  };

const loadNextPage = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { cursor, generation } = getState().stack;
  const query = toStackQuery(selectArea(getState()));
  const { items, ...page } = await dispatch(
    callApi((api) => api.getStack(query, cursor ?? undefined)),
  );
  if (getState().stack.generation !== generation) return;

  // The device computes its own score, which follows the profile offline.
  const properties = items.map(({ score, ...property }) => property);
  const cardIds = properties
    .filter((property) => selectBelongsInStack(getState(), property))
    .map(({ id }) => id);
  dispatch(stackPageReceived({ ...page, properties, cardIds }));
};

export const loadStack = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  while (needsStackPage(getState()) && !isStackBlockedByQueue(getState())) {
    await dispatch(loadNextPage());
  }
};
