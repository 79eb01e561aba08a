import { View } from 'react-native';

import { MAXIMUM_COMPARED_COUNT, MINIMUM_COMPARED_COUNT } from '@/features/compare';
import { shadows } from '@/theme';
import { Button, Icon, Text, Touchable, useTabBarClearance } from '@/ui';

export function StartCompareButton({ onPress }: { onPress: () => void }) {
  return (
    <Touchable className="py-1" onPress={onPress}>
      <View
        className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-card-border bg-surface px-3.5"
        style={shadows.card}
      >
        <Icon name="git-compare-outline" size={17} color="accent" />
        <Text variant="subhead" weight="semibold" color="accent">
          Compare
        </Text>
      </View>
    </Touchable>
  );
}

/** Floats above the tab bar during selection, and says what to pick until enough is picked. */
export function CompareButton({
  selectedCount,
  onPress,
}: {
  selectedCount: number;
  onPress: () => void;
}) {
  const bottom = useTabBarClearance();
  const hasEnough = selectedCount >= MINIMUM_COMPARED_COUNT;
  return (
    <View
      className="absolute inset-x-4 rounded-control bg-surface"
      style={[shadows.floating, { bottom }]}
    >
      {hasEnough ? (
        <Button label={`Compare ${selectedCount} properties`} onPress={onPress} />
      ) : (
        <View className="min-h-[52px] items-center justify-center rounded-control bg-accent-tint">
          <Text weight="semibold" color="accent">
            Select {MINIMUM_COMPARED_COUNT} to {MAXIMUM_COMPARED_COUNT} properties
          </Text>
        </View>
      )}
    </View>
  );
}
