import { memo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import type { CarouselRef } from 'react-native-reanimated-carousel';

import type { Property } from '@/api';
import { PropertyPhoto, StatusBadges } from '@/features/listing';
import { Gradient } from '@/ui';

import { CONTENT_OVERLAP, useHeroHeight } from './heroLayout';
import { PhotoPager } from './PhotoPager';
import { PhotoPosition } from './PhotoPosition';
import { PhotoViewer } from './PhotoViewer';

/** The share of the scroll distance by which the photo lags behind the content. */
const PARALLAX_RATIO = 0.4;

interface HeroProps {
  property: Property;
  scrollOffset: SharedValue<number>;
}

/** The photo carousel at the top of the scroll view. It stretches when pulled down. */
export const Hero = memo(function Hero({ property, scrollOffset }: HeroProps) {
  const height = useHeroHeight();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photoCount = property.photos.length;

  const parallaxStyle = useAnimatedStyle(() => {
    const offset = isMotionReduced ? 0 : scrollOffset.get();
    // Scaling is about the centre, so half of the overscroll keeps both edges in place.
    return offset < 0
      ? { transform: [{ translateY: offset / 2 }, { scale: 1 - offset / height }] }
      : { transform: [{ translateY: Math.min(offset, height) * PARALLAX_RATIO }, { scale: 1 }] };
  });

  const closeViewer = (viewedIndex: number) => {
    pagerRef.current?.scrollTo({ index: viewedIndex, animated: false });
    setIndex(viewedIndex);
    setIsViewerOpen(false);
  };

  return (
    <View style={{ height, marginBottom: -CONTENT_OVERLAP }}>
      <Animated.View style={[StyleSheet.absoluteFill, parallaxStyle]}>
        {photoCount === 0 ? (
          <PropertyPhoto property={property} />
        ) : (
          <PhotoPager
            ref={pagerRef}
            photos={property.photos}
            height={height}
            onIndexChange={setIndex}
            renderPhoto={(photoIndex) => (
              <Pressable
                role="button"
                aria-label={`Photo ${photoIndex + 1} of ${photoCount}, view full screen`}
                className="flex-1"
                onPress={() => setIsViewerOpen(true)}
              >
                <PropertyPhoto property={property} photoIndex={photoIndex} />
              </Pressable>
            )}
          />
        )}
        <Gradient name="heroPhoto" direction="vertical" />
      </Animated.View>
      <View
        pointerEvents="none"
        className="absolute inset-x-4 flex-row items-end justify-between gap-3"
        style={{ bottom: CONTENT_OVERLAP + 12 }}
      >
        <StatusBadges property={property} />
        {photoCount > 1 && <PhotoPosition index={index} photoCount={photoCount} />}
      </View>
      {isViewerOpen && (
        <PhotoViewer property={property} initialIndex={index} onClose={closeViewer} />
      )}
    </View>
  );
});
