import type { Property, Scenario } from '@/api';
import {
  computeMetrics,
  computePricePerM2,
  type FinancingProfile,
  findLettingBan,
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

/** -Infinity for a ban in force and Infinity for none, so that a later year is always better. */
function findBanYear({ energyClass }: Property, today: Date): number | null {
  if (energyClass === 'unknown') return null;
  const ban = findLettingBan(energyClass, Infinity, today);
  return ban?.isInForce ? -Infinity : (ban?.startYear ?? Infinity);
}

function formatBanYear(year: number): string {
  if (Number.isFinite(year)) return String(year);
  return year < 0 ? 'In force' : 'None';
}

function computeFigures(
  { property, scenario }: ComparedProperty,
  profile: FinancingProfile,
  today: Date,
) {
  const inputs = toFinanceInputs(property, scenario);
  const energyRank = ENERGY_CLASSES.indexOf(property.energyClass);
  return {
    ...computeMetrics(inputs, profile),
    price: inputs.price,
    monthlyRent: inputs.monthlyRent,
    surfaceM2: inputs.surfaceM2,
    pricePerM2: computePricePerM2(inputs.price, inputs.surfaceM2),
    energyRank: energyRank < 0 ? null : energyRank,
    banYear: findBanYear(property, today),
  };
}

const formatPrice = (price: number) =>
  price < COMPACT_PRICE_THRESHOLD ? formatEuros(price) : formatCompactEuros(price);

const formatEnergyRank = (rank: number) => ENERGY_CLASSES[rank] ?? NOT_AVAILABLE;

function defineRows(holdYears: number, hasPriceOffered: boolean): RowDefinition[] {
  const { min, max } = Math;
  const priceLabel = hasPriceOffered ? 'Price offered' : 'Price';
  const irrLabel = `IRR, ${formatCount(holdYears, 'year')}`;
  return [
    { figure: 'price', label: priceLabel, format: formatPrice, pickBest: min },
    { figure: 'score', label: 'Score', format: formatNumber, pickBest: max },
    { figure: 'cashFlowMonthly', label: 'Cash flow', format: formatSignedEuros, pickBest: max },
    { figure: 'grossYieldPct', label: 'RRP', format: formatPercent, pickBest: max },
    { figure: 'netYieldPct', label: 'Net yield', format: formatPercent, pickBest: max },
    { figure: 'irrPct', label: irrLabel, format: formatPercent, pickBest: max },
    { figure: 'monthlyRent', label: 'Rent', format: formatEuros, pickBest: max },
    { figure: 'pricePerM2', label: 'Price /m²', format: formatEuros, pickBest: min },
    { figure: 'marketGapPct', label: 'Market gap', format: formatSignedPercent, pickBest: min },
    { figure: 'surfaceM2', label: 'Surface', format: formatSurface, pickBest: max },
    { figure: 'energyRank', label: 'Energy', format: formatEnergyRank, pickBest: max },
    { figure: 'banYear', label: 'Letting ban', format: formatBanYear, pickBest: max },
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

/** A restricted sale is never best: its price does not buy what the other prices do. */
export function buildComparison(
  items: ComparedProperty[],
  profile: FinancingProfile,
  today: Date,
): ComparisonRow[] {
  const columns = items.map((item) => ({ ...item, figures: computeFigures(item, profile, today) }));
  const rankedColumns = columns.filter(({ property }) => !property.saleRestriction);
  const hasPriceOffered = items.some(({ scenario }) => scenario?.priceOffered);
  return defineRows(profile.holdYears, hasPriceOffered).map((row) => {
    const { figure, label } = row;
    const bestText = findBestText(
      rankedColumns.map(({ figures }) => figures[figure]),
      row,
    );
    const cells = columns.map(({ property, figures }) => {
      const value = figures[figure];
      const text = value === null ? NOT_AVAILABLE : row.format(value);
      const isBest = text === bestText && !property.saleRestriction;
      return { property, text, isKnown: value !== null, isBest };
    });
    return { figure, label, cells };
  });
}
