import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { durations, shadows } from '@/theme';

import { useTabBarClearance } from './tabBarLayout';
import { Text } from './Text';
import { TextButton } from './TextButton';

const DURATION_MS = 2600;
const DURATION_WITH_ACTION_MS = 5000;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Extra distance from the bottom, to clear a screen's own controls above the tab bar. */
  bottomOffset?: number;
}

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time; a new one replaces the current one. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useShowToast requires a ToastProvider ancestor.');
  }
  return showToast;
}

function Toast(props: ToastContent & { onDismiss: () => void }) {
  const { message, action, bottomOffset = 0, onDismiss } = props;
  const bottom = useTabBarClearance() + bottomOffset;
  return (
    <Animated.View
      entering={FadeInDown.duration(durations.standard)}
      pointerEvents={action ? 'box-none' : 'none'}
      style={{ position: 'absolute', left: 16, right: 16, bottom, alignItems: 'center' }}
    >
      <View
        role="status"
        className="min-h-12 max-w-full flex-row items-center gap-4 rounded-control bg-primary px-4"
        style={shadows.floating}
      >
        <Text variant="subhead" weight="medium" color="inverse" className="shrink py-3">
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="accent-tint"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}
