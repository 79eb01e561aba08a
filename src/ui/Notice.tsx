import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  /** Set in bold before `message`, in the same paragraph. */
  title?: string;
  message: string;
}

/** A tinted message box. `children` go under the message, for an action. */
export function Notice({ tone, icon, title, message, children }: NoticeProps) {
  const { className, color } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'polite' : undefined}
      className={`flex-row items-center gap-3 rounded-control px-3.5 py-3 ${className}`}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 items-start">
        <Text variant="subhead" color={color}>
          {title && (
            <Text variant="subhead" weight="semibold" color={color}>
              {title}{' '}
            </Text>
          )}
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
