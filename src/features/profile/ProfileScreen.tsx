import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button, FormLayout, navigateBack, Screen, ScreenHeader, useShowToast } from '@/ui';

import { DiscardChangesSheet } from './DiscardChangesSheet';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileScreen() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { form, isDirty, save } = useProfileForm(() => setIsSaved(true));

  // Covers the header's button, Android's back button and the iOS back gesture.
  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // An effect, so that the guard above is lifted before the screen is left.
  useEffect(() => {
    if (!isSaved) return;
    showToast({ message: 'Financing profile saved' });
    navigateBack();
  }, [isSaved, showToast]);

  return (
    <Screen background="surface">
      <ScreenHeader title="Financing profile" />
      <FormLayout footer={<Button label="Save profile" onPress={save} />}>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
      </FormLayout>
      <DiscardChangesSheet
        isOpen={blockedAction !== null}
        onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
