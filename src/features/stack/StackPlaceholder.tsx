import { router } from 'expo-router';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { countActiveFilters } from '@/features/area';
import { formatDistance } from '@/lib/format';
import {
  selectArea,
  selectStackErrorMessage,
  selectStackStatus,
  useAppDispatch,
  useAppSelector,
} from '@/store';
import { refresh } from '@/sync';
import { EmptyStateContent, IconIllustration } from '@/ui';

import { CardSkeleton } from './CardSkeleton';
import { RadiusIllustration } from './RadiusIllustration';
import { resolveSwipe } from './swipe';
import { useIsCompact } from './useIsCompact';

/** Shown while there is no card. A swipe down still undoes the last decision. */
export function StackPlaceholder({ onUndo }: { onUndo: () => void }) {
  const undoGesture = Gesture.Pan()
    .withTestId('placeholder-pan')
    .activeOffsetY(10)
    .runOnJS(true)
    .onEnd((drag, isSuccessful) => {
      if (isSuccessful && resolveSwipe(drag) === 'undo') onUndo();
    });

  return (
    <GestureDetector gesture={undoGesture}>
      <View testID="stack-placeholder" collapsable={false} className="flex-1 justify-center">
        <StatusContent />
      </View>
    </GestureDetector>
  );
}

function StatusContent() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectStackStatus);
  const errorMessage = useAppSelector(selectStackErrorMessage);
  const retryAction = {
    label: 'Try again',
    icon: 'refresh',
    onPress: () => void dispatch(refresh()),
  } as const;

  switch (status) {
    case 'empty':
      return <NoMoreProperties />;
    case 'catalogueEmpty':
      return (
        <EmptyStateContent
          illustration={<IconIllustration icon="hourglass-outline" />}
          title="No listings yet"
          message="No listings are loaded so far. They will appear here as soon as they are."
          action={{ ...retryAction, label: 'Check again' }}
        />
      );
    case 'offline':
      return (
        <EmptyStateContent
          illustration={<IconIllustration icon="cloud-offline-outline" />}
          title="You are offline"
          message="More properties will load when you reconnect. Your lists still work."
          action={retryAction}
        />
      );
    case 'error':
      return (
        <EmptyStateContent
          illustration={<IconIllustration icon="alert-circle-outline" />}
          title="Couldn’t load properties"
          message={errorMessage ?? ''}
          action={retryAction}
        />
      );
    default:
      return <CardSkeleton />;
  }
}

function NoMoreProperties() {
  const area = useAppSelector(selectArea);
  const isCompact = useIsCompact();
  const scope = `within ${formatDistance(area.radiusKm)} of ${area.cityName}`;
  return (
    <EmptyStateContent
      illustration={isCompact ? <IconIllustration icon="location" /> : <RadiusIllustration />}
      title="No more properties here"
      message={
        countActiveFilters(area) > 0
          ? `Nothing else matches your filters ${scope}. Loosen them, or look further.`
          : `You have seen everything ${scope}. Try looking a little further.`
      }
      action={{
        label: 'Widen radius',
        icon: 'expand-outline',
        onPress: () => router.navigate('/area'),
      }}
    />
  );
}
