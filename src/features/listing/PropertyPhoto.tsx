import { Image, type ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Property } from '@/api';
import { durations } from '@/theme';

import { PhotoPlaceholder } from './PhotoPlaceholder';

interface PropertyPhotoProps {
  property: Property;
  photoIndex?: number;
  isThumbnail?: boolean;
  contentFit?: ImageContentFit;
}

/** Fills its parent. A missing or failed photo shows the placeholder. */
export function PropertyPhoto({
  property,
  photoIndex = 0,
  isThumbnail = false,
  contentFit = 'cover',
}: PropertyPhotoProps) {
  const uri = property.photos[photoIndex];
  // The URI rather than a flag, because a list recycles this component for other properties.
  const [failedUri, setFailedUri] = useState<string>();

  if (uri === undefined || uri === failedUri) {
    return <PhotoPlaceholder type={property.type} isThumbnail={isThumbnail} />;
  }
  return (
    <View
      pointerEvents="none"
      className={`absolute inset-0 ${contentFit === 'cover' ? 'bg-track' : ''}`}
    >
      <Image
        source={{ uri }}
        recyclingKey={uri}
        accessibilityLabel=""
        contentFit={contentFit}
        cachePolicy="memory-disk"
        transition={durations.fast}
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
