export { type CashFlowBreakdown, type CashFlowLines, computeCashFlowBreakdown } from './cashFlow';
export { toFinanceInputs } from './inputs';
export {
  findLettingBan,
  isRentFrozen,
  LETTING_RULES_YEAR,
  SOCIAL_LEVY_PCT,
  USUAL_MAXIMUM_TERM_YEARS,
} from './lettingRules';
export { computeLoan } from './loan';
export {
  classifyMarketGap,
  computeChangePct,
  computeMarketGapPct,
  computePricePerM2,
  IN_LINE_GAP_PCT,
  type MarketPosition,
  MINIMUM_SALE_COUNT,
} from './market';
export { computeMaximumOffer, meetsOfferTarget } from './maximumOffer';
export {
  computeBasicMetrics,
  computeMetrics,
  computeRankingScore,
  computeScoreBreakdown,
} from './metrics';
export { findPriceCut, findPriceCutSinceDecision, type PriceCut } from './priceCut';
export { type EquityPoint, projectEquity } from './returns';
export { SCORE_WEIGHTS, type ScoreParts } from './score';
export {
  computeStressTest,
  STRESS_SHOCKS,
  type StressOutcome,
  type StressTest,
} from './stressTest';
export type { BasicMetrics, FinanceInputs, FinancingProfile, Metrics } from './types';
