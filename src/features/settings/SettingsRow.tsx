import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme';
import { Icon, type IconName, Text, Touchable } from '@/ui';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  /** A `link` opens a screen or a sheet, and shows a chevron. */
  kind?: 'link' | 'action' | 'destructive';
  isLoading?: boolean;
  onPress: () => void;
}

export function SettingsRow(props: SettingsRowProps) {
  const { icon, label, value, kind = 'link', isLoading = false, onPress } = props;
  const { colors } = useTheme();
  const isDestructive = kind === 'destructive';
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isLoading}
      className="min-h-[50px] flex-row items-center gap-3 px-4 py-2"
      pressedScale={0.985}
      onPress={onPress}
    >
      <Icon name={icon} color={isDestructive ? 'danger' : 'secondary'} />
      <Text color={isDestructive ? 'danger' : 'primary'} className={value ? '' : 'flex-1'}>
        {label}
      </Text>
      {value && (
        <Text variant="callout" color="muted" numberOfLines={2} className="flex-1 text-right">
          {value}
        </Text>
      )}
      {kind === 'link' && <Icon name="chevron-forward" size={18} color="muted" />}
      {isLoading && <ActivityIndicator color={colors.accent} aria-hidden />}
    </Touchable>
  );
}
