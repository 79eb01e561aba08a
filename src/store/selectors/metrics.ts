import { createSelector } from '@reduxjs/toolkit';

import type { Property } from '@/api';
import { type BasicMetrics, computeBasicMetrics, toFinanceInputs } from '@/finance';

import type { RootState } from '../rootReducer';
import { selectProfile } from './records';

/** The figures at the asking price, on which the stack is ranked. Memoised for each property. */
export const selectAskingMetrics = createSelector(
  [selectProfile, (_: RootState, property: Property) => property],
  (profile, property): BasicMetrics => computeBasicMetrics(toFinanceInputs(property), profile),
);
