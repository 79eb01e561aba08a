import type { UnknownAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import type { AppThunk, RootState } from '../rootReducer';
import { selectArea, selectProfile } from '../selectors/records';
import { selectBelongsInStack, selectRankedCardIds } from '../selectors/stack';
import { historyCleared } from '../slices/history';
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

/**
 * Dispatches an action that carries the server's data, then brings the stack in line with it.
 * The top card stays, because it may be under the user's thumb.
 */
export const applyServerChange =
  (action: UnknownAction): AppThunk =>
  (dispatch, getState) => {
    const before = getState();
    dispatch(action);
    const hasChanged = (select: (state: RootState) => unknown) =>
      !isEqual(select(before), select(getState()));

    if (hasChanged(selectArea)) dispatch(historyCleared());
    const needsRanking = hasChanged(selectArea) || hasChanged(selectProfile);
    dispatch((needsRanking ? rebuildStack : pruneStack)({ keepsTopCard: true }));
  };
