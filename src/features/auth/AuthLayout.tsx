import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectIsOnline, useAppSelector } from '@/store';
import { fixedColors, ThemeScope } from '@/theme';
import { Gradient, Text } from '@/ui';
import welcomeImage from '@assets/brand/welcome.webp';

/** Keeps the control after the focused field above the keyboard too. */
const FOCUSED_FIELD_MARGIN = 104;
/** Below this width the display size would wrap the headline onto a third line. */
const DISPLAY_TITLE_MIN_WIDTH = 375;

const { welcomeBackground } = fixedColors;
/** Eased, since a linear fade shows a band where it ends. */
const FADE_COLORS = [
  `${welcomeBackground}00`,
  `${welcomeBackground}59`,
  `${welcomeBackground}D9`,
  welcomeBackground,
] as const;

interface AuthLayoutProps extends PropsWithChildren {
  header: ReactNode;
  title: string;
}

/** The frame of the signed-out screens: always dark, with the form under the illustration. */
export function AuthLayout({ header, title, children }: AuthLayoutProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <ThemeScope scheme="dark">
      {/* Offline, the status bar is on the offline strip, which follows the app's theme. */}
      {isFocused && isOnline && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.background}
        contentContainerStyle={styles.content}
      >
        <View className="-mb-4 grow px-6 pb-12" style={{ paddingTop: Math.max(insets.top, 8) }}>
          <Illustration />
          {header}
          <Text role="heading" variant={width < DISPLAY_TITLE_MIN_WIDTH ? 'title' : 'display'}>
            {title}
          </Text>
        </View>
        <View className="gap-3 px-6" style={{ paddingBottom: Math.max(insets.bottom, 12) }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </ThemeScope>
  );
}

/** Fades out where its parent ends, so the form is legible whatever height it leaves. */
function Illustration() {
  return (
    <View pointerEvents="none" aria-hidden style={StyleSheet.absoluteFill}>
      <View style={styles.clip}>
        <View style={styles.overlayFrame}>
          <Image source={welcomeImage} accessibilityLabel="" style={styles.image} />
          <Gradient name="welcomePhoto" direction="vertical" />
        </View>
      </View>
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: welcomeBackground },
  content: { flexGrow: 1 },
  // Ends under the fade, since two edges on the same fractional pixel leave a visible line.
  clip: { flex: 1, marginBottom: 2, overflow: 'hidden' },
  overlayFrame: { width: '100%', aspectRatio: 390 / 844 },
  image: { width: '100%', aspectRatio: 1170 / 2000 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 88 },
});
