import { computeCashFlow } from './cashFlow';
import { hasCashFlowInputs } from './inputs';
import { computeAcquisitionCost, computeLoan, MONTHS_PER_YEAR } from './loan';
import { computeMarketGapPct } from './market';
import { computeIrrPct } from './returns';
import { roundToTotal } from './rounding';
import { computeScoreParts, type ScoreParts, sumScoreParts } from './score';
import type { BasicMetrics, FinanceInputs, FinancingProfile, Metrics } from './types';

type YearOneFigures = Omit<BasicMetrics, 'score'>;

function computeYearOneFigures(inputs: FinanceInputs, profile: FinancingProfile): YearOneFigures {
  const loan = computeLoan(inputs, profile);
  const acquisitionCost = computeAcquisitionCost(inputs, profile);
  const computeYieldPct = (yearlyIncome: number) =>
    acquisitionCost > 0 ? (yearlyIncome * 100) / acquisitionCost : null;
  const isComplete = hasCashFlowInputs(inputs);
  return {
    monthlyPayment: loan.monthlyPayment,
    cashFlowMonthly: isComplete ? computeCashFlow(inputs, profile, loan, 1) : null,
    grossYieldPct:
      inputs.monthlyRent === null ? null : computeYieldPct(inputs.monthlyRent * MONTHS_PER_YEAR),
    netYieldPct: isComplete
      ? computeYieldPct(
          inputs.monthlyRent * (MONTHS_PER_YEAR - profile.vacancyMonths) -
            inputs.monthlyCharges * MONTHS_PER_YEAR -
            inputs.propertyTax,
        )
      : null,
    marketGapPct: computeMarketGapPct(inputs),
  };
}

function scoreFigures(inputs: FinanceInputs, figures: YearOneFigures): ScoreParts | null {
  const { grossYieldPct, cashFlowMonthly, marketGapPct } = figures;
  if (grossYieldPct === null || cashFlowMonthly === null || inputs.saleRestriction) return null;
  const { energyClass } = inputs;
  return computeScoreParts({ grossYieldPct, cashFlowMonthly, marketGapPct, energyClass });
}

/** Every figure but the IRR, which costs more than all the others together. For cards and lists. */
export function computeBasicMetrics(
  inputs: FinanceInputs,
  profile: FinancingProfile,
): BasicMetrics {
  const figures = computeYearOneFigures(inputs, profile);
  const parts = scoreFigures(inputs, figures);
  return { ...figures, score: parts && Math.round(sumScoreParts(parts)) };
}

export function computeMetrics(inputs: FinanceInputs, profile: FinancingProfile): Metrics {
  return { ...computeBasicMetrics(inputs, profile), irrPct: computeIrrPct(inputs, profile) };
}

/** The unrounded score, by which the stack is ordered. */
export function computeRankingScore(
  inputs: FinanceInputs,
  profile: FinancingProfile,
): number | null {
  const parts = scoreFigures(inputs, computeYearOneFigures(inputs, profile));
  return parts && sumScoreParts(parts);
}

/** The four parts in whole points that add up to the displayed score. */
export function computeScoreBreakdown(
  inputs: FinanceInputs,
  profile: FinancingProfile,
): ScoreParts | null {
  const parts = scoreFigures(inputs, computeYearOneFigures(inputs, profile));
  return parts && roundToTotal(parts, Math.round(sumScoreParts(parts)));
}
