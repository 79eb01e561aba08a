/** What `@/sync` needs beyond the public interface. Screens do not import this. */
export { clockCorrected, stackPageReceived } from './actions';
export { createAppStore } from './createAppStore';
export { readSignedInUser } from './persistence/read';
export { ACCOUNT_SUBJECT, type QueueEntry, type SyncedRecord } from './records';
export type { AppThunk } from './rootReducer';
export { selectComparableSales } from './selectors/basic';

export { selectBelongsInStack, selectRankedCardIds } from './selectors/stack';
export { citiesReceived, comparableSalesReceived } from './slices/catalogue';
export { checkpointReached } from './slices/checkpoints';
export { attemptEnded, onlineChanged, retryRequested } from './slices/connection';
export { type SessionEndReason, userReceived } from './slices/session';
export { stackInvalidated, stackLoadFailed } from './slices/stack';
export { closeUserState, openUserState } from './thunks/session';
export { receiveProperties, receiveRecords, settleEdits } from './thunks/serverChanges';
