import { View } from 'react-native';

import { shadows } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
  /** Signals that the option holds something new. */
  hasDot?: boolean;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-track">
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface SegmentProps {
  option: SegmentOption<string>;
  isSelected: boolean;
  onPress: () => void;
}

function Segment({ option, isSelected, onPress }: SegmentProps) {
  const color = isSelected ? 'primary' : 'secondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className="p-[3px]"
      containerStyle={{ flex: 1 }}
      onPress={onPress}
    >
      <View
        className={`min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-[11px] px-1 ${isSelected ? 'bg-raised' : ''}`}
        style={isSelected && shadows.card}
      >
        {option.icon && (
          <Icon name={option.icon} size={16} color={isSelected ? 'accent' : 'secondary'} />
        )}
        <Text
          variant="subhead"
          weight="semibold"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {option.label}
        </Text>
        {option.count !== undefined && (
          <Text variant="subhead" color={color} tabular>
            {option.count}
          </Text>
        )}
        {option.hasDot && <View className="size-2 rounded-full bg-accent" />}
      </View>
    </Touchable>
  );
}
