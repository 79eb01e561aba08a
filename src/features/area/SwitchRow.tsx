import { Switch, View } from 'react-native';

import { useTheme } from '@/theme';
import { Icon, type IconName, Text } from '@/ui';

interface SwitchRowProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, icon, isOn, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View className="min-h-[52px] flex-row items-center gap-3">
      <Icon name={icon} color="secondary" />
      <Text className="flex-1" aria-hidden suppressHighlighting onPress={() => onChange(!isOn)}>
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        hitSlop={10}
        trackColor={{ false: colors['border-strong'], true: colors.accent }}
        thumbColor={colors['on-photo']}
        ios_backgroundColor={colors['border-strong']}
      />
    </View>
  );
}
