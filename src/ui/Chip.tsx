import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role: 'radio' | 'checkbox';
  icon?: IconName;
}

/** A selectable pill, 36 points high inside a 44-point target. */
export function Chip({ label, isSelected, onPress, role, icon }: ChipProps) {
  const color = isSelected ? 'accent' : 'primary';
  const colorClassName = isSelected ? 'border-accent bg-accent-tint' : 'border-border-strong';
  return (
    <Touchable role={role} aria-checked={isSelected} className="py-1" onPress={onPress}>
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${colorClassName}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="subhead" weight="medium" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
