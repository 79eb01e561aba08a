import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Checkpoints {
  decisionCursor: string | null;
  /** The decisions and their properties have been downloaded once on this device. */
  hasLoadedLists: boolean;
  /** The device's clock when every cached property was last refreshed. */
  propertiesRefreshedAt: number;
}

const initialState: Checkpoints = {
  decisionCursor: null,
  hasLoadedLists: false,
  propertiesRefreshedAt: 0,
};

/** How far the device has caught up with the server. */
export const checkpointsSlice = createSlice({
  name: 'checkpoints',
  initialState,
  reducers: {
    checkpointReached(checkpoints, { payload }: PayloadAction<Partial<Checkpoints>>) {
      Object.assign(checkpoints, payload);
    },
  },
});

export const { checkpointReached } = checkpointsSlice.actions;
