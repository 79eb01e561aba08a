import { type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

import type { Definition } from './definitions';
import { DefinitionsButton } from './DefinitionsButton';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** The terms that the section uses, opened from a button beside the title. */
  definitions?: Definition[];
  /** Shown at the end of the title's line, or under it when both do not fit. */
  accessory?: ReactNode;
}

export function Section({ title, definitions, accessory, children }: SectionProps) {
  return (
    <View role="region" aria-label={title} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <View className="min-h-11 flex-row items-center">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {definitions && <DefinitionsButton title={title} definitions={definitions} />}
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}

export function SectionDivider() {
  return <View className="mb-3 mt-6 h-px bg-border" />;
}
