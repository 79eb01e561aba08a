import { memo, useState } from 'react';
import { View } from 'react-native';

import { Icon, Sheet, Text, Touchable } from '@/ui';

import type { Definition } from './definitions';

interface DefinitionsButtonProps {
  title: string;
  definitions: Definition[];
}

export const DefinitionsButton = memo(function DefinitionsButton({
  title,
  definitions,
}: DefinitionsButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Explain: ${title}`}
        className="size-11 items-center justify-center"
        containerStyle={{ marginLeft: -6, marginRight: -12 }}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="information-circle-outline" size={19} color="muted" />
      </Touchable>
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View className="gap-4">
          {definitions.map(({ term, meaning }) => (
            <View key={term} accessible>
              <Text variant="callout" weight="semibold">
                {term}
              </Text>
              <Text variant="subhead" color="secondary">
                {meaning}
              </Text>
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
});
