import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Goes back, or to the first screen when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

interface ScreenHeaderProps {
  title: string;
  /** `close` suits a screen that discards its edits on leaving. */
  exit?: 'back' | 'close';
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, exit = 'back' }: ScreenHeaderProps) {
  return (
    <View className="min-h-12 flex-row items-center pl-1 pr-12">
      {exit === 'back' ? (
        <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      ) : (
        <IconButton icon="close" label="Close" onPress={navigateBack} />
      )}
      <Text role="heading" variant="heading" numberOfLines={1} className="flex-1 text-center">
        {title}
      </Text>
    </View>
  );
}

/** The header of a top-level screen. `children` are its trailing actions. */
export function LargeHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="min-h-14 flex-row items-center justify-between gap-3 px-4">
      <Text role="heading" variant="title" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}
