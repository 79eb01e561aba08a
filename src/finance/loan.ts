import type { FinanceInputs, FinancingProfile } from './types';

export const MONTHS_PER_YEAR = 12;

/** A fixed-rate loan repaid by equal monthly instalments. */
export interface Loan {
  principal: number;
  termYears: number;
  /** A fraction: 0.003 for 3.6 % a year. */
  monthlyRate: number;
  /** Principal and interest, without insurance. */
  instalment: number;
  /** The instalment plus insurance. */
  monthlyPayment: number;
}

type Purchase = Pick<FinanceInputs, 'price' | 'renovationCost'>;

export function computeAcquisitionCost(purchase: Purchase, profile: FinancingProfile): number {
  // Multiplying first keeps round amounts exact: 125000 * 1.08 is not 135000 in floating point.
  return (purchase.price * (100 + profile.notaryFeesPct)) / 100 + purchase.renovationCost;
}

/** The cash paid at month 0: a down payment above the acquisition cost is not spent. */
export function computeInitialOutlay(purchase: Purchase, profile: FinancingProfile): number {
  return Math.min(profile.downPayment, computeAcquisitionCost(purchase, profile));
}

/** Present value of 1 paid monthly for `monthCount` months. Accurate for rates close to 0. */
function computeAnnuityFactor(monthlyRate: number, monthCount: number): number {
  if (monthlyRate === 0) return monthCount;
  return -Math.expm1(-monthCount * Math.log1p(monthlyRate)) / monthlyRate;
}

export function computeLoan(purchase: Purchase, profile: FinancingProfile): Loan {
  const { termYears } = profile;
  const principal = Math.max(0, computeAcquisitionCost(purchase, profile) - profile.downPayment);
  const monthlyRate = profile.loanRatePct / 100 / MONTHS_PER_YEAR;
  const instalment = principal / computeAnnuityFactor(monthlyRate, termYears * MONTHS_PER_YEAR);
  const insurance = (principal * profile.insuranceRatePct) / 100 / MONTHS_PER_YEAR;
  return { principal, termYears, monthlyRate, instalment, monthlyPayment: instalment + insurance };
}

/** The principal still owed at the end of `year`; year 0 is the purchase date. */
export function computeLoanBalance(loan: Loan, year: number): number {
  if (year === 0) return loan.principal;
  const remainingMonthCount = Math.max(0, loan.termYears - year) * MONTHS_PER_YEAR;
  return loan.instalment * computeAnnuityFactor(loan.monthlyRate, remainingMonthCount);
}

/** The average monthly interest of `year` (1-based), without insurance. */
export function computeMonthlyInterest(loan: Loan, year: number): number {
  if (year > loan.termYears) return 0;
  const repaidPrincipal = computeLoanBalance(loan, year - 1) - computeLoanBalance(loan, year);
  return loan.instalment - repaidPrincipal / MONTHS_PER_YEAR;
}
