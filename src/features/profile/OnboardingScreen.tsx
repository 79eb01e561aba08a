import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { completeOnboarding, useAppDispatch } from '@/store';
import { Button, FormLayout, LargeHeader, Screen, Text, TextButton } from '@/ui';

import { DiscardChangesSheet } from './DiscardChangesSheet';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const finishOnboarding = () => dispatch(completeOnboarding());
  const { form, isDirty, save } = useProfileForm(finishOnboarding);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);

  function confirmSkip(): void {
    Keyboard.dismiss();
    setIsDiscardSheetOpen(true);
  }

  return (
    <Screen background="surface">
      <LargeHeader title="Your financing">
        <TextButton label="Skip" onPress={isDirty ? confirmSkip : finishOnboarding} />
      </LargeHeader>
      <FormLayout footer={<Button label="Save and start swiping" onPress={save} />}>
        <Text variant="subhead" color="secondary">
          Every cash flow is worked out from these figures. You can change them at any time.
        </Text>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
      </FormLayout>
      <DiscardChangesSheet
        isOpen={isDiscardSheetOpen}
        onDiscard={finishOnboarding}
        onClose={() => setIsDiscardSheetOpen(false)}
      />
    </Screen>
  );
}
