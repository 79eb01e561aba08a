import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { computeLoan } from '@/finance';
import { formatEuros } from '@/lib/format';
import { selectProfile, useAppSelector } from '@/store';
import { Icon, Text } from '@/ui';

import { loanSchema } from './schema';

const EXAMPLE_PURCHASE = { price: 150_000, renovationCost: 0 };

/** Follows the loan fields of the enclosing form as they are typed. */
export function ExamplePayment() {
  const savedProfile = useAppSelector(selectProfile);
  const { data: loanTerms } = loanSchema.safeParse(useWatch());
  const loan = loanTerms && computeLoan(EXAMPLE_PURCHASE, { ...savedProfile, ...loanTerms });

  return (
    <View className="min-h-14 flex-row items-center gap-3 rounded-control bg-accent-tint px-3.5 py-2">
      <Icon name="calculator-outline" color="accent" />
      {loan ? (
        <Text variant="subhead" color="accent" className="flex-1">
          On a {formatEuros(EXAMPLE_PURCHASE.price)} property, you would{' '}
          {loan.principal > 0 && 'repay '}
          <Text variant="subhead" weight="bold" color="accent" tabular>
            {loan.principal > 0
              ? `${formatEuros(loan.monthlyPayment)}\u00A0a\u00A0month`
              : 'need no loan'}
          </Text>
          .
        </Text>
      ) : (
        <Text variant="subhead" color="accent" className="flex-1">
          Complete the loan to see an example payment.
        </Text>
      )}
    </View>
  );
}
