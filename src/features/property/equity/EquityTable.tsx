import { View } from 'react-native';

import type { EquityPoint } from '@/finance';
import { formatCompactEuros, formatEuros } from '@/lib/format';
import { Text } from '@/ui';

import { formatYear } from './axis';

const COLUMN_TITLES = ['When', 'Value', 'Loan', 'Cash in', 'Equity'];

/** The text equivalent of `EquityChart`. */
export function EquityTable({ points }: { points: EquityPoint[] }) {
  return (
    <View role="list" aria-label="Equity by year">
      <View aria-hidden className="flex-row pb-2">
        {COLUMN_TITLES.map((title, index) => (
          <Text key={title} variant="caption" color="muted" className={getCellClassName(index)}>
            {title}
          </Text>
        ))}
      </View>
      {points.map((point) => (
        <EquityRow key={point.year} {...point} />
      ))}
    </View>
  );
}

function getCellClassName(columnIndex: number): string {
  return columnIndex === 0 ? 'flex-1' : 'flex-1 text-right';
}

function EquityRow({ year, propertyValue, loanBalance, cashInvested, equity }: EquityPoint) {
  const amounts = [propertyValue, loanBalance, cashInvested, equity];
  const spokenAmounts = amounts.map(
    (amount, index) => `${COLUMN_TITLES[index + 1]} ${formatEuros(amount)}`,
  );
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${formatYear(year)}: ${spokenAmounts.join(', ')}`}
      className="min-h-9 flex-row items-center border-t border-border"
    >
      {[formatYear(year), ...amounts.map(formatCompactEuros)].map((text, index) => (
        <Text
          key={COLUMN_TITLES[index]}
          variant="footnote"
          weight={index === amounts.length ? 'semibold' : 'regular'}
          tabular
          className={getCellClassName(index)}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}
