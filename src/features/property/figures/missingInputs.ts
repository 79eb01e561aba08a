import type { FinanceInputs } from '@/finance';

/** "the rent", "the rent and the charges", "the rent, the charges and the property tax". */
export function describeMissingInputs(inputs: FinanceInputs): string {
  const names = [
    inputs.monthlyRent === null && 'the rent',
    inputs.monthlyCharges === null && 'the charges',
    inputs.propertyTax === null && 'the property tax',
  ].filter((name) => name !== false);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}
