import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import { editsSettled } from '../actions';
import { getRecordKey, type RecordIdentity, type SyncedRecord } from '../records';

/** Records by key. */
export type Shard = Record<string, SyncedRecord>;

/** Split into 256 shards, so that confirming a swipe copies and stores a few records, not all. */
type Confirmed = Record<string, Shard>;

const getShardId = ({ subjectId }: RecordIdentity) => subjectId.slice(-2);

export function findConfirmedRecord(
  confirmed: Confirmed,
  identity: RecordIdentity,
): SyncedRecord | undefined {
  return confirmed[getShardId(identity)]?.[getRecordKey(identity)];
}

export function listConfirmedRecords(confirmed: Confirmed): SyncedRecord[] {
  return Object.values(confirmed).flatMap((shard) => Object.values(shard));
}

function putRecord(confirmed: Confirmed, record: SyncedRecord): void {
  const shard = (confirmed[getShardId(record)] ??= {});
  shard[getRecordKey(record)] = record;
}

/** The records as the server holds them. Responses can be merged in any order. */
export const confirmedSlice = createSlice({
  name: 'confirmed',
  initialState: {} as Confirmed,
  reducers: {
    recordsReceived(confirmed, { payload }: PayloadAction<SyncedRecord[]>) {
      for (const record of payload) {
        const known = findConfirmedRecord(confirmed, record);
        if (!known || (record.editedAt >= known.editedAt && !isEqual(record, known))) {
          putRecord(confirmed, record);
        }
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(editsSettled, (confirmed, { payload }) => {
      for (const { entryId, deviceTime, ...record } of payload.accepted) {
        const known = findConfirmedRecord(confirmed, record);
        // On equal times the server keeps the record that it already had.
        if (!known || record.editedAt > known.editedAt) putRecord(confirmed, record);
      }
    }),
});

export const { recordsReceived } = confirmedSlice.actions;
