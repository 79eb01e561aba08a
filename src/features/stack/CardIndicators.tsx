import { View } from 'react-native';

import type { Property } from '@/api';
import { getIndicators, RatingLabel } from '@/features/listing';
import { Icon, Text } from '@/ui';

/** The last column is widest, since it holds the longest labels. */
const COLUMN_WIDTHS = ['30%', '35%', '35%'] as const;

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
      className={`flex-row flex-wrap content-between ${isCompact ? 'min-h-[46px]' : 'min-h-[52px]'}`}
    >
      {cells.map(({ label, symbol }, index) => (
        <View
          key={label}
          className={`min-h-[22px] flex-row items-center ${isCompact ? 'gap-0.5' : 'gap-1.5'}`}
          style={{ width: COLUMN_WIDTHS[index % COLUMN_WIDTHS.length] }}
        >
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
      ))}
    </View>
  );
}
