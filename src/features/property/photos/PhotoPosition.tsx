import { View } from 'react-native';

import { Badge } from '@/ui';

const MAXIMUM_DOT_COUNT = 8;

interface PhotoPositionProps {
  index: number;
  photoCount: number;
}

export function PhotoCounter({ index, photoCount }: PhotoPositionProps) {
  return <Badge tone="photo" label={`${index + 1} / ${photoCount}`} />;
}

/** Page dots, or a counter where there would be too many dots to read. */
export function PhotoPosition({ index, photoCount }: PhotoPositionProps) {
  if (photoCount > MAXIMUM_DOT_COUNT) {
    return <PhotoCounter index={index} photoCount={photoCount} />;
  }
  return (
    <View aria-hidden className="h-7 flex-row items-center gap-[5px]">
      {Array.from({ length: photoCount }, (_, dotIndex) => (
        <View
          key={dotIndex}
          className={`h-[5px] rounded-full bg-on-photo ${dotIndex === index ? 'w-4' : 'w-[5px] opacity-60'}`}
        />
      ))}
    </View>
  );
}
