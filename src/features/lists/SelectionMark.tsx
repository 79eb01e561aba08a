import { View } from 'react-native';

import { Icon } from '@/ui';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const colors = isSelected ? 'border-accent bg-accent' : 'border-muted bg-surface';
  return (
    <View
      className={`size-[22px] items-center justify-center rounded-full border-[1.5px] ${colors}`}
    >
      {isSelected && <Icon name="checkmark" size={15} color="on-accent" />}
    </View>
  );
}
