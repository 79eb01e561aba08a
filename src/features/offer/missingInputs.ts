import type { FinanceInputs } from '@/finance';

const INPUT_NAMES = [
  ['monthlyRent', 'rent'],
  ['monthlyCharges', 'charges'],
  ['propertyTax', 'property tax'],
] as const;

/** "Enter the rent and property tax", for the inputs that a cash flow lacks. */
export function describeMissingInputs(inputs: FinanceInputs): string {
  const names = INPUT_NAMES.filter(([field]) => inputs[field] === null).map(([, name]) => name);
  return `Enter the ${names.join(', ').replace(/, (?=[^,]+$)/, ' and ')}`;
}
