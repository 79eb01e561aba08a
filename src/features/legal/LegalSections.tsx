import { View } from 'react-native';

import { Icon, Text } from '@/ui';

import type { LegalSection } from './types';

interface LegalSectionsProps {
  summary: string;
  sections: LegalSection[];
}

export function LegalSections({ summary, sections }: LegalSectionsProps) {
  return (
    <View className="gap-6">
      <Text weight="medium">{summary}</Text>
      {sections.map(({ icon, title, paragraphs }) => (
        <View key={title} className="flex-row gap-3">
          <View className="size-9 items-center justify-center rounded-tile bg-accent-tint">
            <Icon name={icon} size={20} color="accent" />
          </View>
          <View className="flex-1 gap-1.5 pt-1.5">
            <Text role="heading" weight="semibold">
              {title}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="callout" color="secondary">
                {paragraph}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
