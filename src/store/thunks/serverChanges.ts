/**
 * Applies the server's data, then brings the stack in line with it. The top card always stays,
 * because it may be under the user's thumb.
 */
import type { UnknownAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import type { Property } from '@/api';

import { editsSettled, type Settlement } from '../actions';
import type { SyncedRecord } from '../records';
import type { AppThunk, RootState } from '../rootReducer';
import { pruneStack, rebuildStack } from './stack';
import { selectArea, selectDecisionValue, selectProfile } from '../selectors/records';
import { propertiesReceived } from '../slices/catalogue';
import { recordsReceived } from '../slices/confirmed';
import { historyCleared } from '../slices/history';
import { stackInvalidated } from '../slices/stack';

const applyRecordChange =
  (action: UnknownAction, records: SyncedRecord[]): AppThunk =>
  (dispatch, getState) => {
    const before = getState();
    dispatch(action);
    const after = getState();
    const hasChanged = (select: (state: RootState) => unknown) =>
      !isEqual(select(before), select(after));

    if (hasChanged(selectArea)) dispatch(historyCleared());
    const needsRanking = hasChanged(selectArea) || hasChanged(selectProfile);
    dispatch((needsRanking ? rebuildStack : pruneStack)({ keepsTopCard: true }));

    // Only the server can place a cleared decision, or count one that is beyond the cached cards.
    const affectsUncachedCards = records.some(
      ({ subjectId }) =>
        hasChanged((state) => selectDecisionValue(state, subjectId) === 'none') &&
        !before.stack.cardIds.includes(subjectId),
    );
    if (affectsUncachedCards) dispatch(stackInvalidated());
  };

export const receiveRecords = (records: SyncedRecord[]): AppThunk =>
  applyRecordChange(recordsReceived(records), records);

export const settleEdits = (settlement: Settlement): AppThunk =>
  applyRecordChange(editsSettled(settlement), [...settlement.accepted, ...settlement.rejected]);

export const receiveProperties =
  (properties: Property[]): AppThunk =>
  (dispatch) => {
    dispatch(propertiesReceived(properties));
    dispatch(pruneStack({ keepsTopCard: true }));
  };
