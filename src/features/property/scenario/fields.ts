import { type EstimatedField, LIMITS, type Property, type Scenario } from '@/api';
import { type ParsedNumber, parseNumber } from '@/lib/parseNumber';

import type { FigureOrigin } from './OriginTag';

export type FieldName = keyof Scenario;

interface Field {
  label: string;
  unit?: string;
  /** The property's own figure, which the field overrides. */
  source?: 'price' | EstimatedField;
}

export const FIELDS: Record<FieldName, Field> = {
  priceOffered: { label: 'Price offered', source: 'price' },
  monthlyRent: { label: 'Monthly rent', source: 'estRentMonthly' },
  monthlyCharges: { label: 'Charges', unit: '/mo', source: 'monthlyCharges' },
  propertyTax: { label: 'Property tax', unit: '/yr', source: 'propertyTax' },
  renovationCost: { label: 'Renovation cost' },
};

export const FIELD_NAMES = Object.keys(FIELDS) as FieldName[];

/** The value shown without an override, in whole euros as an estimate deserves. Null if unknown. */
export function getDefaultValue(property: Property, name: FieldName): number | null {
  const { source } = FIELDS[name];
  const value = source ? property[source] : 0;
  return value === null ? null : Math.round(value);
}

/** Undefined for a default that comes from nowhere, such as a renovation cost of 0. */
export function getOrigin(
  property: Property,
  scenario: Scenario,
  name: FieldName,
): FigureOrigin | undefined {
  const { source } = FIELDS[name];
  if (scenario[name] !== null) return 'user';
  if (source === undefined) return undefined;
  if (property[source] === null) return 'unknown';
  return property.estimatedFields.some((field) => field === source) ? 'estimate' : 'listing';
}

export function parseField(name: FieldName, text: string): ParsedNumber {
  const { min, max } = LIMITS.scenario[name];
  return parseNumber(text, { unit: 'euros', minimum: min, maximum: max });
}

/** A value equal to the default is no override, so that it keeps following the listing. */
export function toOverride(property: Property, name: FieldName, value: number): number | null {
  return value === getDefaultValue(property, name) ? null : value;
}
