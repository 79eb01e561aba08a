import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, navigateBack, Skeleton, SkeletonBlock } from '@/ui';

import { CONTENT_OVERLAP, useHeroHeight } from './photos/heroLayout';

/** The first screenful of `PropertyDetail`, while a property that is not cached loads. */
export function DetailSkeleton() {
  const heroHeight = useHeroHeight();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-surface">
      <Skeleton label="Loading property">
        <View className="bg-track" style={{ height: heroHeight, marginBottom: -CONTENT_OVERLAP }} />
        <View className="gap-3 rounded-t-sheet bg-surface px-4 pt-5">
          <View className="flex-row items-center justify-between">
            <View className="gap-2">
              <SkeletonBlock className="h-7 w-36 rounded-tag" />
              <SkeletonBlock className="h-4 w-52 rounded-tag" />
            </View>
            <SkeletonBlock className="size-14 rounded-[18px]" />
          </View>
          <BlockRow count={3} className="h-[70px] rounded-control" />
          <SkeletonBlock className="my-2.5 h-5 w-32 rounded-tag" />
          <BlockRow count={4} className="h-12 rounded-tile" />
          <BlockRow count={4} className="h-12 rounded-tile" />
        </View>
      </Skeleton>
      <View className="absolute left-2" style={{ top: insets.top + 4 }}>
        <IconButton icon="chevron-back" label="Back" variant="photo" onPress={navigateBack} />
      </View>
    </View>
  );
}

function BlockRow({ count, className }: { count: number; className: string }) {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: count }, (_, index) => (
        <SkeletonBlock key={index} className={`flex-1 ${className}`} />
      ))}
    </View>
  );
}
