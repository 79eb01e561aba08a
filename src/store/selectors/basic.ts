import type { ComparableSales, Property } from '@/api';

import type { RootState } from '../rootReducer';

/** Null while signed out. For the theme and onboarding, use their own selectors. */
export const selectUser = (state: RootState) => state.session.user;
export const selectSessionEndReason = (state: RootState) => state.session.endReason;

export const selectIsOnline = (state: RootState) => state.connection.isOnline;
/** Increases each time that the server refuses an edit for good, which reverts that edit. */
export const selectRejectedEditCount = (state: RootState) => state.connection.rejectedEditCount;

export const selectCanUndo = (state: RootState) => state.history.length > 0;
export const selectPreferences = (state: RootState) => state.preferences;
export const selectCities = (state: RootState) => state.cities;

/** `propertyId` can come from a deep link, so an inherited key such as `constructor` is no match. */
export const selectProperty = (state: RootState, propertyId: string): Property | undefined =>
  Object.hasOwn(state.properties, propertyId) ? state.properties[propertyId] : undefined;

export const selectComparableSales = (
  state: RootState,
  propertyId: string,
): ComparableSales | undefined => state.comparableSales[propertyId];
