import { useState } from 'react';
import { View } from 'react-native';

import type { EquityPoint } from '@/finance';
import { formatCount, formatEuros } from '@/lib/format';
import { fixedColors } from '@/theme';
import { Sheet, Text, TextButton } from '@/ui';

import { EQUITY_DEFINITIONS } from '../definitions';
import { Section } from '../Section';
import { EquityChart } from './EquityChart';
import { EquityTable } from './EquityTable';

const DASH_STYLE = { backgroundColor: fixedColors.neutralLine };

function describeYear(year: number): string {
  return year === 0 ? 'today' : `in ${formatCount(year, 'year')}`;
}

function describeEquity({ equity, year }: EquityPoint): string {
  return `${formatEuros(equity)} ${describeYear(year)}`;
}

export function EquitySection({ points }: { points: EquityPoint[] }) {
  const [touchedYear, setTouchedYear] = useState<number | null>(null);
  const [isTableOpen, setIsTableOpen] = useState(false);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) {
    return null;
  }
  const selectedPoint = points.find(({ year }) => year === touchedYear) ?? lastPoint;

  return (
    <Section
      title="Projected equity"
      definitions={EQUITY_DEFINITIONS}
      accessory={
        <TextButton
          label="By year"
          aria-label="Equity by year"
          onPress={() => setIsTableOpen(true)}
        />
      }
    >
      <Text variant="footnote" color="muted" className="mb-2">
        <Text variant="headline" color="accent" tabular>
          {formatEuros(selectedPoint.equity)}
        </Text>
        {` ${describeYear(selectedPoint.year)}`}
      </Text>
      <EquityChart
        points={points}
        selectedYear={selectedPoint.year}
        onSelectYear={setTouchedYear}
        description={`Equity goes from ${describeEquity(firstPoint)} to ${describeEquity(lastPoint)}`}
      />
      <View className="mt-1 flex-row flex-wrap gap-x-4 gap-y-1">
        <View className="flex-row items-center gap-1.5">
          <View className="h-0.5 w-3.5 rounded-full bg-accent" />
          <Text variant="caption" color="muted">
            Value minus loan
          </Text>
        </View>
        {selectedPoint.cashInvested !== null && (
          <View className="flex-row items-center gap-0.5">
            <View className="h-0.5 w-1.5" style={DASH_STYLE} />
            <View className="mr-1 h-0.5 w-1.5" style={DASH_STYLE} />
            <Text variant="caption" color="muted" tabular>
              Cash you put in ({formatEuros(selectedPoint.cashInvested)})
            </Text>
          </View>
        )}
      </View>
      <Sheet title="Equity by year" isOpen={isTableOpen} onClose={() => setIsTableOpen(false)}>
        <EquityTable points={points} />
      </Sheet>
    </Section>
  );
}
