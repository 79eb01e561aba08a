import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { countActiveFilters, FiltersSheet } from '@/features/area';
import { formatDistance, formatNumber } from '@/lib/format';
import { selectArea, selectRemainingCount, useAppSelector } from '@/store';
import { shadows } from '@/theme';
import { CountBadge, Icon, IconButton, Text, Touchable } from '@/ui';

import { useIsCompact } from './useIsCompact';

export function StackHeader() {
  const area = useAppSelector(selectArea);
  const isCompact = useIsCompact();
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const filterCount = countActiveFilters(area);
  const radius = formatDistance(area.radiusKm);

  return (
    <View className="flex-row items-center gap-2 px-4 pb-2.5 pt-1">
      <Touchable
        aria-label={`Search area: ${area.cityName}, ${radius}`}
        onPress={() => router.navigate('/area')}
        containerStyle={{ flexShrink: 1 }}
        className="h-11 flex-row items-center rounded-full border border-card-border bg-surface px-3"
        style={shadows.card}
      >
        <Icon name="location" size={18} color="accent" />
        <Text variant="callout" weight="semibold" numberOfLines={1} className="ml-1.5 shrink">
          {area.cityName}
        </Text>
        <Text variant="callout" weight="semibold" className="mr-1.5 shrink-0">
          {`\u00a0· ${radius}`}
        </Text>
        {!isCompact && <Icon name="chevron-down" size={16} color="secondary" />}
      </Touchable>
      <RemainingCount />
      <View>
        <IconButton
          icon="options-outline"
          label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
          variant="raised"
          onPress={() => setAreFiltersOpen(true)}
        />
        <CountBadge count={filterCount} className="-right-0.5 -top-0.5" />
      </View>
      <FiltersSheet isOpen={areFiltersOpen} onClose={() => setAreFiltersOpen(false)} />
    </View>
  );
}

/** Its own component, so that a decision does not render the rest of the header. */
function RemainingCount() {
  const remainingCount = useAppSelector(selectRemainingCount);
  return (
    <Text variant="footnote" color="secondary" tabular className="shrink-0 grow text-right">
      {remainingCount > 0 && `${formatNumber(remainingCount)} left`}
    </Text>
  );
}
