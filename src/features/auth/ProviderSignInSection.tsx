import { useState } from 'react';
import { View } from 'react-native';

import { hasErrorCode } from '@/api';
import { useAsyncAction } from '@/lib/useAsyncAction';
import type { ProviderSignIn } from '@/services/providerSignIn';
import { selectIsOnline, useAppDispatch, useAppSelector } from '@/store';
import { signInWithIdToken } from '@/sync';
import { Button, Text } from '@/ui';

import { DisclaimerSheet } from './DisclaimerSheet';
import { RequestErrorNotice } from './RequestErrorNotice';

/** A first sign-in creates an account, so the server asks for the disclaimer's acceptance. */
export function ProviderSignInSection({ requestIdToken }: { requestIdToken: ProviderSignIn }) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [newUserIdToken, setNewUserIdToken] = useState<string | null>(null);

  const signIn = useAsyncAction(async (acceptedIdToken: string | null) => {
    const idToken = acceptedIdToken ?? (await requestIdToken());
    if (idToken === null) return;
    try {
      await dispatch(signInWithIdToken({ idToken, disclaimerAccepted: acceptedIdToken !== null }));
    } catch (error) {
      if (!hasErrorCode(error, 'disclaimer_required')) throw error;
      setNewUserIdToken(idToken);
    }
  });

  function acceptDisclaimer(): void {
    if (newUserIdToken === null) return;
    setNewUserIdToken(null);
    void signIn.run(newUserIdToken);
  }

  return (
    <View className="gap-3">
      <Button
        label="Continue with Google"
        icon="logo-google"
        variant="inverse"
        isPill
        isLoading={signIn.status === 'pending'}
        disabled={!isOnline}
        onPress={() => signIn.run(null)}
      />
      {signIn.status === 'failed' && <RequestErrorNotice error={signIn.error} />}
      <View aria-hidden className="-mb-2 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border-strong" />
        <Text variant="footnote" color="secondary">
          or
        </Text>
        <View className="h-px flex-1 bg-border-strong" />
      </View>
      <DisclaimerSheet
        isOpen={newUserIdToken !== null}
        onAccept={acceptDisclaimer}
        onClose={() => setNewUserIdToken(null)}
      />
    </View>
  );
}
