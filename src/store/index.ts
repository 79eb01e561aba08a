/**
 * What screens read and edit. Every action here is synchronous, is stored before it returns and
 * works offline; `@/sync` sends it to the server afterwards.
 */
export type { AppStore } from './createAppStore';
export { useAppDispatch, useAppSelector } from './hooks';
export type { RootState } from './rootReducer';

export {
  selectCanUndo,
  selectCities,
  selectIsOnline,
  selectPreferences,
  selectProperty,
  selectRejectedEditCount,
  selectSessionEndReason,
  selectUser,
} from './selectors/basic';
export {
  type ListItem,
  type ListName,
  selectDecisions,
  selectListItems,
  selectListStatus,
  selectPriceCutCount,
} from './selectors/lists';
export { selectAskingMetrics } from './selectors/metrics';
export {
  selectArea,
  selectDecisionValue,
  selectIsOnboarded,
  selectIsSyncFailing,
  selectNote,
  selectPendingCount,
  selectProfile,
  selectScenario,
  selectTheme,
} from './selectors/records';
export {
  selectRemainingCount,
  selectStackCards,
  selectStackErrorMessage,
  selectStackStatus,
} from './selectors/stack';

export { type ListSort, type OfferPreference, preferencesChanged } from './slices/preferences';
export { decide, undoDecision } from './thunks/decisions';
export {
  completeOnboarding,
  saveArea,
  saveNote,
  saveProfile,
  saveScenario,
  saveTheme,
} from './thunks/edits';
