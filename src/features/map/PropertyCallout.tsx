import { View } from 'react-native';

import type { Property } from '@/api';
import {
  describeForScreenReader,
  getIndicators,
  openDetail,
  PropertyRow,
  RatingLabel,
  RENOVATION_INDICATOR,
} from '@/features/listing';
import { computeBasicMetrics, toFinanceInputs } from '@/finance';
import { selectProfile, selectProperty, selectScenario, useAppSelector } from '@/store';
import { Badge, Icon, Skeleton, SkeletonBlock, Text, Touchable } from '@/ui';

/** A cached property with its indicators. A press opens Detail. */
export function PropertyCallout({ propertyId }: { propertyId: string }) {
  const property = useAppSelector((state) => selectProperty(state, propertyId));
  const scenario = useAppSelector((state) => selectScenario(state, propertyId));
  const profile = useAppSelector(selectProfile);
  if (!property) return null;

  const metrics = computeBasicMetrics(toFinanceInputs(property, scenario), profile);
  return (
    <Touchable
      aria-label={describeForScreenReader(property, metrics)}
      pressedScale={0.985}
      onPress={() => openDetail(propertyId)}
    >
      <PropertyRow property={property} scenario={scenario} metrics={metrics}>
        {property.isPositionApproximate && (
          <Badge label="Approximate location" icon="location-outline" size="small" />
        )}
      </PropertyRow>
      <IndicatorLine property={property} />
    </Touchable>
  );
}

function IndicatorLine({ property }: { property: Property }) {
  const indicators = getIndicators(property);
  if (property.needsRenovation) indicators.push(RENOVATION_INDICATOR);
  return (
    <View className="mx-2.5 flex-row flex-wrap items-center gap-x-2 gap-y-1.5 border-t border-border py-2.5">
      <View className="flex-row gap-1.5">
        <RatingLabel kind="energy" rating={property.energyClass} />
        <RatingLabel kind="ghg" rating={property.ghgClass} />
      </View>
      {indicators.map(({ icon, label, shortLabel }) => (
        <View key={label} className="flex-row items-center gap-1">
          <Icon name={icon} size={16} color="secondary" />
          <Text variant="caption" color="secondary">
            {shortLabel}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PropertyCalloutSkeleton() {
  return (
    <Skeleton label="Loading property" style={{ gap: 20, padding: 10 }}>
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-[92px] w-[27%] rounded-xl" />
        <View className="flex-1 justify-between py-1">
          <SkeletonBlock className="h-5 w-1/2 rounded-tag" />
          <SkeletonBlock className="h-3.5 w-5/6 rounded-tag" />
          <SkeletonBlock className="h-3.5 w-2/3 rounded-tag" />
          <SkeletonBlock className="h-4 w-1/2 rounded-full" />
        </View>
      </View>
      <SkeletonBlock className="h-[22px] rounded-tag" />
    </Skeleton>
  );
}
