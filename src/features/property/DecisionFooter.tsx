import { memo } from 'react';
import { View } from 'react-native';

import {
  decide,
  type ListName,
  selectDecisionValue,
  useAppDispatch,
  useAppSelector,
} from '@/store';
import { Button, Footer, playHaptic, useShowToast } from '@/ui';

import { useIsNarrow } from './useIsNarrow';

const LIST_TITLES: Record<ListName, string> = { like: 'Likes', pass: 'Passed' };

/** Shows the current decision. Pressing its button again clears it. */
export const DecisionFooter = memo(function DecisionFooter({ propertyId }: { propertyId: string }) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isNarrow = useIsNarrow();
  const currentValue = useAppSelector((state) => selectDecisionValue(state, propertyId));
  const isLiked = currentValue === 'like';
  const isPassed = currentValue === 'pass';

  const toggleDecision = (value: ListName) => {
    const isClearing = value === currentValue;
    playHaptic('medium');
    dispatch(decide(propertyId, isClearing ? 'none' : value));
    showToast({
      message: `${isClearing ? 'Removed from' : 'Added to'} ${LIST_TITLES[value]}`,
      bottomOffset: 12,
    });
  };

  return (
    <Footer>
      <View className="flex-row gap-3">
        <Button
          label={isPassed ? 'Passed' : 'Pass'}
          icon={isPassed ? 'checkmark' : 'close'}
          variant={isPassed ? 'inverse' : 'outline'}
          containerStyle={{ flex: 1 }}
          onPress={() => toggleDecision('pass')}
        />
        <Button
          label={isLiked ? 'Liked' : 'Like'}
          icon={isLiked ? 'checkmark' : 'heart'}
          variant={isLiked ? 'tinted' : 'primary'}
          containerStyle={{ flex: isNarrow ? 1 : 1.7 }}
          onPress={() => toggleDecision('like')}
        />
      </View>
    </Footer>
  );
});
