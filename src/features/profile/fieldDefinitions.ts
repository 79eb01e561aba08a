import type { FinancingProfile } from '@/api';
import { USUAL_MAXIMUM_TERM_YEARS } from '@/finance';
import type { NumberUnit } from '@/lib/parseNumber';

export type NumberFieldName = Exclude<keyof FinancingProfile, 'regime'>;

interface FieldDefinition {
  label: string;
  unit: NumberUnit;
  /** Shown after the value. */
  suffix?: string;
  isInteger?: boolean;
  hint: string;
  /** The field that the keyboard's return key moves to. */
  nextField?: NumberFieldName;
}

export const FIELD_DEFINITIONS: Record<NumberFieldName, FieldDefinition> = {
  downPayment: {
    label: 'Down payment',
    unit: 'euros',
    hint: 'The savings you put in. The loan covers the rest, fees included.',
    nextField: 'termYears',
  },
  termYears: {
    label: 'Term',
    unit: 'plain',
    suffix: 'years',
    isInteger: true,
    hint: `How long you repay. Banks rarely lend beyond ${USUAL_MAXIMUM_TERM_YEARS} years.`,
    nextField: 'loanRatePct',
  },
  loanRatePct: {
    label: 'Interest rate',
    unit: 'percent',
    suffix: '%',
    hint: 'The loan’s fixed yearly rate, without insurance.',
    nextField: 'insuranceRatePct',
  },
  insuranceRatePct: {
    label: 'Insurance',
    unit: 'percent',
    suffix: '%',
    hint: 'Borrower’s insurance: a yearly share of the amount borrowed.',
    nextField: 'notaryFeesPct',
  },
  notaryFeesPct: {
    label: 'Notary fees',
    unit: 'percent',
    suffix: '%',
    hint: 'Added to the price: about 8 % for an existing home, 3 % for a new one.',
    nextField: 'marginalTaxRatePct',
  },
  marginalTaxRatePct: {
    label: 'Marginal tax rate',
    unit: 'percent',
    suffix: '%',
    hint: 'Your top income tax band, shown as “TMI” on your tax notice.',
    nextField: 'vacancyMonths',
  },
  vacancyMonths: {
    label: 'Vacant months',
    unit: 'plain',
    suffix: 'a year',
    hint: 'The months each year without a paying tenant.',
    nextField: 'holdYears',
  },
  holdYears: {
    label: 'Holding period',
    unit: 'plain',
    suffix: 'years',
    isInteger: true,
    hint: 'How long you keep the property. The IRR assumes that you sell it then.',
    nextField: 'priceGrowthPct',
  },
  priceGrowthPct: {
    label: 'Price growth',
    unit: 'percent',
    suffix: '% a year',
    hint: 'How fast you expect its value to rise. A negative figure is a fall.',
  },
};
