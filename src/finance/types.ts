export type EnergyClass = 'A' | 'B' | 'C' | 'D' | 'E' | 'F' | 'G' | 'unknown';

export type TaxRegime = 'unfurnished' | 'furnished';

/** Fields ending in `Pct` are percentages: 3.6 means 3.6 %. */
export interface FinancingProfile {
  downPayment: number;
  loanRatePct: number;
  termYears: number;
  insuranceRatePct: number;
  notaryFeesPct: number;
  marginalTaxRatePct: number;
  regime: TaxRegime;
  vacancyMonths: number;
  holdYears: number;
  priceGrowthPct: number;
}

/** Amounts are in euros. `null` means unknown, which is never treated as zero. */
export interface FinanceInputs {
  price: number;
  surfaceM2: number | null;
  monthlyRent: number | null;
  monthlyCharges: number | null;
  /** Yearly amount. */
  propertyTax: number | null;
  energyClass: EnergyClass;
  medianPriceM2: number | null;
  sampleCount: number;
  renovationCost: number;
  saleRestriction?: string | null;
}

/** Inputs that hold everything a cash flow needs. */
export interface CashFlowInputs extends FinanceInputs {
  monthlyRent: number;
  monthlyCharges: number;
  propertyTax: number;
}

/** Year 1 figures, unrounded except `score`. A figure is null while an input of it is unknown. */
export interface BasicMetrics {
  monthlyPayment: number;
  cashFlowMonthly: number | null;
  grossYieldPct: number | null;
  netYieldPct: number | null;
  marketGapPct: number | null;
  score: number | null;
}

export interface Metrics extends BasicMetrics {
  irrPct: number | null;
}
