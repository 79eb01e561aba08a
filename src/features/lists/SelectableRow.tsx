import { View } from 'react-native';

import { describeForScreenReader } from '@/features/listing';
import type { ListItem } from '@/store';
import { useTheme } from '@/theme';
import { Card, Touchable } from '@/ui';

import { ListRowContent } from './ListRowContent';
import { SelectionMark } from './SelectionMark';

interface SelectableRowProps {
  item: ListItem;
  isSelected: boolean;
  onToggle: (propertyId: string) => void;
}

/** A liked property while the user picks those to compare. */
export function SelectableRow({ item, isSelected, onToggle }: SelectableRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={describeForScreenReader(item.property, item.metrics)}
      pressedScale={0.985}
      className="mx-4 mb-3"
      onPress={() => onToggle(item.property.id)}
    >
      <Card
        style={
          isSelected && {
            borderColor: colors.accent,
            boxShadow: `0px 0px 0px 1px ${colors.accent}`,
          }
        }
      >
        <ListRowContent item={item} listName="like" />
        <View className="absolute left-4 top-4">
          <SelectionMark isSelected={isSelected} />
        </View>
      </Card>
    </Touchable>
  );
}
