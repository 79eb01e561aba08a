import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { editsSettled } from '../actions';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isOnline: true,
    /** Increases each time that the user asks for a retry, which the sync engine observes. */
    retryCount: 0,
    rejectedEditCount: 0,
    /** Whether the last attempt of each job that screens report on failed. */
    isFailing: { queue: false, decisions: false },
  },
  reducers: {
    onlineChanged(connection, { payload }: PayloadAction<boolean>) {
      connection.isOnline = payload;
    },
    attemptEnded(
      connection,
      { payload }: PayloadAction<{ job: 'queue' | 'decisions'; hasFailed: boolean }>,
    ) {
      connection.isFailing[payload.job] = payload.hasFailed;
    },
    retryRequested(connection) {
      connection.retryCount += 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(editsSettled, (connection, { payload }) => {
      connection.rejectedEditCount += payload.rejected.length;
    }),
});

export const { onlineChanged, attemptEnded, retryRequested } = connectionSlice.actions;
