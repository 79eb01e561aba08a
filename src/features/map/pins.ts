import { createSelector } from '@reduxjs/toolkit';

import type { Property, StackPin } from '@/api';
import { classifyMarketGap, computeMarketGapPct, toFinanceInputs } from '@/finance';
import { formatCompactEuros } from '@/lib/format';
import { type RootState, selectDecisions, selectListItems, selectStackCards } from '@/store';

import type { MapPin } from './protocol';

export type PinSource = 'likes' | 'stack';

/** No text of a listing reaches the page: the label is formatted from the price. */
function toMapPin({ id, lat, lon, price, marketGapPct }: StackPin): MapPin {
  const tone = marketGapPct === null ? 'unknown' : classifyMarketGap(marketGapPct);
  return { id, lat, lon, label: formatCompactEuros(price), tone };
}

function toPropertyPin(property: Property, marketGapPct: number | null): MapPin {
  const pin = toMapPin({ ...property, marketGapPct });
  return property.status === 'gone' ? { ...pin, label: 'Gone', tone: 'unknown' } : pin;
}

export const selectLikedPins = createSelector(
  [(state: RootState) => selectListItems(state, 'like')],
  (items) => items.map(({ property, metrics }) => toPropertyPin(property, metrics.marketGapPct)),
);

/** The cached cards, then the server's other pins, less those decided since they were fetched. */
export const selectStackPins = createSelector(
  [selectStackCards, selectDecisions, (_: RootState, serverPins?: StackPin[]) => serverPins],
  (cards, decisions, serverPins = []) => {
    const excludedIds = new Set([
      ...cards.map(({ id }) => id),
      ...decisions.map(({ subjectId }) => subjectId),
    ]);
    return [
      ...cards.map((card) => toPropertyPin(card, computeMarketGapPct(toFinanceInputs(card)))),
      ...serverPins.filter(({ id }) => !excludedIds.has(id)).map(toMapPin),
    ];
  },
);
