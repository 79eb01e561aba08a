import { removeFloatError } from './rounding';
import type { FinanceInputs } from './types';

/** A median of fewer sales is not compared with. */
export const MINIMUM_SALE_COUNT = 5;

/** A gap up to and including this, in either direction, is in line with the market. */
export const IN_LINE_GAP_PCT = 5;

export type MarketPosition = 'below' | 'inLine' | 'above';

export function computePricePerM2(price: number, surfaceM2: number | null): number | null {
  return surfaceM2 ? price / surfaceM2 : null;
}

/** How far `value` is above (positive) or below (negative) `reference`, in percent. */
export function computeChangePct(reference: number, value: number): number {
  return removeFloatError(((value - reference) * 100) / reference);
}

/** Null without a surface, with too few sales, or for a restricted sale. */
export function computeMarketGapPct(inputs: FinanceInputs): number | null {
  const pricePerM2 = computePricePerM2(inputs.price, inputs.surfaceM2);
  if (pricePerM2 === null || inputs.saleRestriction) return null;
  if (!inputs.medianPriceM2 || inputs.sampleCount < MINIMUM_SALE_COUNT) return null;
  return computeChangePct(inputs.medianPriceM2, pricePerM2);
}

export function classifyMarketGap(marketGapPct: number): MarketPosition {
  if (marketGapPct < -IN_LINE_GAP_PCT) return 'below';
  return marketGapPct > IN_LINE_GAP_PCT ? 'above' : 'inLine';
}
