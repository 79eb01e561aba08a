import { hasCashFlowInputs } from './inputs';
import { computeLoan, computeMonthlyInterest, type Loan, MONTHS_PER_YEAR } from './loan';
import { roundToTotal } from './rounding';
import type { CashFlowInputs, FinanceInputs, FinancingProfile } from './types';

const FURNISHED_TAXABLE_SHARE = 0.5;

/** Signed monthly amounts: `rent` is positive and every cost is negative or zero. */
export interface CashFlowLines {
  rent: number;
  payment: number;
  incomeTax: number;
  vacancy: number;
  charges: number;
  propertyTax: number;
}

export interface CashFlowBreakdown {
  lines: CashFlowLines;
  total: number;
}

function computeLines(
  inputs: CashFlowInputs,
  profile: FinancingProfile,
  loan: Loan,
  year: number,
): CashFlowLines {
  const { monthlyRent, monthlyCharges } = inputs;
  const taxableIncome =
    profile.regime === 'furnished'
      ? monthlyRent * FURNISHED_TAXABLE_SHARE
      : Math.max(0, monthlyRent - monthlyCharges - computeMonthlyInterest(loan, year));
  return {
    rent: monthlyRent,
    payment: year > loan.termYears ? 0 : -loan.monthlyPayment,
    incomeTax: (-taxableIncome * profile.marginalTaxRatePct) / 100,
    vacancy: (-monthlyRent * profile.vacancyMonths) / MONTHS_PER_YEAR,
    charges: -monthlyCharges,
    propertyTax: -inputs.propertyTax / MONTHS_PER_YEAR,
  };
}

function sumLines(lines: CashFlowLines): number {
  const { rent, payment, incomeTax, vacancy, charges, propertyTax } = lines;
  return rent + payment + incomeTax + vacancy + charges + propertyTax;
}

/** The monthly cash flow during `year` (1-based). */
export function computeCashFlow(
  inputs: CashFlowInputs,
  profile: FinancingProfile,
  loan: Loan,
  year: number,
): number {
  return sumLines(computeLines(inputs, profile, loan, year));
}

/** Year 1 in whole euros, with lines that add up to the displayed cash flow. */
export function computeCashFlowBreakdown(
  inputs: FinanceInputs,
  profile: FinancingProfile,
): CashFlowBreakdown | null {
  if (!hasCashFlowInputs(inputs)) return null;
  const exactLines = computeLines(inputs, profile, computeLoan(inputs, profile), 1);
  const total = Math.round(sumLines(exactLines));
  // The payment is also displayed on its own, so it must not absorb a rounding difference.
  const { payment: exactPayment, ...otherLines } = exactLines;
  const payment = 0 - Math.round(-exactPayment);
  return { lines: { ...roundToTotal(otherLines, total - payment), payment }, total };
}
