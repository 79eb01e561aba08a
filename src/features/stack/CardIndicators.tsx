import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Property } from '@/api';
import { getIndicators, RatingLabel } from '@/features/listing';
import { Icon, Text } from '@/ui';

const COLUMN_INDEXES = [0, 1, 2];

interface CardIndicatorsProps {
  property: Property;
  isCompact: boolean;
}

/** A grid that keeps two rows however little is known, so that all cards have one layout. */
export function CardIndicators({ property, isCompact }: CardIndicatorsProps) {
  const cells = [
    { label: 'Energy', symbol: <RatingLabel kind="energy" rating={property.energyClass} /> },
    { label: 'GHG', symbol: <RatingLabel kind="ghg" rating={property.ghgClass} /> },
    ...getIndicators(property).map(({ label, icon }) => ({
      label,
      symbol: <Icon name={icon} size={18} color="secondary" />,
    })),
  ];

  return (
    <View
      className={`flex-row justify-between gap-1 ${isCompact ? 'min-h-[46px]' : 'min-h-[52px]'}`}
    >
      {COLUMN_INDEXES.map((columnIndex) => (
        <View key={columnIndex} className="min-w-[29%] shrink justify-between">
          {cells
            .filter((_cell, index) => index % COLUMN_INDEXES.length === columnIndex)
            .map((cell) => (
              <Cell key={cell.label} {...cell} isCompact={isCompact} />
            ))}
        </View>
      ))}
    </View>
  );
}

function Cell({
  label,
  symbol,
  isCompact,
}: {
  label: string;
  symbol: ReactNode;
  isCompact: boolean;
}) {
  return (
    <View className={`min-h-[22px] flex-row items-center ${isCompact ? 'gap-0.5' : 'gap-1.5'}`}>
      <View className={`items-center ${isCompact ? 'min-w-5' : 'w-[27px]'}`}>{symbol}</View>
      <Text
        variant={isCompact ? 'micro' : 'footnote'}
        weight="regular"
        color="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
