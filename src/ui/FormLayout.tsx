import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FOOTER_PADDING = 12;
/** Leaves room for the error message under the focused field. */
const FOCUSED_FIELD_MARGIN = 48;

/** The actions at the bottom of a screen, above the home indicator. */
export function Footer(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4"
      style={{ paddingTop: FOOTER_PADDING, paddingBottom: Math.max(insets.bottom, FOOTER_PADDING) }}
      {...props}
    />
  );
}

/** Scrolls its fields clear of the keyboard, and keeps `footer` just above it. */
export function FormLayout({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
      >
        <View className="px-4 pb-6">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: Math.max(insets.bottom - FOOTER_PADDING, 0) }}>
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}
