import { hasErrorCode, LIMITS } from '@/api';
import {
  type AppThunk,
  clockCorrected,
  type QueueEntry,
  receiveRecords,
  settleEdits,
} from '@/store/internal';

import { callApi } from './callApi';
import { type Batch, sendEntries } from './sendEntries';

const MAXIMUM_BATCH_SIZE = LIMITS.decisionBatch.decisions.maxItems;

/** Groups consecutive decisions, and keeps the order of the edits. */
function splitIntoBatches(entries: QueueEntry[]): Batch[] {
  const batches: Batch[] = [];
  for (const entry of [...entries].sort((left, right) => left.editedAt - right.editedAt)) {
    const batch = batches.at(-1);
    const isDecisionRun = entry.kind === 'decision' && batch?.[0].kind === 'decision';
    if (isDecisionRun && batch.length < MAXIMUM_BATCH_SIZE) batch.push(entry);
    else batches.push([entry]);
  }
  return batches;
}

/** Halves a refused batch until the entries at fault stand alone, then drops only those. */
const isolateRejectedEntries =
  (batch: Batch): AppThunk<Promise<void>> =>
  async (dispatch) => {
    if (batch.length === 1) {
      dispatch(settleEdits({ accepted: [], rejected: batch }));
      return;
    }
    const middleIndex = Math.floor(batch.length / 2);
    await dispatch(pushBatch(batch.slice(0, middleIndex) as Batch));
    await dispatch(pushBatch(batch.slice(middleIndex) as Batch));
  };

const pushBatch =
  (batch: Batch): AppThunk<Promise<void>> =>
  async (dispatch) => {
    try {
      const { records, unknownPropertyIds } = await dispatch(
        callApi((api) => sendEntries(api, batch)),
      );
      const accepted = batch.filter(({ subjectId }) => !unknownPropertyIds.includes(subjectId));
      const rejected = batch.filter(({ subjectId }) => unknownPropertyIds.includes(subjectId));
      dispatch(settleEdits({ accepted, rejected }));
      dispatch(receiveRecords(records));
    } catch (error) {
      if (hasErrorCode(error, 'invalid_request', 'not_found', 'payload_too_large')) {
        return dispatch(isolateRejectedEntries(batch));
      }
      if (hasErrorCode(error, 'clock_skew') && error.serverTime) {
        dispatch(
          clockCorrected({ serverTime: Date.parse(error.serverTime), deviceTime: Date.now() }),
        );
      }
      throw error;
    }
  };

/** Sends the queue in order. It rejects at the first failure that a later attempt may not meet. */
export const pushQueue = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  for (const batch of splitIntoBatches(Object.values(getState().queue))) {
    await dispatch(pushBatch(batch));
  }
};
