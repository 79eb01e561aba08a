import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { springs } from '@/theme';

const DOUBLE_TAP_SCALE = 2.5;
const MAXIMUM_SCALE = 4;
const TAP_TOLERANCE = 10;

interface ZoomableViewProps extends PropsWithChildren {
  /** Enables panning, which would otherwise take the pager's drags. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Fills the window. A pinch or a double tap zooms `children`, and a drag then pans them. */
export function ZoomableView({ isZoomed, onZoomChange, children }: ZoomableViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const clampOffset = (offset: number, size: number) => {
    'worklet';
    const limit = (size * Math.max(scale.get() - 1, 0)) / 2;
    return clamp(offset, -limit, limit);
  };

  const pinch = Gesture.Pinch()
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAXIMUM_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_TOLERANCE)
    .onEnd((event) => {
      if (!isZoomed) {
        // These offsets keep the tapped point under the finger.
        offsetX.set((width / 2 - event.x) * (DOUBLE_TAP_SCALE - 1));
        offsetY.set((height / 2 - event.y) * (DOUBLE_TAP_SCALE - 1));
      }
      scale.set(withSpring(isZoomed ? 1 : DOUBLE_TAP_SCALE, springs.standard));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View pointerEvents="none" style={[{ flex: 1 }, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
