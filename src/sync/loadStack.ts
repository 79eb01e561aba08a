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

function needsStackPage({ stack }: RootState): boolean {
  return (
    stack.paging === 'stale' ||
    (stack.paging === 'partial' && stack.cardIds.length <= MINIMUM_CARD_COUNT)
  );
}

/** The server ranks by its own copy of the profile, and leaves out what it holds as decided. */
export function isStackBlockedByQueue({ queue }: RootState): boolean {
  return Object.values(queue).some(
    (entry) =>
      entry.kind === 'profile' || (entry.kind === 'decision' && entry.values.value === 'none'),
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
