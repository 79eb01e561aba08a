import {
  DEFAULT_AREA,
  DEFAULT_PROFILE,
  type DecisionValue,
  type FinancingProfile,
  type Scenario,
  type SearchArea,
  type Theme,
} from '@/api';

import { ACCOUNT_SUBJECT, getRecordKey, type RecordKind, type SyncedRecord } from '../records';
import type { RootState } from '../rootReducer';
import { findConfirmedRecord } from '../slices/confirmed';

/** The record as the user sees it: their unsent edit, or else the server's. */
export function selectRecord<Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
  subjectId = ACCOUNT_SUBJECT,
): SyncedRecord<Kind> | undefined {
  const identity = { kind, subjectId };
  const record =
    state.queue[getRecordKey(identity)] ?? findConfirmedRecord(state.confirmed, identity);
  return record as SyncedRecord<Kind> | undefined;
}

export const selectProfile = (state: RootState): FinancingProfile =>
  selectRecord(state, 'profile')?.values ?? DEFAULT_PROFILE;

export const selectArea = (state: RootState): SearchArea =>
  selectRecord(state, 'area')?.values ?? DEFAULT_AREA;

export const selectTheme = (state: RootState): Theme =>
  selectRecord(state, 'theme')?.values.theme ?? 'system';

export const selectIsOnboarded = (state: RootState): boolean =>
  selectRecord(state, 'onboarding') !== undefined;

export const selectDecisionValue = (state: RootState, propertyId: string): DecisionValue =>
  selectRecord(state, 'decision', propertyId)?.values.value ?? 'none';

export const hasOverride = (scenario: Scenario): boolean =>
  Object.values(scenario).some((value) => value !== null);

/** Null unless the scenario overrides a figure. */
export function selectScenario(state: RootState, propertyId: string): Scenario | null {
  const scenario = selectRecord(state, 'scenario', propertyId)?.values;
  return scenario && hasOverride(scenario) ? scenario : null;
}

export const selectNote = (state: RootState, propertyId: string): string =>
  selectRecord(state, 'note', propertyId)?.values.text ?? '';

export const selectPendingCount = (state: RootState): number => Object.keys(state.queue).length;

/** The device is online, yet its edits wait because the server failed. */
export const selectIsSyncFailing = (state: RootState): boolean =>
  state.connection.isOnline && state.connection.isFailing.queue && selectPendingCount(state) > 0;
