import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ListSort {
  key: 'score' | 'cashFlow' | 'grossYield' | 'price';
  direction: 'ascending' | 'descending';
}

/** Both values are kept, so that switching `metric` back restores the slider. */
export interface OfferPreference {
  metric: 'cashFlowMonthly' | 'grossYieldPct';
  cashFlowMonthly: number;
  grossYieldPct: number;
}

/** Choices that stay on this device. */
interface Preferences {
  listSort: ListSort;
  hasSeenGestureHint: boolean;
  offerTarget: OfferPreference;
}

const initialState: Preferences = {
  listSort: { key: 'score', direction: 'descending' },
  hasSeenGestureHint: false,
  offerTarget: { metric: 'cashFlowMonthly', cashFlowMonthly: 0, grossYieldPct: 7 },
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(preferences, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(preferences, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
