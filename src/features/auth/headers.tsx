import { Image } from 'expo-image';
import { View } from 'react-native';

import { IconButton, navigateBack, Text } from '@/ui';
import logoMark from '@assets/brand/logo-mark.png';

export function BrandHeader() {
  return (
    <View className="h-11 flex-row items-center gap-2.5">
      <Image source={logoMark} accessibilityLabel="" style={{ width: 32, height: 32 }} />
      <Text variant="heading">Rendita</Text>
    </View>
  );
}

export function BackHeader() {
  return (
    <View className="-ml-3.5 items-start">
      <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
    </View>
  );
}
