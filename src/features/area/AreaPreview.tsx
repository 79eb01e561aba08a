import { useState } from 'react';
import { View } from 'react-native';

import { type MapCircle, MapView } from '@/features/map';
import { Icon, Text, TextButton } from '@/ui';

/** A still map of `circle`. It takes the height that the screen leaves over. */
export function AreaPreview({ circle }: { circle: MapCircle }) {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View className="mx-4 min-h-[148px] grow overflow-hidden rounded-card bg-inset">
      {hasFailed ? (
        <View className="grow items-center justify-center gap-1 px-4 pt-3">
          <Icon name="map-outline" size={32} color="muted" />
          <Text weight="semibold">The map couldn’t load</Text>
          <Text variant="subhead" color="secondary" className="text-center">
            You can still choose your area.
          </Text>
          <TextButton label="Try again" onPress={() => setHasFailed(false)} />
        </View>
      ) : (
        <View className="absolute inset-0" pointerEvents="none">
          <MapView circle={circle} onFailure={() => setHasFailed(true)} />
        </View>
      )}
    </View>
  );
}
