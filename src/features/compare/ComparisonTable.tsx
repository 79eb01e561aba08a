import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LETTING_RULES_YEAR } from '@/finance';
import { NOT_AVAILABLE } from '@/lib/format';
import { selectProfile, useAppSelector } from '@/store';
import { Badge, Icon, Text } from '@/ui';

import { ColumnHeader, OWN_FIGURES_ICON } from './ColumnHeader';
import { buildComparison, type ComparedProperty } from './comparison';
import { TableRow } from './TableRow';
import { useLabelWidth } from './useLabelWidth';

const BEST_LEGEND = <Badge label="Best in row" tone="accent" size="small" />;

export function ComparisonTable({ items }: { items: ComparedProperty[] }) {
  const [today] = useState(() => new Date());
  const rows = buildComparison(items, useAppSelector(selectProfile), today);
  const labelWidth = useLabelWidth(items.length);
  const insets = useSafeAreaInsets();
  const hasScenario = items.some(({ scenario }) => scenario !== null);
  const hasUnknownFigure = rows.some(({ cells }) => cells.some(({ isKnown }) => !isKnown));

  return (
    <>
      <View className="mx-4 flex-row border-b border-border pb-3 pt-1">
        {labelWidth !== null && (
          <View className="flex-row items-end" style={{ width: labelWidth }}>
            {BEST_LEGEND}
          </View>
        )}
        <View className="flex-1 flex-row gap-1">
          {items.map((item) => (
            <ColumnHeader key={item.property.id} {...item} />
          ))}
        </View>
      </View>
      <ScrollView
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
      >
        <View role="table" aria-label="Comparison">
          {rows.map((row) => (
            <TableRow key={row.figure} row={row} labelWidth={labelWidth} />
          ))}
        </View>
        <View className="mt-3 items-start gap-2">
          {labelWidth === null && BEST_LEGEND}
          {hasScenario && (
            <View className="flex-row items-center gap-1.5">
              <Icon name={OWN_FIGURES_ICON} size={13} color="accent" />
              <Text variant="caption" color="muted" className="shrink">
                Your figures replace the listing’s.
              </Text>
            </View>
          )}
          {hasUnknownFigure && (
            <Text variant="caption" color="muted">
              {NOT_AVAILABLE}: not known. Open the property to see why.
            </Text>
          )}
          <Text variant="caption" color="muted">
            Estimates for your financing, not advice. Rent and cash flow are monthly. Bans on new
            lettings are as known in {LETTING_RULES_YEAR}.
          </Text>
        </View>
      </ScrollView>
    </>
  );
}
