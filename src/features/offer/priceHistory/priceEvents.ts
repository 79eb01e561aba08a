import { differenceInCalendarDays } from 'date-fns';

import type { Property } from '@/api';
import { computeChangePct } from '@/finance';
import { formatCount, formatPercent, formatSignedEuros } from '@/lib/format';

import type { HighlightContent } from '../Highlight';

export interface PriceEvent {
  price: number;
  observedAt: string;
  /** Against the previous event; null for the first. */
  changePct: number | null;
}

/** Oldest first. */
export function listPriceEvents({ priceHistory }: Property): PriceEvent[] {
  return priceHistory.map((point, index) => {
    const previousPoint = priceHistory[index - 1];
    const changePct = previousPoint ? computeChangePct(previousPoint.price, point.price) : null;
    return { ...point, changePct };
  });
}

function describeChangeCounts(events: PriceEvent[]): string {
  const cutCount = events.filter(({ changePct }) => changePct !== null && changePct < 0).length;
  const riseCount = events.filter(({ changePct }) => changePct !== null && changePct > 0).length;
  return [
    ...(cutCount > 0 ? [formatCount(cutCount, 'cut')] : []),
    ...(riseCount > 0 ? [formatCount(riseCount, 'rise')] : []),
  ].join(' and ');
}

interface PriceHistorySummary {
  row: { subtitle: string; value?: string };
  sheet: HighlightContent;
}

export function summarizePriceHistory(property: Property, today: Date): PriceHistorySummary {
  const events = listPriceEvents(property);
  const dayCount = Math.max(0, differenceInCalendarDays(today, property.firstSeenAt));
  const days = formatCount(dayCount, 'day');
  const firstSeen = dayCount === 0 ? 'today' : `${days} ago`;
  const label = `Since we first saw it, ${firstSeen}`;
  const changeCounts = describeChangeCounts(events);

  if (!changeCounts) {
    return {
      row: { subtitle: `First seen ${firstSeen}`, value: 'No change' },
      sheet: { label, value: 'No change', caption: 'It may have been on sale before then' },
    };
  }
  const firstPrice = events[0]?.price ?? property.price;
  const value = formatSignedEuros(property.price - firstPrice);
  const totalChangePct = computeChangePct(firstPrice, property.price);
  const direction = totalChangePct < 0 ? 'under' : 'over';
  const comparison =
    totalChangePct === 0 ? 'back at' : `${formatPercent(Math.abs(totalChangePct))} ${direction}`;
  return {
    row: { subtitle: `${changeCounts} ${dayCount === 0 ? 'today' : `in ${days}`}`, value },
    sheet: { label, value, caption: `${changeCounts}, ${comparison} the first price` },
  };
}
