import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Decision } from '@/api';

const MAXIMUM_STEP_COUNT = 20;

interface HistoryStep {
  propertyId: string;
  previous: Decision;
}

/** The decisions that undo can revert, oldest first. */
export const historySlice = createSlice({
  name: 'history',
  initialState: [] as HistoryStep[],
  reducers: {
    stepPushed: (steps, { payload }: PayloadAction<HistoryStep>) =>
      [...steps, payload].slice(-MAXIMUM_STEP_COUNT),
    stepRemoved: (steps, { payload: stepIndex }: PayloadAction<number>) =>
      steps.filter((_, index) => index !== stepIndex),
    historyCleared: () => [],
  },
});

export const { stepPushed, stepRemoved, historyCleared } = historySlice.actions;
