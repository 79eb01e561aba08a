import type { ReactElement, Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

const DRAG_THRESHOLD = 10;
/** The visible photo and its two neighbours. */
const MOUNTED_PHOTO_COUNT = 3;

interface PhotoPagerProps {
  ref: Ref<CarouselRef>;
  photos: string[];
  height: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
  renderPhoto: (index: number) => ReactElement;
  onIndexChange: (index: number) => void;
}

/** Leaves vertical drags to the enclosing scroll view. */
function restrictToHorizontalDrags(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
  gesture.failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
  gesture.maxPointers(1);
  gesture.config.touchAction = 'pan-y';
}

/** Pages through `photos` at the full width of the window. */
export function PhotoPager({
  ref,
  photos,
  height,
  initialIndex = 0,
  isScrollEnabled = true,
  renderPhoto,
  onIndexChange,
}: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  return (
    <Carousel
      ref={ref}
      data={photos}
      defaultIndex={initialIndex}
      loop={false}
      scrollEnabled={isScrollEnabled && photos.length > 1}
      renderWindowSize={MOUNTED_PHOTO_COUNT}
      style={{ width, height }}
      onConfigurePanGesture={restrictToHorizontalDrags}
      onSnapToItem={onIndexChange}
      renderItem={({ index }) => renderPhoto(index)}
    />
  );
}
