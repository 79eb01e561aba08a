import { View } from 'react-native';

import { Screen, useTabBarClearance } from '@/ui';

import { Deck } from './Deck';
import { StackHeader } from './StackHeader';

export function StackScreen() {
  const paddingBottom = useTabBarClearance();
  return (
    <Screen>
      <View className="flex-1 overflow-hidden" style={{ paddingBottom }}>
        <StackHeader />
        <Deck />
      </View>
    </Screen>
  );
}
