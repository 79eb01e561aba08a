import type { User } from '@/api';

import { propertiesEvicted } from '../actions';
import { pruneStack } from './stack';
import { eraseUserState } from '../persistence/erase';
import { readUserState } from '../persistence/read';
import { type AppThunk, type RootState, userStateRestored } from '../rootReducer';
import { listConfirmedRecords } from '../slices/confirmed';
import { sessionEnded, type SessionEndReason, sessionStarted } from '../slices/session';

function findUnusedPropertyIds({ properties, stack, confirmed, queue }: RootState): string[] {
  const records = [...listConfirmedRecords(confirmed), ...Object.values(queue)];
  const usedIds = new Set([...stack.cardIds, ...records.map(({ subjectId }) => subjectId)]);
  return Object.keys(properties).filter((propertyId) => !usedIds.has(propertyId));
}

/** Loads what the device holds for `user`. Eviction happens here, when no screen shows a property. */
export const openUserState =
  (user: User): AppThunk =>
  (dispatch, getState, { storage }) => {
    dispatch(userStateRestored(readUserState(storage, user.id)));
    dispatch(sessionStarted(user));
    dispatch(pruneStack({ keepsTopCard: false }));
    dispatch(propertiesEvicted(findUnusedPropertyIds(getState())));
  };

/** Erases the user's data. An expired session keeps its unsent edits for the next sign-in. */
export const closeUserState =
  (reason: SessionEndReason): AppThunk =>
  (dispatch, getState, { storage }) => {
    const { user } = getState().session;
    if (!user) return;
    dispatch(sessionEnded(reason));
    eraseUserState(storage, user.id, reason === 'expired' ? ['queue', 'clock'] : []);
  };
