import type { CashFlowInputs, EnergyClass, FinanceInputs } from './types';

interface ListedFigures {
  price: number;
  surfaceM2: number | null;
  estRentMonthly: number | null;
  monthlyCharges: number | null;
  propertyTax: number | null;
  energyClass: EnergyClass;
  market: { medianPriceM2: number | null; sampleCount: number } | null;
  saleRestriction: string | null;
}

interface ScenarioOverrides {
  priceOffered?: number | null;
  monthlyRent?: number | null;
  renovationCost?: number | null;
  monthlyCharges?: number | null;
  propertyTax?: number | null;
}

/** Applies the non-null overrides of `scenario` to the figures of `property`. */
export function toFinanceInputs(
  property: ListedFigures,
  scenario?: ScenarioOverrides | null,
): FinanceInputs {
  return {
    price: scenario?.priceOffered ?? property.price,
    surfaceM2: property.surfaceM2,
    monthlyRent: scenario?.monthlyRent ?? property.estRentMonthly,
    monthlyCharges: scenario?.monthlyCharges ?? property.monthlyCharges,
    propertyTax: scenario?.propertyTax ?? property.propertyTax,
    energyClass: property.energyClass,
    medianPriceM2: property.market?.medianPriceM2 ?? null,
    sampleCount: property.market?.sampleCount ?? 0,
    renovationCost: scenario?.renovationCost ?? 0,
    saleRestriction: property.saleRestriction,
  };
}

export function hasCashFlowInputs(inputs: FinanceInputs): inputs is CashFlowInputs {
  return (
    inputs.monthlyRent !== null && inputs.monthlyCharges !== null && inputs.propertyTax !== null
  );
}
