import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Property } from '@/api';
import { fixedColors } from '@/theme';
import { Gradient, Icon, type IconName, Text } from '@/ui';

export const PROPERTY_TYPE_ICONS: Record<Property['type'], IconName> = {
  apartment: 'business-outline',
  house: 'home-outline',
  land_with_building: 'leaf-outline',
  commercial: 'storefront-outline',
  building: { material: 'office-building-outline' },
};

/** Mountain ridges, farthest first, in a 360-point square. */
const RIDGES = [
  'M0 214L38 186L66 200L112 158L140 180L168 170L214 208L256 184L290 202L326 176L360 196V360H0Z',
  'M0 232L46 218L84 238L132 216L190 246L244 226L296 244L360 222V360H0Z',
  'M0 270Q70 248 150 268T360 262V360H0Z',
];

interface PhotoPlaceholderProps {
  type: Property['type'];
  isThumbnail: boolean;
}

/** Fills its parent with a landscape that cannot be mistaken for a photo of the property. */
export function PhotoPlaceholder({ type, isThumbnail }: PhotoPlaceholderProps) {
  return (
    <View className="absolute inset-0 items-center justify-center" testID="photo-placeholder">
      <Gradient name="placeholderSky" direction="vertical" />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 360"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={292} cy={178} r={30} fill={fixedColors.placeholderSun} />
        {RIDGES.map((ridge, index) => (
          <Path key={ridge} d={ridge} fill={fixedColors.placeholderRidges[index]} />
        ))}
      </Svg>
      {isThumbnail ? (
        <View className="pb-4">
          <Icon name={PROPERTY_TYPE_ICONS[type]} size={28} color="on-photo" />
        </View>
      ) : (
        <View className="items-center gap-1.5 pb-[40%]">
          <Icon name={PROPERTY_TYPE_ICONS[type]} size={36} color="on-photo" />
          <Text variant="footnote" weight="medium" color="on-photo">
            No photo
          </Text>
        </View>
      )}
    </View>
  );
}
