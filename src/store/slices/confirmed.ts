import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import { editsSettled } from '../actions';
import { getRecordKey, type SyncedRecord } from '../records';

/** The records as the server holds them. Responses can be merged in any order. */
export const confirmedSlice = createSlice({
  name: 'confirmed',
  initialState: {} as Record<string, SyncedRecord>,
  reducers: {
    recordsReceived(confirmed, { payload }: PayloadAction<SyncedRecord[]>) {
      for (const record of payload) {
        const key = getRecordKey(record);
        const known = confirmed[key];
        if (!known || (record.editedAt >= known.editedAt && !isEqual(record, known))) {
          confirmed[key] = record;
        }
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(editsSettled, (confirmed, { payload }) => {
      for (const { entryId, deviceTime, ...record } of payload.accepted) {
        const key = getRecordKey(record);
        const known = confirmed[key];
        // On equal times the server keeps the record that it already had.
        if (!known || record.editedAt > known.editedAt) confirmed[key] = record;
      }
    }),
});

export const { recordsReceived } = confirmedSlice.actions;
