import { useState } from 'react';
import { View } from 'react-native';

import { DISCLAIMER_SUMMARY, DisclaimerText } from '@/features/legal';
import { Button, Sheet, Text, TextButton } from '@/ui';

interface DisclaimerSheetProps {
  isOpen: boolean;
  onAccept: () => void;
  onClose: () => void;
}

/** The full text expands in place, since a pushed screen would open under the sheet. */
export function DisclaimerSheet({ isOpen, onAccept, onClose }: DisclaimerSheetProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Sheet title="Before you start" isOpen={isOpen} onClose={onClose}>
      {isExpanded ? (
        <DisclaimerText />
      ) : (
        <View className="-mb-2 items-start">
          <Text>{DISCLAIMER_SUMMARY}</Text>
          <TextButton label="Full disclaimer" onPress={() => setIsExpanded(true)} />
        </View>
      )}
      <Button
        label="Accept and create account"
        containerStyle={{ marginTop: 20 }}
        onPress={onAccept}
      />
    </Sheet>
  );
}
