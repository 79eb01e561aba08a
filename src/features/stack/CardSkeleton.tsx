import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/ui';

export function CardSkeleton() {
  return (
    <Skeleton label="Loading properties" style={{ flex: 1 }}>
      <Card className="flex-1 overflow-hidden">
        <SkeletonBlock className="flex-1" />
        <View className="gap-4 p-4">
          <View className="flex-row gap-6">
            <SkeletonBlock className="h-11 flex-1 rounded-tile" />
            <SkeletonBlock className="h-11 flex-1 rounded-tile" />
            <SkeletonBlock className="h-11 flex-1 rounded-tile" />
          </View>
          <SkeletonBlock className="h-7 w-1/2 rounded-full" />
          <SkeletonBlock className="h-[22px] rounded-tag" />
          <SkeletonBlock className="h-[22px] w-2/3 rounded-tag" />
        </View>
      </Card>
    </Skeleton>
  );
}
