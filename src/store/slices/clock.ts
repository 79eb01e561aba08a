import { createSlice } from '@reduxjs/toolkit';

import { clockCorrected, editQueued } from '../actions';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: {
    /** The server's clock minus the device's. */
    offsetMs: 0,
    lastEditedAt: 0,
  },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(editQueued, (clock, { payload }) => {
        clock.lastEditedAt = payload.editedAt;
      })
      .addCase(clockCorrected, (_, { payload: { serverTime, deviceTime } }) => ({
        offsetMs: serverTime - deviceTime,
        lastEditedAt: serverTime,
      })),
});
