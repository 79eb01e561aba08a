import { router } from 'expo-router';
import { View } from 'react-native';

import {
  computeCashFlowBreakdown,
  computeLoan,
  type FinanceInputs,
  type FinancingProfile,
} from '@/finance';
import { formatCount, formatEuros, formatRate } from '@/lib/format';
import { Notice, Text, TextButton } from '@/ui';

import { CASH_FLOW_DEFINITIONS } from '../definitions';
import { CashFlowBreakdown, PaymentLine } from '../figures/CashFlowBreakdown';
import { describeMissingInputs } from '../figures/missingInputs';
import { Section } from '../Section';
import { ScenarioFields, type ScenarioFieldsProps } from './ScenarioFields';

interface ScenarioSectionProps extends ScenarioFieldsProps {
  inputs: FinanceInputs;
  profile: FinancingProfile;
}

function describeLoan(principal: number, { termYears, loanRatePct }: FinancingProfile): string {
  return principal === 0
    ? 'Your down payment covers the whole cost, so there is no loan.'
    : `With a loan of ${formatEuros(principal)} at ${formatRate(loanRatePct)} over ${formatCount(termYears, 'year')}.`;
}

export function ScenarioSection({ editor, rentInputRef, inputs, profile }: ScenarioSectionProps) {
  const breakdown = computeCashFlowBreakdown(inputs, profile);
  const loan = computeLoan(inputs, profile);
  return (
    <Section
      title="Your numbers"
      definitions={CASH_FLOW_DEFINITIONS}
      accessory={<TextButton label="Edit financing" onPress={() => router.navigate('/profile')} />}
    >
      <ScenarioFields editor={editor} rentInputRef={rentInputRef} />
      <View className="mt-4 gap-2">
        {breakdown ? (
          <CashFlowBreakdown
            breakdown={breakdown}
            vacancyMonths={profile.vacancyMonths}
            origins={{
              charges: editor.getField('monthlyCharges').origin,
              propertyTax: editor.getField('propertyTax').origin,
            }}
          />
        ) : (
          <>
            <Notice
              tone="accent"
              icon="create-outline"
              message={`Enter ${describeMissingInputs(inputs)} to see your cash flow and returns.`}
            />
            <PaymentLine monthlyPayment={loan.monthlyPayment} />
          </>
        )}
        <Text variant="footnote" color="muted">
          {describeLoan(loan.principal, profile)}
        </Text>
      </View>
    </Section>
  );
}
