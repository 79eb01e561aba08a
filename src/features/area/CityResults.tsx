import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type City, getErrorMessage } from '@/api';
import { selectIsOnline, useAppSelector } from '@/store';
import type { Query } from '@/sync';
import {
  EmptyState,
  ErrorState,
  Icon,
  IconIllustration,
  Notice,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
} from '@/ui';

interface CityResultsProps {
  search: Query<City[]>;
  onSelect: (city: City) => void;
}

/** Covers its parent, down to the keyboard. */
export function CityResults({ search, onSelect }: CityResultsProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return (
    <View className="absolute inset-0 bg-surface" style={{ paddingBottom: keyboardHeight }}>
      {!search.data?.length ? (
        <NoResults search={search} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <View className="px-4 pt-2" style={{ paddingBottom: insets.bottom }}>
            {!isOnline && (
              <Notice
                tone="neutral"
                icon="cloud-offline-outline"
                message="Searching the towns saved on this phone."
              />
            )}
            {search.data.map((city) => (
              <CityRow key={city.code} city={city} onPress={() => onSelect(city)} />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

function CityRow({ city, onPress }: { city: City; onPress: () => void }) {
  return (
    <Touchable className="flex-row items-center gap-3" pressedScale={0.985} onPress={onPress}>
      <View className="size-9 items-center justify-center rounded-tile bg-inset">
        <Icon name="location-outline" size={20} color="secondary" />
      </View>
      <View className="flex-1 border-b border-border py-2">
        <Text weight="medium">{city.name}</Text>
        <Text variant="footnote" color="secondary" numberOfLines={1}>
          {city.departmentName} · {city.postcodes.join(', ')}
        </Text>
      </View>
    </Touchable>
  );
}

function NoResults({ search }: { search: Query<City[]> }) {
  if (search.data) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="search" />}
        title="No town found"
        message="Rendita covers Corsica. Check the spelling, or try a postcode."
      />
    );
  }
  if (search.error) {
    const message = getErrorMessage(search.error);
    return <ErrorState title="Search failed" message={message} onRetry={search.retry} />;
  }
  return (
    <Skeleton label="Searching" style={{ gap: 12, padding: 16 }}>
      <SkeletonBlock className="h-11 rounded-tile" />
      <SkeletonBlock className="h-11 rounded-tile" />
      <SkeletonBlock className="h-11 rounded-tile" />
    </Skeleton>
  );
}
