import { useLayoutEffect, useRef } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { describeForScreenReader, openDetail } from '@/features/listing';
import { decide, type ListItem, type ListName, undoDecision, useAppDispatch } from '@/store';
import { type ColorRole, fixedColors, useTheme } from '@/theme';
import { Card, Icon, type IconName, playHaptic, Text, Touchable, useShowToast } from '@/ui';

import { ListRowContent } from './ListRowContent';

const ROW_ACTIONS = {
  none: { label: 'Clear', icon: 'arrow-undo', confirmation: 'Decision cleared' },
  like: { label: 'Like', icon: 'heart', confirmation: 'Moved to Likes' },
  pass: { label: 'Pass', icon: 'close', confirmation: 'Moved to Passed' },
} as const;

/** Opens Detail on a tap. A swipe left offers to clear the decision or to reverse it. */
export function SwipeableRow({ item, listName }: { item: ListItem; listName: ListName }) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const propertyId = item.property.id;
  const otherListName = listName === 'like' ? 'pass' : 'like';

  // The list recycles this row, which must not show another property with its actions open.
  useLayoutEffect(() => swipeableRef.current?.reset(), [propertyId]);

  function changeDecision(value: keyof typeof ROW_ACTIONS) {
    dispatch(decide(propertyId, value));
    playHaptic('medium');
    showToast({
      message: ROW_ACTIONS[value].confirmation,
      action: { label: 'Undo', onPress: () => dispatch(undoDecision(propertyId)) },
    });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    changeDecision(nativeEvent.actionName === 'none' ? 'none' : otherListName);
  }

  const renderActions = () => (
    <View className="flex-row gap-2 pr-4">
      <RowAction
        {...ROW_ACTIONS.none}
        backgroundColor={colors.track}
        color="primary"
        onPress={() => changeDecision('none')}
      />
      <RowAction
        {...ROW_ACTIONS[otherListName]}
        backgroundColor={fixedColors[otherListName]}
        color="on-photo"
        onPress={() => changeDecision(otherListName)}
      />
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderActions}
      overshootRight={false}
      containerStyle={{ overflow: 'visible', marginBottom: 12 }}
      childrenContainerStyle={{ paddingHorizontal: 16 }}
    >
      <Touchable
        testID="list-row"
        aria-label={describeForScreenReader(item.property, item.metrics)}
        accessibilityActions={(['none', otherListName] as const).map((name) => ({
          name,
          label: ROW_ACTIONS[name].label,
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        pressedScale={0.985}
        onPress={() => openDetail(propertyId)}
      >
        <Card>
          <ListRowContent item={item} listName={listName} />
        </Card>
      </Touchable>
    </Swipeable>
  );
}

interface RowActionProps {
  label: string;
  icon: IconName;
  backgroundColor: string;
  color: ColorRole;
  onPress: () => void;
}

function RowAction({ label, icon, backgroundColor, color, onPress }: RowActionProps) {
  return (
    <Touchable
      className="w-[68px] flex-1 items-center justify-center gap-1.5 rounded-control"
      style={{ backgroundColor }}
      onPress={onPress}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="footnote" weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
