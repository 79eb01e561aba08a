import { View } from 'react-native';

import { Icon, type IconName, Text, TextButton } from '@/ui';

export interface MapMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** The content of a card that explains why properties are missing. */
export function MapMessage({ icon, title, message, action }: MapMessageProps) {
  return (
    <View className="flex-row gap-3 px-3.5 pt-3.5" aria-live="polite">
      <View className="size-10 items-center justify-center rounded-full bg-accent-tint">
        <Icon name={icon} size={20} color="accent" />
      </View>
      <View className={`flex-1 items-start ${action ? '' : 'pb-3.5'}`}>
        <Text variant="callout" weight="semibold">
          {title}
        </Text>
        <Text variant="footnote" color="secondary">
          {message}
        </Text>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}
