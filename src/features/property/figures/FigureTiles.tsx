import { View } from 'react-native';

import { Text } from '@/ui';

import { useIsNarrow } from '../useIsNarrow';

/** More characters than this do not fit a third of the screen at the headline size. */
const LONG_VALUE_LENGTH = 7;

interface Figure {
  label: string;
  value: string;
}

/** A row of equal tiles, of which the first is the main figure. */
export function FigureTiles({ figures }: { figures: Figure[] }) {
  const isNarrow = useIsNarrow();
  const isCompact = isNarrow || figures.some(({ value }) => value.length > LONG_VALUE_LENGTH);
  return (
    <View className="flex-row gap-2">
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={`min-h-[70px] flex-1 items-center gap-0.5 rounded-control px-0.5 py-3 ${index === 0 ? 'bg-accent-tint' : 'bg-inset'}`}
        >
          <Text
            variant={isCompact ? 'heading' : 'headline'}
            color={index === 0 ? 'accent' : 'primary'}
            tabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
          <Text
            variant={isNarrow ? 'micro' : 'caption'}
            weight="regular"
            color={index === 0 ? 'accent' : 'muted'}
            className="text-center"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
