import { memo } from 'react';
import { View } from 'react-native';

import type { Property } from '@/api';
import { describeProperty, PropertyPhoto, ScoreBadge, StatusBadges } from '@/features/listing';
import type { BasicMetrics } from '@/finance';
import { formatEuros } from '@/lib/format';
import { Card, Gradient, Text } from '@/ui';

import { CardFigures } from './CardFigures';
import { CardIndicators } from './CardIndicators';
import { useIsCompact } from './useIsCompact';

interface CardFaceProps {
  property: Property;
  metrics: BasicMetrics;
}

/** Memoised, since a decision changes the position of the mounted cards but not their content. */
export const CardFace = memo(function CardFace({ property, metrics }: CardFaceProps) {
  const isCompact = useIsCompact();
  return (
    <Card className="flex-1 overflow-hidden">
      <View className="-mx-px -mt-px flex-1 justify-between">
        <PropertyPhoto property={property} isThumbnail={isCompact} />
        <View className="absolute inset-x-0 bottom-0 h-[180px] max-h-[80%]">
          <Gradient name="cardPhoto" direction="vertical" />
        </View>
        <View className="p-3">
          <StatusBadges property={property} size={isCompact ? 'small' : 'large'} />
        </View>
        <View className={`flex-row items-end gap-3 ${isCompact ? 'px-3 pb-2.5' : 'p-4'}`}>
          <View className="flex-1">
            <Text variant={isCompact ? 'title' : 'display'} color="on-photo" tabular>
              {formatEuros(property.price)}
            </Text>
            <Text
              variant={isCompact ? 'footnote' : 'callout'}
              weight="medium"
              color="on-photo"
              numberOfLines={2}
            >
              {describeProperty(property)}
            </Text>
          </View>
          {metrics.score !== null && <ScoreBadge score={metrics.score} size="large" />}
        </View>
      </View>
      <View className={isCompact ? 'gap-2 px-3 py-2.5' : 'gap-3 p-4'}>
        <CardFigures property={property} metrics={metrics} isCompact={isCompact} />
        <View className="h-px bg-border" />
        <CardIndicators property={property} isCompact={isCompact} />
      </View>
    </Card>
  );
});
