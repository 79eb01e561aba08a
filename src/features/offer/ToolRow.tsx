import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Sheet, Text, Touchable } from '@/ui';

interface ToolRowProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle: string;
  /** The tool's main figure, when it has one. */
  value?: string;
}

/** A row that opens `children` in a sheet with the same title. */
export function ToolRow({ icon, title, subtitle, value, children }: ToolRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        className="min-h-[62px] flex-row items-center gap-3 py-2"
        pressedScale={0.985}
        onPress={() => setIsOpen(true)}
      >
        <View className="size-9 items-center justify-center rounded-tile bg-accent-tint">
          <Icon name={icon} size={20} color="accent" />
        </View>
        <View className="flex-1">
          <Text variant="callout" weight="medium">
            {title}
          </Text>
          <Text variant="footnote" color="muted">
            {subtitle}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          {value && (
            <Text variant="callout" weight="semibold" tabular>
              {value}
            </Text>
          )}
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
      </Touchable>
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}
