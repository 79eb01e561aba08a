import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAndroidBack } from './useAndroidBack';

interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  /** Must set `isOpen` to false. */
  onClose: () => void;
}

/**
 * A bottom sheet as high as its content. `children` mount when it opens and unmount once it has
 * closed. They render in a portal above the navigator, so they navigate with `router`.
 */
export function Sheet(props: SheetProps) {
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }
  return isMounted && <MountedSheet {...props} onDismiss={() => setIsMounted(false)} />;
}

function MountedSheet({
  title,
  isOpen,
  onClose,
  onDismiss,
  children,
}: SheetProps & { onDismiss: () => void }) {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  useAndroidBack(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={() => {
        if (isOpen) {
          onClose();
        }
        onDismiss();
      }}
      topInset={insets.top + 8}
      bottomInset={keyboardHeight}
      // Horizontal drags belong to the sliders and lists inside the sheet.
      activeOffsetY={[-10, 10]}
      failOffsetX={[-10, 10]}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose}>
          <View className="flex-row items-center border-b border-border pb-1.5 pl-4 pr-2.5">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label="Close" variant="inset" onPress={onClose} />
          </View>
          <View
            className="px-4 pt-4"
            style={{ paddingBottom: keyboardHeight > 0 ? 16 : Math.max(insets.bottom, 16) }}
          >
            {children}
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      pointerEvents="none"
      className="rounded-t-sheet bg-surface"
      style={[style, shadows.sheet]}
    />
  );
}

function SheetHandle() {
  return <View className="my-2 h-1 w-12 self-center rounded-full bg-border-strong" />;
}
