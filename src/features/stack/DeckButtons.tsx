import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations, shadows } from '@/theme';
import { Icon, Touchable } from '@/ui';

import type { SwipeDecision } from './swipe';
import { useIsCompact } from './useIsCompact';

/** The height of the button row, which toasts must clear. */
export const DECK_BUTTONS_HEIGHT = 72;

const BUTTON_CLASS_NAME = 'items-center justify-center rounded-full';
const SURFACE_CLASS_NAME = 'border border-card-border bg-surface';

interface DeckButtonsProps {
  deckProgress: SharedValue<number>;
  /** Undefined while there is no card to decide. */
  onDecide: ((decision: SwipeDecision) => void) | undefined;
  onUndo: () => void;
}

export function DeckButtons({ deckProgress, onDecide, onUndo }: DeckButtonsProps) {
  const size = useIsCompact() ? 'size-12' : 'size-[60px]';
  const progress = useDerivedValue(() =>
    withTiming(deckProgress.get(), { duration: durations.fast }),
  );
  const passStyle = useEmphasisStyle(progress, -1);
  const likeStyle = useEmphasisStyle(progress, 1);

  return (
    <View className="flex-row items-center justify-center gap-6">
      <Animated.View style={passStyle}>
        <Touchable
          aria-label="Pass"
          disabled={!onDecide}
          onPress={() => onDecide?.('pass')}
          pressedScale={0.9}
          className={`${BUTTON_CLASS_NAME} ${SURFACE_CLASS_NAME} ${size}`}
          style={shadows.card}
        >
          <Icon name="close" size={30} />
        </Touchable>
      </Animated.View>
      <Touchable
        aria-label="Undo"
        onPress={onUndo}
        pressedScale={0.9}
        className={`${BUTTON_CLASS_NAME} ${SURFACE_CLASS_NAME} size-11`}
        style={shadows.card}
      >
        <Icon name="arrow-undo" size={20} />
      </Touchable>
      <Animated.View style={likeStyle}>
        <Touchable
          aria-label="Like"
          disabled={!onDecide}
          onPress={() => onDecide?.('like')}
          pressedScale={0.9}
          className={`${BUTTON_CLASS_NAME} bg-accent ${size}`}
          style={shadows.accent}
        >
          <Icon name="heart" size={28} color="on-accent" />
        </Touchable>
      </Animated.View>
    </View>
  );
}

/** Grows the button as the card moves in `direction`, and fades it as the card moves away. */
function useEmphasisStyle(progress: SharedValue<number>, direction: 1 | -1) {
  return useAnimatedStyle(() => {
    const emphasis = progress.get() * direction;
    return {
      opacity: 1 + Math.min(emphasis, 0) * 0.55,
      transform: [{ scale: 1 + Math.max(emphasis, 0) * 0.12 }],
    };
  });
}
