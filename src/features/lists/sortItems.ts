import type { ListItem, ListSort } from '@/store';

const SORT_VALUE_GETTERS: Record<ListSort['key'], (item: ListItem) => number | null> = {
  score: (item) => item.metrics.score,
  cashFlow: (item) => item.metrics.cashFlowMonthly,
  grossYield: (item) => item.metrics.grossYieldPct,
  // The price that the row shows.
  price: (item) => item.property.price,
};

/** An unknown value comes last in either direction. Equal values keep their order. */
export function sortItems(items: ListItem[], { key, direction }: ListSort): ListItem[] {
  const getValue = SORT_VALUE_GETTERS[key];
  const sign = direction === 'ascending' ? 1 : -1;
  return [...items].sort((left, right) => {
    const leftValue = getValue(left);
    const rightValue = getValue(right);
    if (leftValue === null || rightValue === null) {
      return Number(leftValue === null) - Number(rightValue === null);
    }
    return sign * (leftValue - rightValue);
  });
}
