import type { Metrics } from '@/finance';
import { formatCount, formatPercent } from '@/lib/format';
import { Text } from '@/ui';

import { RETURN_DEFINITIONS } from '../definitions';
import { Section } from '../Section';
import { FigureTiles } from './FigureTiles';

export function ReturnsSection({ metrics, holdYears }: { metrics: Metrics; holdYears: number }) {
  const isIrrUnsolvable = metrics.irrPct === null && metrics.cashFlowMonthly !== null;
  return (
    <Section title="Returns" definitions={RETURN_DEFINITIONS}>
      <FigureTiles
        figures={[
          { label: 'RRP gross yield', value: formatPercent(metrics.grossYieldPct) },
          { label: 'Net yield', value: formatPercent(metrics.netYieldPct) },
          { label: `IRR, ${formatCount(holdYears, 'year')}`, value: formatPercent(metrics.irrPct) },
        ]}
      />
      {isIrrUnsolvable && (
        <Text variant="footnote" color="muted" className="mt-2">
          There is no IRR when you put in almost no money, or get almost none back. Try another down
          payment or holding period.
        </Text>
      )}
    </Section>
  );
}
