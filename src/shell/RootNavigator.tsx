import { Stack } from 'expo-router';

import { selectIsOnboarded, selectUser, useAppSelector } from '@/store';
import { useTheme } from '@/theme';

/** The session decides which routes exist, so no screen redirects after a sign-in or a sign-out. */
export function RootNavigator() {
  const { colors } = useTheme();
  const isSignedIn = useAppSelector((state) => selectUser(state) !== null);
  const isOnboarded = useAppSelector(selectIsOnboarded);

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Protected guard={isSignedIn && isOnboarded}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="property/[id]" />
        <Stack.Screen name="compare" />
        <Stack.Screen name="area" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="profile" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !isOnboarded}>
        <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        <Stack.Screen name="create-account" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
    </Stack>
  );
}
