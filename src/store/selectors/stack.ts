import { createSelector } from '@reduxjs/toolkit';

import type { Property } from '@/api';
import { computeRankingScore, toFinanceInputs } from '@/finance';

import { matchesArea } from '../matchesArea';
import type { RootState } from '../rootReducer';
import { selectArea, selectDecisionValue, selectProfile } from './records';

type StackStatus =
  | 'ready'
  | 'loading'
  /** No undecided property matches the area and filters. */
  | 'empty'
  /** The server has no listing at all. */
  | 'catalogueEmpty'
  /** No card is cached, and the server may have more. */
  | 'offline'
  | 'error';

/** The cached cards in the order shown, the top card first. */
export const selectStackCards = createSelector(
  [(state: RootState) => state.stack.cardIds, (state: RootState) => state.properties],
  (cardIds, properties) => cardIds.flatMap((cardId) => properties[cardId] ?? []),
);

/** The cards left in the whole stack, cached or not. */
export const selectRemainingCount = ({ stack }: RootState): number =>
  stack.cardIds.length + stack.unloadedCount;

export const selectStackErrorMessage = (state: RootState) => state.stack.errorMessage;

export function selectStackStatus({ stack, connection }: RootState): StackStatus {
  if (stack.cardIds.length > 0) return 'ready';
  if (stack.paging === 'complete') return stack.isCatalogueEmpty ? 'catalogueEmpty' : 'empty';
  if (!connection.isOnline) return 'offline';
  return stack.errorMessage ? 'error' : 'loading';
}

export function selectBelongsInStack(state: RootState, property: Property | undefined): boolean {
  return (
    property !== undefined &&
    selectDecisionValue(state, property.id) === 'none' &&
    matchesArea(property, selectArea(state))
  );
}

/** Every cached property that belongs in the stack, best first; one without a score comes last. */
export function selectRankedCardIds(state: RootState): string[] {
  const profile = selectProfile(state);
  return Object.values(state.properties)
    .filter((property) => selectBelongsInStack(state, property))
    .map((property) => ({
      id: property.id,
      score: computeRankingScore(toFinanceInputs(property), profile) ?? -1,
    }))
    .sort((left, right) => right.score - left.score)
    .map(({ id }) => id);
}
