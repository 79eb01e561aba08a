import { router } from 'expo-router';
import { View } from 'react-native';

import {
  type ListName,
  selectIsOnline,
  selectListStatus,
  useAppDispatch,
  useAppSelector,
} from '@/store';
import { refresh } from '@/sync';
import { Card, EmptyStateContent, IconIllustration, Skeleton, SkeletonBlock } from '@/ui';

const EMPTY_LISTS = {
  like: { icon: 'heart', message: 'Swipe right on a property and it will wait for you here.' },
  pass: {
    icon: 'close',
    message: 'Properties that you pass stay here, in case their price falls.',
  },
} as const;

/** Shown while a list has no row. */
export function ListPlaceholder({ listName }: { listName: ListName }) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectListStatus);
  const isOnline = useAppSelector(selectIsOnline);

  if (status === 'loading') return <ListSkeleton />;
  return (
    <View className="px-4 pt-[10%]">
      {status === 'failed' ? (
        <EmptyStateContent
          illustration={<IconIllustration icon="cloud-offline-outline" />}
          title="Couldn’t load your lists"
          message={
            isOnline
              ? 'Your decisions are safe. Please try again.'
              : 'They will load when you reconnect.'
          }
          action={{ label: 'Try again', icon: 'refresh', onPress: () => void dispatch(refresh()) }}
        />
      ) : (
        <EmptyStateContent
          illustration={<IconIllustration icon={EMPTY_LISTS[listName].icon} />}
          title="Nothing here yet, start swiping"
          message={EMPTY_LISTS[listName].message}
          action={{
            label: 'Discover properties',
            icon: 'albums-outline',
            onPress: () => router.navigate('/'),
          }}
        />
      )}
    </View>
  );
}

function ListSkeleton() {
  return (
    <Skeleton label="Loading your list" style={{ gap: 12, padding: 16 }}>
      {[0, 1, 2, 3].map((rowIndex) => (
        <Card key={rowIndex} className="flex-row gap-3 p-2.5">
          <SkeletonBlock className="size-[92px] rounded-xl" />
          <View className="flex-1 justify-around">
            <SkeletonBlock className="h-5 w-1/2 rounded-tag" />
            <SkeletonBlock className="h-3.5 w-5/6 rounded-tag" />
            <SkeletonBlock className="h-[22px] w-2/3 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
