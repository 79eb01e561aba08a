import { View } from 'react-native';

import { Text, TextButton } from '@/ui';

interface AlternativeLinkProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** The line under a form that leads to the other form. */
export function AlternativeLink({ question, label, onPress }: AlternativeLinkProps) {
  return (
    <View className="-mt-1.5 flex-row flex-wrap items-center justify-center gap-x-1.5">
      <Text variant="callout" color="secondary">
        {question}
      </Text>
      <TextButton label={label} onPress={onPress} />
    </View>
  );
}
