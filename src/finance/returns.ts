import { computeCashFlow } from './cashFlow';
import { hasCashFlowInputs } from './inputs';
import { solveInternalRate } from './internalRate';
import { computeInitialOutlay, computeLoan, computeLoanBalance, MONTHS_PER_YEAR } from './loan';
import type { FinanceInputs, FinancingProfile } from './types';

const toMonthlyRate = (yearlyPct: number) => (1 + yearlyPct / 100) ** (1 / MONTHS_PER_YEAR) - 1;

const MINIMUM_MONTHLY_RATE = toMonthlyRate(-99);
const MAXIMUM_MONTHLY_RATE = toMonthlyRate(1000);

export interface EquityPoint {
  /** 0 is the purchase date. */
  year: number;
  propertyValue: number;
  loanBalance: number;
  equity: number;
  /** The initial outlay plus every negative cash flow so far; null if the cash flow is unknown. */
  cashInvested: number | null;
}

function computePropertyValue(price: number, profile: FinancingProfile, year: number): number {
  return price * (1 + profile.priceGrowthPct / 100) ** year;
}

/** The annualised return of buying, letting for `profile.holdYears` and selling. */
export function computeIrrPct(
  inputs: FinanceInputs,
  profile: FinancingProfile,
  sellingCostsPct = 0,
): number | null {
  if (!hasCashFlowInputs(inputs)) return null;
  const { holdYears } = profile;
  const loan = computeLoan(inputs, profile);
  const saleProceeds =
    computePropertyValue(inputs.price, profile, holdYears) * (1 - sellingCostsPct / 100) -
    computeLoanBalance(loan, holdYears);

  const flows = [-computeInitialOutlay(inputs, profile)];
  for (let year = 1; year <= holdYears; year += 1) {
    const cashFlow = computeCashFlow(inputs, profile, loan, year);
    for (let month = 1; month < MONTHS_PER_YEAR; month += 1) flows.push(cashFlow);
    flows.push(year === holdYears ? cashFlow + saleProceeds : cashFlow);
  }

  const monthlyRate = solveInternalRate(flows, MINIMUM_MONTHLY_RATE, MAXIMUM_MONTHLY_RATE);
  return monthlyRate === null ? null : ((1 + monthlyRate) ** MONTHS_PER_YEAR - 1) * 100;
}

/** One point for each year from 0 to `profile.holdYears`. */
export function projectEquity(inputs: FinanceInputs, profile: FinancingProfile): EquityPoint[] {
  const loan = computeLoan(inputs, profile);
  const isComplete = hasCashFlowInputs(inputs);
  let cashInvested = computeInitialOutlay(inputs, profile);
  const points: EquityPoint[] = [];
  for (let year = 0; year <= profile.holdYears; year += 1) {
    if (isComplete && year > 0) {
      cashInvested += Math.max(0, -computeCashFlow(inputs, profile, loan, year)) * MONTHS_PER_YEAR;
    }
    const propertyValue = computePropertyValue(inputs.price, profile, year);
    const loanBalance = computeLoanBalance(loan, year);
    points.push({
      year,
      propertyValue,
      loanBalance,
      equity: propertyValue - loanBalance,
      cashInvested: isComplete ? cashInvested : null,
    });
  }
  return points;
}
