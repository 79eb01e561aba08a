import { View } from 'react-native';

import { LETTING_RULES_YEAR, type StressOutcome, type StressTest } from '@/finance';
import { formatCount, formatMonthlyCashFlow, formatPercent, formatSignedEuros } from '@/lib/format';
import { Badge, Text } from '@/ui';

import { Figure, FigureRow, Footnote } from '../FigureRow';
import { Highlight } from '../Highlight';
import { describeStressCases } from './describeStressCases';

const IRR_COLUMN_CLASS_NAME = 'min-w-14 text-right';

export function StressTestResults({ stressTest }: { stressTest: StressTest }) {
  const { base, combined, unfurnished, furnished } = stressTest;
  const { regime, holdYears } = base.profile;
  return (
    <View>
      <Highlight
        label="Lower rent, higher rate and more vacancy at once"
        value={formatMonthlyCashFlow(combined.cashFlowMonthly)}
        caption={`Against ${formatSignedEuros(base.cashFlowMonthly)} with your figures · IRR\u00a0${formatPercent(combined.irrPct)}`}
      />
      <View aria-hidden className="mt-4 flex-row justify-end gap-2">
        <Text variant="caption" color="muted">
          Cash flow /mo
        </Text>
        <Text variant="caption" color="muted" className={IRR_COLUMN_CLASS_NAME}>
          IRR
        </Text>
      </View>
      {describeStressCases(stressTest).map(({ outcome, ...description }, index) => (
        <FigureRow key={description.title} {...description} isFirst={index === 0}>
          <OutcomeFigures outcome={outcome} />
        </FigureRow>
      ))}
      <Text role="heading" variant="callout" weight="semibold" className="mb-2 mt-3">
        Tax regime, at the same rent
      </Text>
      <View className="flex-row gap-2">
        <RegimeTile
          label="Unfurnished"
          outcome={unfurnished}
          isCurrent={regime === 'unfurnished'}
        />
        <RegimeTile label="Furnished" outcome={furnished} isCurrent={regime === 'furnished'} />
      </View>
      <Footnote>
        IRR over {formatCount(holdYears, 'year')}. Social levies as known in {LETTING_RULES_YEAR}.
      </Footnote>
    </View>
  );
}

function OutcomeFigures({ outcome }: { outcome: StressOutcome }) {
  const irrText = formatPercent(outcome.irrPct);
  return (
    <>
      <Figure accessibilityLabel={formatMonthlyCashFlow(outcome.cashFlowMonthly)}>
        {formatSignedEuros(outcome.cashFlowMonthly)}
      </Figure>
      <Figure
        weight="regular"
        color="secondary"
        className={IRR_COLUMN_CLASS_NAME}
        accessibilityLabel={`IRR ${irrText}`}
      >
        {irrText}
      </Figure>
    </>
  );
}

function RegimeTile(props: { label: string; outcome: StressOutcome; isCurrent: boolean }) {
  const { label, outcome, isCurrent } = props;
  return (
    <View accessible className="flex-1 gap-0.5 rounded-control bg-inset p-3">
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
      <Figure variant="heading">{formatMonthlyCashFlow(outcome.cashFlowMonthly)}</Figure>
      <View className="flex-row flex-wrap items-center justify-between">
        <Figure variant="footnote" weight="regular" color="secondary">
          IRR {formatPercent(outcome.irrPct)}
        </Figure>
        {isCurrent && <Badge label="Yours" tone="accent" size="tag" />}
      </View>
    </View>
  );
}
