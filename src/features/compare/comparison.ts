import type { Property, Scenario } from '@/api';
import {
  computeMetrics,
  computePricePerM2,
  type FinancingProfile,
  toFinanceInputs,
} from '@/finance';
import {
  formatCompactEuros,
  formatCount,
  formatEuros,
  formatNumber,
  formatPercent,
  formatSignedEuros,
  formatSignedPercent,
  formatSurface,
  NOT_AVAILABLE,
} from '@/lib/format';

/** From worst to best, so that an index ranks a class. */
const ENERGY_CLASSES = ['G', 'F', 'E', 'D', 'C', 'B', 'A'];

/** A price with more digits does not fit a column. */
const COMPACT_PRICE_THRESHOLD = 1_000_000;

export interface ComparedProperty {
  property: Property;
  scenario: Scenario | null;
}

export interface ComparisonCell {
  property: Property;
  text: string;
  isKnown: boolean;
  isBest: boolean;
}

export interface ComparisonRow {
  figure: keyof Figures;
  label: string;
  cells: ComparisonCell[];
}

type Figures = ReturnType<typeof computeFigures>;

interface RowDefinition extends Omit<ComparisonRow, 'cells'> {
  format: (value: number) => string;
  pickBest: (...values: number[]) => number;
}

function computeFigures({ property, scenario }: ComparedProperty, profile: FinancingProfile) {
  const inputs = toFinanceInputs(property, scenario);
  const energyRank = ENERGY_CLASSES.indexOf(property.energyClass);
  return {
    ...computeMetrics(inputs, profile),
    price: inputs.price,
    monthlyRent: inputs.monthlyRent,
    surfaceM2: inputs.surfaceM2,
    pricePerM2: computePricePerM2(inputs.price, inputs.surfaceM2),
    energyRank: energyRank < 0 ? null : energyRank,
  };
}

const formatPrice = (price: number) =>
  price < COMPACT_PRICE_THRESHOLD ? formatEuros(price) : formatCompactEuros(price);

const formatEnergyRank = (rank: number) => ENERGY_CLASSES[rank] ?? NOT_AVAILABLE;

function defineRows(holdYears: number): RowDefinition[] {
  const { min, max } = Math;
  const irrLabel = `IRR, ${formatCount(holdYears, 'year')}`;
  return [
    { figure: 'price', label: 'Price', format: formatPrice, pickBest: min },
    { figure: 'score', label: 'Score', format: formatNumber, pickBest: max },
    { figure: 'cashFlowMonthly', label: 'Cash flow /mo', format: formatSignedEuros, pickBest: max },
    { figure: 'grossYieldPct', label: 'RRP', format: formatPercent, pickBest: max },
    { figure: 'netYieldPct', label: 'Net yield', format: formatPercent, pickBest: max },
    { figure: 'irrPct', label: irrLabel, format: formatPercent, pickBest: max },
    { figure: 'monthlyRent', label: 'Rent /mo', format: formatEuros, pickBest: max },
    { figure: 'pricePerM2', label: 'Price /m²', format: formatEuros, pickBest: min },
    { figure: 'marketGapPct', label: 'Market gap', format: formatSignedPercent, pickBest: min },
    { figure: 'surfaceM2', label: 'Surface', format: formatSurface, pickBest: max },
    { figure: 'energyRank', label: 'Energy', format: formatEnergyRank, pickBest: max },
  ];
}

/**
 * The displayed text of the best value, so that cells which read the same are marked together.
 * Null when no known value reads worse.
 */
function findBestText(values: (number | null)[], row: RowDefinition): string | null {
  const knownValues = values.filter((value) => value !== null);
  const bestText = row.format(row.pickBest(...knownValues));
  return knownValues.some((value) => row.format(value) !== bestText) ? bestText : null;
}

export function buildComparison(
  items: ComparedProperty[],
  profile: FinancingProfile,
): ComparisonRow[] {
  const columns = items.map((item) => ({ ...item, figures: computeFigures(item, profile) }));
  return defineRows(profile.holdYears).map((row) => {
    const { figure, label } = row;
    const bestText = findBestText(
      columns.map(({ figures }) => figures[figure]),
      row,
    );
    const cells = columns.map(({ property, figures }) => {
      const value = figures[figure];
      const text = value === null ? NOT_AVAILABLE : row.format(value);
      return { property, text, isKnown: value !== null, isBest: text === bestText };
    });
    return { figure, label, cells };
  });
}
