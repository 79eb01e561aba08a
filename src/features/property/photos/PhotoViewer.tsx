import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { Property } from '@/api';
import { PropertyPhoto } from '@/features/listing';
import { fixedColors } from '@/theme';
import { IconButton } from '@/ui';

import { PhotoPager } from './PhotoPager';
import { PhotoCounter } from './PhotoPosition';
import { ZoomableView } from './ZoomableView';

const TOP_CONTROLS_STYLE = { position: 'absolute', top: 4, left: 8 } as const;
const BOTTOM_CONTROLS_STYLE = { position: 'absolute', bottom: 16, alignSelf: 'center' } as const;

interface PhotoViewerProps {
  property: Property;
  initialIndex: number;
  onClose: (viewedIndex: number) => void;
}

/** The photos at full screen, whole and zoomable. */
export function PhotoViewer({ property, initialIndex, onClose }: PhotoViewerProps) {
  const { height } = useWindowDimensions();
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
      {/* A modal is a separate window, with a gesture root and safe area of its own. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: fixedColors.photoViewer }}>
        <SafeAreaProvider>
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
          <SafeAreaView edges={['top']} style={TOP_CONTROLS_STYLE}>
            <IconButton icon="close" label="Close photos" variant="photo" onPress={closeViewer} />
          </SafeAreaView>
          {photoCount > 1 && (
            <SafeAreaView edges={['bottom']} style={BOTTOM_CONTROLS_STYLE}>
              <View className="flex-row items-center gap-3">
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
            </SafeAreaView>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
