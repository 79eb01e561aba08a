import { View } from 'react-native';

import {
  describeProperty,
  GONE_LABEL,
  openDetail,
  PROPERTY_TYPE_LABELS,
  PropertyPhoto,
  SALE_RESTRICTION_LABELS,
} from '@/features/listing';
import { formatCompactEuros } from '@/lib/format';
import { DISABLED_OPACITY } from '@/theme';
import { Badge, Icon, Text, Touchable } from '@/ui';

import type { ComparedProperty } from './comparison';

export const OWN_FIGURES_ICON = 'pencil';

/** Opens the column's property. The asking price tells apart similar ones that have no photo. */
export function ColumnHeader({ property, scenario }: ComparedProperty) {
  const isGone = property.status === 'gone';
  const restriction = property.saleRestriction && SALE_RESTRICTION_LABELS[property.saleRestriction];
  const warning = isGone ? GONE_LABEL : restriction;
  const accessibleName = [describeProperty(property), scenario && 'Your figures', warning]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      aria-label={accessibleName}
      containerStyle={{ flex: 1 }}
      onPress={() => openDetail(property.id)}
    >
      <View
        className="h-[84px] overflow-hidden rounded-control"
        style={isGone && { opacity: DISABLED_OPACITY }}
      >
        <PropertyPhoto property={property} isThumbnail />
        <View className="absolute bottom-1 left-1">
          <Badge label={formatCompactEuros(property.price)} tone="photo" size="small" />
        </View>
      </View>
      {scenario && (
        <View className="absolute right-1 top-1 size-6 items-center justify-center rounded-full bg-accent-tint">
          <Icon name={OWN_FIGURES_ICON} size={13} color="accent" />
        </View>
      )}
      <Text variant="footnote" weight="semibold" numberOfLines={1} className="mt-1.5 text-center">
        {property.cityName}
      </Text>
      <Text
        variant="caption"
        color={warning ? 'warning' : 'muted'}
        numberOfLines={2}
        className="text-center"
      >
        {warning ?? PROPERTY_TYPE_LABELS[property.type]}
      </Text>
    </Touchable>
  );
}
