import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { Property } from '@/api';
import { describeProperty } from '@/features/listing';
import { formatEuros } from '@/lib/format';
import { IconButton, navigateBack, Text } from '@/ui';

import { CONTENT_OVERLAP, useHeroHeight } from './photos/heroLayout';
import { findMainUrl } from './sources/sources';
import { useOpenListing } from './sources/useOpenListing';

const BAR_HEIGHT = 52;
const FADE_DISTANCE = 72;
/** The opacity of the bar from which its content is drawn for a plain background. */
const SOLID_OPACITY = 0.5;

interface DetailHeaderProps {
  property: Property;
  scrollOffset: SharedValue<number>;
}

/** Two discs over the photo, which become a solid bar as the content reaches them. */
export const DetailHeader = memo(function DetailHeader(props: DetailHeaderProps) {
  const { property, scrollOffset } = props;
  const topInset = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  const openListing = useOpenListing();
  const [isSolid, setIsSolid] = useState(false);
  const fadeEnd = useHeroHeight() - CONTENT_OVERLAP - topInset - BAR_HEIGHT;

  const opacity = useDerivedValue(() =>
    interpolate(scrollOffset.get(), [fadeEnd - FADE_DISTANCE, fadeEnd], [0, 1], 'clamp'),
  );
  useAnimatedReaction(
    () => opacity.get() > SOLID_OPACITY,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold !== (wasPastThreshold ?? false)) {
        scheduleOnRN(setIsSolid, isPastThreshold);
      }
    },
  );
  const barStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // The offline strip takes the top inset, and the status bar with it.
  const isPhotoUnderStatusBar = isFocused && !isSolid && topInset > 0;
  const buttonVariant = isSolid ? 'plain' : 'photo';
  const url = findMainUrl(property.sourceRefs);
  return (
    <View
      pointerEvents={isSolid ? 'auto' : 'box-none'}
      className="absolute inset-x-0 top-0 z-10 flex-row items-center justify-between px-2"
      style={{ height: topInset + BAR_HEIGHT, paddingTop: topInset }}
    >
      {isPhotoUnderStatusBar && <StatusBar style="light" />}
      <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, barStyle]}>
        <View
          className="flex-1 items-center justify-center border-b border-border bg-surface px-14"
          style={{ paddingTop: topInset }}
        >
          {isSolid && <HeaderTitle property={property} />}
        </View>
      </Animated.View>
      <IconButton icon="chevron-back" label="Back" variant={buttonVariant} onPress={navigateBack} />
      {url !== undefined && (
        <IconButton
          icon="open-outline"
          label="Open in browser"
          variant={buttonVariant}
          onPress={() => openListing(url)}
        />
      )}
    </View>
  );
});

function HeaderTitle({ property }: { property: Property }) {
  return (
    <>
      <Text variant="callout" weight="semibold" tabular>
        {formatEuros(property.price)}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {describeProperty(property)}
      </Text>
    </>
  );
}
