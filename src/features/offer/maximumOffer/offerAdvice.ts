import { LIMITS } from '@/api';
import {
  computeBasicMetrics,
  computeChangePct,
  computeMaximumOffer,
  type FinanceInputs,
  type FinancingProfile,
  meetsOfferTarget,
} from '@/finance';
import { formatEuros, formatMonthlyCashFlow, formatPercent, formatRate } from '@/lib/format';
import type { OfferPreference } from '@/store';

import type { HighlightContent } from '../Highlight';
import { describeMissingInputs } from '../missingInputs';

/** The wording and the slider range of each figure that can be a target. */
export const TARGET_METRICS = {
  cashFlowMonthly: {
    label: 'Cash flow',
    name: 'cash flow',
    format: formatMonthlyCashFlow,
    range: { minimum: -1500, maximum: 500, step: 25 },
  },
  grossYieldPct: {
    label: 'RRP gross yield',
    name: 'gross yield',
    format: formatRate,
    range: { minimum: 3, maximum: 12, step: 0.25 },
  },
};

interface OfferAdvice {
  /** Never above the asking price. Null when no price can be advised. */
  price: number | null;
  card: Omit<HighlightContent, 'label'>;
  sheet: HighlightContent;
}

export function adviseOffer(
  askingPrice: number,
  inputs: FinanceInputs,
  profile: FinancingProfile,
  { metric, cashFlowMonthly, grossYieldPct }: OfferPreference,
): OfferAdvice {
  const askingInputs = { ...inputs, price: askingPrice };
  if (computeBasicMetrics(askingInputs, profile)[metric] === null) {
    const card = { value: 'Unknown', caption: `${describeMissingInputs(inputs)} to work it out` };
    return { price: null, card, sheet: { ...card, label: 'A figure is missing' } };
  }

  const isCashFlow = metric === 'cashFlowMonthly';
  const target = isCashFlow ? { cashFlowMonthly } : { grossYieldPct };
  const { name, format } = TARGET_METRICS[metric];
  const targetText = `your target ${name} of ${format(isCashFlow ? cashFlowMonthly : grossYieldPct)}`;
  const maximumPrice = computeMaximumOffer(inputs, profile, target);

  if (maximumPrice === null || maximumPrice < LIMITS.scenario.priceOffered.min) {
    const value = 'Out of reach';
    return {
      price: null,
      card: { value, caption: `No price meets ${targetText}` },
      sheet: { label: 'No price meets your target', value, caption: 'Try a lower target' },
    };
  }
  if (meetsOfferTarget(askingInputs, profile, target)) {
    const value = formatEuros(askingPrice);
    const caption = `So would any price up to ${formatEuros(Math.max(askingPrice, maximumPrice))}`;
    return {
      price: askingPrice,
      card: { value, caption: `The asking price already meets ${targetText}` },
      sheet: { label: 'The asking price meets your target', value, caption },
    };
  }
  const value = formatEuros(maximumPrice);
  const discountPct = formatPercent(-computeChangePct(askingPrice, maximumPrice));
  const caption = `${formatEuros(askingPrice - maximumPrice)} (${discountPct}) under asking price`;
  return {
    price: maximumPrice,
    card: { value, caption: `For ${targetText}` },
    sheet: { label: 'Offer no more than', value, caption },
  };
}
