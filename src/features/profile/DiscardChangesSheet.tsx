import { ConfirmationSheet } from '@/ui';

interface DiscardChangesSheetProps {
  isOpen: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({ isOpen, onDiscard, onClose }: DiscardChangesSheetProps) {
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title="Discard your changes?"
      message="The figures you have changed are not saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
