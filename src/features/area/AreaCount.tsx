import { View } from 'react-native';

import type { SearchArea } from '@/api';
import { formatCount } from '@/lib/format';
import { selectIsOnline, useAppSelector } from '@/store';
import { Icon, Skeleton, SkeletonBlock, Text, TextButton } from '@/ui';

import { countActiveFilters } from './filters';
import { useStackCount } from './useStackCount';

/** How many cards the stack would hold if `area` were saved. */
export function AreaCount({ area }: { area: SearchArea }) {
  return (
    <View className="min-h-11 flex-row items-center gap-2" aria-live="polite">
      <Icon name="home-outline" size={18} color="accent" />
      <CountText area={area} />
    </View>
  );
}

function CountText({ area }: { area: SearchArea }) {
  const count = useStackCount(area);
  const isOnline = useAppSelector(selectIsOnline);
  const textProps = { variant: 'subhead', color: 'secondary', className: 'flex-1' } as const;

  if (!isOnline) {
    return <Text {...textProps}>No count while offline. You can still save.</Text>;
  }
  if (count.error) {
    return (
      <>
        <Text {...textProps}>The count didn’t load.</Text>
        <TextButton label="Try again" onPress={count.retry} />
      </>
    );
  }
  if (count.data === undefined) {
    return (
      <Skeleton label="Counting properties">
        <SkeletonBlock className="h-4 w-52 rounded-tag" />
      </Skeleton>
    );
  }
  return (
    <Text {...textProps}>
      <Text
        variant="subhead"
        weight="semibold"
        color={count.isLoading ? 'muted' : 'primary'}
        tabular
      >
        {formatCount(count.data, 'property', 'properties')}
      </Text>
      {countActiveFilters(area) > 0 ? ' to see with your filters' : ' to see in this area'}
    </Text>
  );
}
