import { SOCIAL_LEVY_PCT, STRESS_SHOCKS, type StressOutcome, type StressTest } from '@/finance';
import { formatCount, formatEuros, formatNumber, formatRate } from '@/lib/format';

interface DescribedCase {
  title: string;
  subtitle?: string;
  outcome: StressOutcome;
}

/** The base case, then each single change with the assumption that it replaces. */
export function describeStressCases(stressTest: StressTest): DescribedCase[] {
  const { base, lowerRent, higherRate, longerVacancy, socialLevies, noGrowth } = stressTest;
  const { profile } = base;
  return [
    { title: 'Your figures', outcome: base },
    {
      title: `Rent down ${formatRate(STRESS_SHOCKS.rentDropPct)}`,
      subtitle: `${formatEuros(lowerRent.monthlyRent)} instead of ${formatEuros(base.monthlyRent)}`,
      outcome: lowerRent,
    },
    {
      title: `Loan rate up ${formatCount(STRESS_SHOCKS.loanRateRisePoints, 'point')}`,
      subtitle: `${formatRate(higherRate.profile.loanRatePct)} instead of ${formatRate(profile.loanRatePct)}`,
      outcome: higherRate,
    },
    {
      title: 'One more empty month',
      subtitle: `${formatNumber(longerVacancy.profile.vacancyMonths)} a year instead of ${formatNumber(profile.vacancyMonths)}`,
      outcome: longerVacancy,
    },
    {
      title: 'Social levies added',
      subtitle: `${formatRate(SOCIAL_LEVY_PCT[profile.regime])} on top of your ${formatRate(profile.marginalTaxRatePct)}`,
      outcome: socialLevies,
    },
    {
      title: 'No price growth',
      subtitle: `And ${formatRate(STRESS_SHOCKS.sellingCostsPct)} selling costs`,
      outcome: noGrowth,
    },
  ];
}
