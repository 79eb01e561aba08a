import type { EnergyClass, TaxRegime } from './types';

/** The year as of which the French rules in this module are known. Display it beside them. */
export const LETTING_RULES_YEAR = 2026;

/** Due on rental income in addition to the profile's `marginalTaxRatePct`. */
export const SOCIAL_LEVY_PCT: Record<TaxRegime, number> = { unfurnished: 17.2, furnished: 18.6 };

/** Banks rarely lend for longer. */
export const USUAL_MAXIMUM_TERM_YEARS = 25;

/** New lettings are banned from 1 January of these years. */
const BAN_START_YEARS: Partial<Record<EnergyClass, number>> = { G: 2025, F: 2028, E: 2034 };

interface LettingBan {
  startYear: number;
  isInForce: boolean;
}

/** The ban on new lettings, if it is in force or starts within `holdYears` of `today`. */
export function findLettingBan(
  energyClass: EnergyClass,
  holdYears: number,
  today: Date,
): LettingBan | null {
  const startYear = BAN_START_YEARS[energyClass];
  const currentYear = today.getFullYear();
  if (startYear === undefined || startYear > currentYear + holdYears) return null;
  return { startYear, isInForce: startYear <= currentYear };
}

export function isRentFrozen(energyClass: EnergyClass): boolean {
  return energyClass === 'F' || energyClass === 'G';
}
