import type { AppThunk } from '../rootReducer';
import { selectBelongsInStack, selectRankedCardIds } from '../selectors/stack';
import { cardsRemoved, stackRebuilt } from '../slices/stack';

/** Ranks the cached properties at once, and has the server's first page fetched again. */
export const rebuildStack =
  ({ keepsTopCard }: { keepsTopCard: boolean }): AppThunk =>
  (dispatch, getState) => {
    const keptIds = keepsTopCard ? getState().stack.cardIds.slice(0, 1) : [];
    dispatch(stackRebuilt([...new Set([...keptIds, ...selectRankedCardIds(getState())])]));
  };

/** Removes the cards that are decided, gone or outside the area. */
export const pruneStack =
  ({ keepsTopCard }: { keepsTopCard: boolean }): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const removedIds = state.stack.cardIds
      .slice(keepsTopCard ? 1 : 0)
      .filter((cardId) => !selectBelongsInStack(state, state.properties[cardId]));
    if (removedIds.length > 0) dispatch(cardsRemoved(removedIds));
  };
