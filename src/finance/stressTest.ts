import { computeCashFlow } from './cashFlow';
import { hasCashFlowInputs } from './inputs';
import { SOCIAL_LEVY_PCT } from './lettingRules';
import { computeLoan } from './loan';
import { computeIrrPct } from './returns';
import type { FinanceInputs, FinancingProfile } from './types';

export const STRESS_SHOCKS = {
  rentDropPct: 10,
  loanRateRisePoints: 1,
  extraVacancyMonths: 1,
  sellingCostsPct: 5,
};

/** One case: the assumptions that it ran with, and its results. */
export interface StressOutcome {
  monthlyRent: number;
  profile: FinancingProfile;
  cashFlowMonthly: number;
  irrPct: number | null;
}

type StressCase =
  | 'base'
  | 'combined'
  | 'lowerRent'
  | 'higherRate'
  | 'longerVacancy'
  | 'socialLevies'
  | 'noGrowth'
  | 'unfurnished'
  | 'furnished';

export type StressTest = Record<StressCase, StressOutcome>;

type Assumptions = Partial<FinancingProfile> & { monthlyRent?: number; sellingCostsPct?: number };

/** `combined` applies `lowerRent`, `higherRate` and `longerVacancy` at once. */
export function computeStressTest(
  inputs: FinanceInputs,
  profile: FinancingProfile,
): StressTest | null {
  if (!hasCashFlowInputs(inputs)) return null;

  const computeOutcome = (assumptions: Assumptions): StressOutcome => {
    const { monthlyRent = inputs.monthlyRent, sellingCostsPct, ...profileChanges } = assumptions;
    const caseInputs = { ...inputs, monthlyRent };
    const caseProfile = { ...profile, ...profileChanges };
    const loan = computeLoan(caseInputs, caseProfile);
    return {
      monthlyRent,
      profile: caseProfile,
      cashFlowMonthly: computeCashFlow(caseInputs, caseProfile, loan, 1),
      irrPct: computeIrrPct(caseInputs, caseProfile, sellingCostsPct),
    };
  };

  const monthlyRent = (inputs.monthlyRent * (100 - STRESS_SHOCKS.rentDropPct)) / 100;
  const loanRatePct = profile.loanRatePct + STRESS_SHOCKS.loanRateRisePoints;
  const vacancyMonths = profile.vacancyMonths + STRESS_SHOCKS.extraVacancyMonths;
  return {
    base: computeOutcome({}),
    combined: computeOutcome({ monthlyRent, loanRatePct, vacancyMonths }),
    lowerRent: computeOutcome({ monthlyRent }),
    higherRate: computeOutcome({ loanRatePct }),
    longerVacancy: computeOutcome({ vacancyMonths }),
    socialLevies: computeOutcome({
      marginalTaxRatePct: profile.marginalTaxRatePct + SOCIAL_LEVY_PCT[profile.regime],
    }),
    noGrowth: computeOutcome({
      // A profile that already expects falling prices must not improve under stress.
      priceGrowthPct: Math.min(0, profile.priceGrowthPct),
      sellingCostsPct: STRESS_SHOCKS.sellingCostsPct,
    }),
    unfurnished: computeOutcome({ regime: 'unfurnished' }),
    furnished: computeOutcome({ regime: 'furnished' }),
  };
}
