import { Image } from 'expo-image';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { shadows, useTheme } from '@/theme';
import { Icon } from '@/ui';
import apartmentPicture from '@assets/illustrations/apartment-03.webp';
import villaPicture from '@assets/illustrations/house-02.webp';
import housePicture from '@assets/illustrations/house-04.webp';

const SIZE = 240;

const PICTURES = [
  { source: apartmentPicture, left: -22, top: 68, rotate: '-10deg' },
  { source: villaPicture, left: 178, top: 8, rotate: '9deg' },
  { source: housePicture, left: 160, top: 180, rotate: '6deg' },
];

/** Properties that lie just outside the search circle. */
export function RadiusIllustration() {
  const { colors } = useTheme();
  const center = { cx: SIZE / 2, cy: SIZE / 2, stroke: colors.accent };
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={SIZE} height={SIZE}>
        <Circle
          {...center}
          r={117}
          fill="none"
          strokeOpacity={0.5}
          strokeWidth={1.5}
          strokeDasharray="3 7"
        />
        <Circle {...center} r={76} fill={colors.accent} fillOpacity={0.12} strokeOpacity={0.4} />
      </Svg>
      <View
        className="absolute size-[72px] items-center justify-center rounded-full bg-surface"
        style={shadows.card}
      >
        <Icon name="location" size={34} color="accent" />
      </View>
      {PICTURES.map(({ source, left, top, rotate }) => (
        <View
          key={rotate}
          className="absolute rounded-2xl bg-raised p-[3px]"
          style={[shadows.floating, { left, top, transform: [{ rotate }] }]}
        >
          <Image
            source={source}
            accessibilityLabel=""
            style={{ width: 56, height: 56, borderRadius: 13 }}
          />
        </View>
      ))}
    </View>
  );
}
