import { createSlice } from '@reduxjs/toolkit';

import { clockCorrected, editQueued, editsSettled } from '../actions';
import { getRecordKey, type QueueEntry } from '../records';

/** Unsent edits by record key. A later edit replaces an earlier one, which could no longer win. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: {} as Record<string, QueueEntry>,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(editQueued, (queue, { payload }) => {
        queue[getRecordKey(payload)] = payload;
      })
      .addCase(editsSettled, (queue, { payload }) => {
        for (const entry of [...payload.accepted, ...payload.rejected]) {
          const key = getRecordKey(entry);
          if (queue[key]?.entryId === entry.entryId) delete queue[key];
        }
      })
      .addCase(clockCorrected, (queue, { payload: { serverTime, deviceTime } }) => {
        // The device's clock may have moved before or after an edit, so its time has two readings.
        // The latest one that is not in the future is taken.
        for (const entry of Object.values(queue)) {
          const readings = [entry.editedAt, entry.deviceTime + serverTime - deviceTime];
          const pastReadings = readings.filter((time) => time <= serverTime);
          entry.editedAt = pastReadings.length > 0 ? Math.max(...pastReadings) : serverTime;
        }
      }),
});
