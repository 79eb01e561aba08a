import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { useAppDispatch } from '@/store';
import { deleteAccount } from '@/sync';
import { Button, Icon, type IconName, Notice, Sheet, Text } from '@/ui';

import { SettingsRow } from './SettingsRow';

const DELETED_DATA: { icon: IconName; label: string }[] = [
  { icon: 'heart-outline', label: 'Your likes and passes' },
  { icon: 'create-outline', label: 'Your own figures and notes' },
  { icon: 'calculator-outline', label: 'Your financing profile and search area' },
  { icon: 'mail-outline', label: 'Your email address and sign-in' },
];

export function DeleteAccountRow({ email }: { email: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isFinalStep, setIsFinalStep] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function openSheet(): void {
    setIsFinalStep(false);
    setIsSheetOpen(true);
  }

  return (
    <>
      <SettingsRow
        icon="trash-outline"
        label="Delete account"
        kind="destructive"
        onPress={openSheet}
      />
      <Sheet
        title={isFinalStep ? 'This can’t be undone' : 'Delete your account?'}
        isOpen={isSheetOpen}
        onClose={closeSheet}
      >
        {isFinalStep ? (
          <FinalStep email={email} onCancel={closeSheet} />
        ) : (
          <ConsequencesStep onContinue={() => setIsFinalStep(true)} onCancel={closeSheet} />
        )}
      </Sheet>
    </>
  );
}

function ConsequencesStep(props: { onContinue: () => void; onCancel: () => void }) {
  return (
    <View className="gap-4">
      <View className="gap-3 rounded-control bg-inset p-4">
        {DELETED_DATA.map(({ icon, label }) => (
          <View key={label} className="flex-row items-center gap-3">
            <Icon name={icon} size={20} color="secondary" />
            <Text variant="callout" className="flex-1">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="callout" color="secondary">
        All of this is erased from this phone at once, and from our server within 30 days. To keep a
        copy, export your data first.
      </Text>
      <View className="gap-2">
        <Button label="Continue" variant="danger" onPress={props.onContinue} />
        <Button label="Cancel" variant="outline" onPress={props.onCancel} />
      </View>
    </View>
  );
}

function FinalStep({ email, onCancel }: { email: string; onCancel: () => void }) {
  const dispatch = useAppDispatch();
  const deletion = useAsyncAction(() => dispatch(deleteAccount()));
  const isPending = deletion.status === 'pending';

  return (
    <View className="gap-4">
      <Text color="secondary">
        The account <Text weight="semibold">{email}</Text> will be deleted for good, and signed out
        on every device.
      </Text>
      {deletion.status === 'failed' && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title="Deletion failed."
          message={getErrorMessage(deletion.error)}
        />
      )}
      {/* In the reverse order of the first step, so that a double tap cannot delete. */}
      <View className="gap-2">
        <Button label="Keep my account" variant="outline" disabled={isPending} onPress={onCancel} />
        <Button
          label="Delete for good"
          variant="danger"
          isLoading={isPending}
          onPress={() => deletion.run()}
        />
      </View>
    </View>
  );
}
