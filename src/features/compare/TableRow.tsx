import { View } from 'react-native';

import { describeProperty, RatingLabel } from '@/features/listing';
import { Text } from '@/ui';

import { MAXIMUM_COMPARED_COUNT } from './comparedIds';
import type { ComparisonCell, ComparisonRow } from './comparison';

interface TableRowProps {
  row: ComparisonRow;
  /** Null puts the label above the values. */
  labelWidth: number | null;
}

export function TableRow({ row, labelWidth }: TableRowProps) {
  const isStacked = labelWidth === null;
  return (
    <View
      role="row"
      className={`border-b border-border py-1.5 ${isStacked ? 'gap-0.5' : 'flex-row items-center'}`}
    >
      <View role="rowheader" style={{ width: labelWidth }}>
        <Text variant={isStacked ? 'caption' : 'footnote'} color="secondary">
          {row.label}
        </Text>
      </View>
      <View className={`flex-row gap-1 ${isStacked ? '' : 'flex-1'}`}>
        {row.cells.map((cell) => (
          <Cell key={cell.property.id} row={row} cell={cell} />
        ))}
      </View>
    </View>
  );
}

function Cell({ row, cell }: { row: ComparisonRow; cell: ComparisonCell }) {
  const { property, text, isKnown, isBest } = cell;
  const regularColor = isKnown ? 'primary' : 'muted';
  return (
    // Phone screen readers have no table navigation, so each cell names its row and its column.
    <View
      accessible
      role="cell"
      aria-label={`${row.label} ${text}${isBest ? ', best' : ''}, ${describeProperty(property)}`}
      className={`min-h-9 flex-1 items-center justify-center rounded-tile ${isBest ? 'bg-accent-tint' : ''}`}
    >
      {row.figure === 'energyRank' ? (
        <RatingLabel kind="energy" rating={property.energyClass} />
      ) : (
        <Text
          variant={row.cells.length < MAXIMUM_COMPARED_COUNT ? 'subhead' : 'footnote'}
          weight={isBest ? 'bold' : 'regular'}
          color={isBest ? 'accent' : regularColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          tabular
        >
          {text}
        </Text>
      )}
    </View>
  );
}
