import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Property } from '@/api';
import { PropertyPhoto } from '@/features/listing';
import { fixedColors, ThemeScope } from '@/theme';
import { IconButton } from '@/ui';

import { PhotoPager } from './PhotoPager';
import { PhotoCounter } from './PhotoPosition';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  property: Property;
  initialIndex: number;
  onClose: (viewedIndex: number) => void;
}

/** The photos at full screen, whole and zoomable. */
export function PhotoViewer({ property, initialIndex, onClose }: PhotoViewerProps) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const photoCount = property.photos.length;
  const closeViewer = () => onClose(index);

  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeViewer}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: fixedColors.photoViewer }}>
        <ThemeScope scheme="dark">
          <PhotoPager
            ref={pagerRef}
            photos={property.photos}
            height={height}
            initialIndex={initialIndex}
            isScrollEnabled={!isZoomed}
            onIndexChange={setIndex}
            renderPhoto={(photoIndex) => (
              <ZoomableView isZoomed={isZoomed} onZoomChange={setIsZoomed}>
                <PropertyPhoto property={property} photoIndex={photoIndex} contentFit="contain" />
              </ZoomableView>
            )}
          />
          <View className="absolute left-2" style={{ top: insets.top + 4 }}>
            <IconButton icon="close" label="Close photos" variant="photo" onPress={closeViewer} />
          </View>
          {photoCount > 1 && (
            <View
              className="absolute flex-row items-center gap-3 self-center"
              style={{ bottom: insets.bottom + 16 }}
            >
              <IconButton
                icon="chevron-back"
                label="Previous photo"
                variant="photo"
                disabled={isZoomed || index === 0}
                onPress={() => pagerRef.current?.prev()}
              />
              <PhotoCounter index={index} photoCount={photoCount} />
              <IconButton
                icon="chevron-forward"
                label="Next photo"
                variant="photo"
                disabled={isZoomed || index === photoCount - 1}
                onPress={() => pagerRef.current?.next()}
              />
            </View>
          )}
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
