import { computeBasicMetrics } from './metrics';
import type { FinanceInputs, FinancingProfile } from './types';

const PRICE_STEP = 100;

/** Bounds the search at €1 billion, which only a target that every price meets can reach. */
const MAXIMUM_STEP_COUNT = 10_000_000;

type OfferTarget = { cashFlowMonthly: number } | { grossYieldPct: number };

/** Whether buying at `inputs.price` reaches `target`; false while the figure is unknown. */
export function meetsOfferTarget(
  inputs: FinanceInputs,
  profile: FinancingProfile,
  target: OfferTarget,
): boolean {
  const { cashFlowMonthly, grossYieldPct } = computeBasicMetrics(inputs, profile);
  return 'cashFlowMonthly' in target
    ? cashFlowMonthly !== null && cashFlowMonthly >= target.cashFlowMonthly
    : grossYieldPct !== null && grossYieldPct >= target.grossYieldPct;
}

/**
 * The highest multiple of €100 that meets `target`, or null when no price does or an input is
 * unknown. Both figures fall as the price rises, so a binary search over the forward formulas
 * finds it, and the result cannot disagree with the figures displayed at that price.
 */
export function computeMaximumOffer(
  inputs: FinanceInputs,
  profile: FinancingProfile,
  target: OfferTarget,
): number | null {
  let passingStepCount = 0;
  let failingStepCount = MAXIMUM_STEP_COUNT + 1;
  while (failingStepCount - passingStepCount > 1) {
    const stepCount = Math.floor((passingStepCount + failingStepCount) / 2);
    if (meetsOfferTarget({ ...inputs, price: stepCount * PRICE_STEP }, profile, target)) {
      passingStepCount = stepCount;
    } else {
      failingStepCount = stepCount;
    }
  }
  return passingStepCount === 0 ? null : passingStepCount * PRICE_STEP;
}
