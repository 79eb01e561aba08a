import { weakMapMemoize } from '@reduxjs/toolkit';

import type { FinancingProfile, Property, Scenario } from '@/api';
import { type BasicMetrics, computeBasicMetrics, toFinanceInputs } from '@/finance';

import type { RootState } from '../rootReducer';
import { selectProfile } from './records';

export const getMetrics = weakMapMemoize(
  (profile: FinancingProfile, property: Property, scenario: Scenario | null): BasicMetrics =>
    computeBasicMetrics(toFinanceInputs(property, scenario), profile),
);

/** The figures at the asking price, on which the stack is ranked. */
export const selectAskingMetrics = (state: RootState, property: Property): BasicMetrics =>
  getMetrics(selectProfile(state), property, null);
