import { z } from 'zod';

import { type FinancingProfile, LIMITS } from '@/api';
import { formatNumberEntry, parseNumber } from '@/lib/parseNumber';

import { FIELD_DEFINITIONS, type NumberFieldName } from './fieldDefinitions';

const NUMBER_FIELD_NAMES = Object.keys(FIELD_DEFINITIONS) as NumberFieldName[];

function mapNumberFields<Value>(createValue: (name: NumberFieldName) => Value) {
  const entries = NUMBER_FIELD_NAMES.map((name) => [name, createValue(name)]);
  return Object.fromEntries(entries) as Record<NumberFieldName, Value>;
}

function createNumberSchema(name: NumberFieldName) {
  const { unit, isInteger } = FIELD_DEFINITIONS[name];
  const { min, max } = LIMITS.profile[name];
  return z.string().transform((text, context) => {
    const result = parseNumber(text, { unit, isInteger, minimum: min, maximum: max });
    if (result.isValid) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}

/** Turns the text of the fields into a profile within the server's limits. */
export const profileSchema = z.object({
  ...mapNumberFields(createNumberSchema),
  regime: z.enum(['unfurnished', 'furnished']),
});

export const loanSchema = profileSchema.pick({
  downPayment: true,
  termYears: true,
  loanRatePct: true,
  insuranceRatePct: true,
  notaryFeesPct: true,
});

export type ProfileFormValues = z.input<typeof profileSchema>;

export function toFormValues(profile: FinancingProfile): ProfileFormValues {
  return {
    ...mapNumberFields((name) => formatNumberEntry(profile[name], FIELD_DEFINITIONS[name].unit)),
    regime: profile.regime,
  };
}
