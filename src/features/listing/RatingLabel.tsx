import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Property } from '@/api';
import { fixedColors, ratingColors, useTheme } from '@/theme';
import { Text } from '@/ui';

const KINDS = {
  energy: {
    name: 'Energy class',
    outline:
      'M4.5 .5H16.6Q18.5 .5 19.6 2L25.7 9.4Q27 11 25.7 12.6L19.6 20Q18.5 21.5 16.6 21.5H4.5Q.5 21.5 .5 17.5V4.5Q.5 .5 4.5 .5Z',
  },
  ghg: {
    name: 'Greenhouse gas class',
    outline: 'M4.5 .5H15A10.5 10.5 0 0 1 15 21.5H4.5Q.5 21.5 .5 17.5V4.5Q.5 .5 4.5 .5Z',
  },
};

/** These fills are too dark to stand out from the dark theme's surface. */
const DARK_GHG_CLASSES = ['E', 'F', 'G'];

interface RatingLabelProps {
  kind: keyof typeof KINDS;
  rating: Property['energyClass'];
}

export function RatingLabel({ kind, rating }: RatingLabelProps) {
  const { colors, scheme } = useTheme();
  const { fill, letter } =
    rating === 'unknown'
      ? { fill: colors.inset, letter: colors.muted }
      : ratingColors[kind][rating];
  const needsOutline = scheme === 'dark' && kind === 'ghg' && DARK_GHG_CLASSES.includes(rating);

  return (
    <View
      accessible
      role="img"
      aria-label={`${KINDS[kind].name} ${rating}`}
      className="h-[22px] w-[27px] items-center justify-center pr-1"
    >
      <Svg width={27} height={22} style={StyleSheet.absoluteFill}>
        <Path
          d={KINDS[kind].outline}
          fill={fill}
          stroke={needsOutline ? fixedColors.neutralLine : fill}
        />
      </Svg>
      <Text variant="footnote" weight="bold" allowFontScaling={false} style={{ color: letter }}>
        {rating === 'unknown' ? '?' : rating}
      </Text>
    </View>
  );
}
