import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { textFonts, useTheme } from '@/theme';
import { iconFonts, ToastProvider } from '@/ui';

import { RootNavigator } from './RootNavigator';
import { SyncStatusFrame } from './SyncStatusFrame';

export function RootLayout() {
  const { scheme, colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts({ ...textFonts, ...iconFonts });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  if (!isReady) return null;
  return (
    <ToastProvider>
      <BottomSheetModalProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <SyncStatusFrame>
          <RootNavigator />
        </SyncStatusFrame>
      </BottomSheetModalProvider>
    </ToastProvider>
  );
}
