import { View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that loses something. */
export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const { isOpen, title, message, confirmLabel, cancelLabel, onConfirm, onClose } = props;
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <Text color="secondary">{message}</Text>
      <View className="mt-5 gap-2">
        <Button
          label={confirmLabel}
          variant="danger"
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button label={cancelLabel} variant="outline" onPress={onClose} />
      </View>
    </Sheet>
  );
}
