import { computeStressTest, type FinanceInputs } from '@/finance';
import { formatMonthlyCashFlow } from '@/lib/format';
import { selectProfile, useAppSelector } from '@/store';
import { Notice } from '@/ui';

import { describeMissingInputs } from '../missingInputs';
import { ToolRow } from '../ToolRow';
import { StressTestResults } from './StressTestResults';

export function StressTestTool({ inputs }: { inputs: FinanceInputs }) {
  const stressTest = computeStressTest(inputs, useAppSelector(selectProfile));
  return (
    <ToolRow
      icon="pulse-outline"
      title="Stress test"
      subtitle={stressTest ? 'Rent, rate and vacancy' : `${describeMissingInputs(inputs)} first`}
      value={stressTest ? formatMonthlyCashFlow(stressTest.combined.cashFlowMonthly) : undefined}
    >
      {stressTest ? (
        <StressTestResults stressTest={stressTest} />
      ) : (
        <Notice
          tone="neutral"
          icon="create-outline"
          message={`${describeMissingInputs(inputs)} under “Your numbers” to see what could go wrong.`}
        />
      )}
    </ToolRow>
  );
}
