import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/ui';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2">
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        color="muted"
        className="px-1 uppercase"
        style={{ letterSpacing: 0.6 }}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A titled card with a separator between its rows. */
export function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <SettingsSection title={title}>
      <Card>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <View className="ml-[50px] h-px bg-border" />}
            {row}
          </>
        ))}
      </Card>
    </SettingsSection>
  );
}
