import { router } from 'expo-router';

import { useServices } from '@/services';
import { selectSessionEndReason, useAppSelector } from '@/store';
import { Notice } from '@/ui';

import { AlternativeLink } from './AlternativeLink';
import { AuthLayout } from './AuthLayout';
import { BrandHeader } from './headers';
import { ProviderSignInSection } from './ProviderSignInSection';
import { SignInForm } from './SignInForm';

export function WelcomeScreen() {
  const { signInWithProvider } = useServices();
  const sessionEndReason = useAppSelector(selectSessionEndReason);

  return (
    <AuthLayout header={<BrandHeader />} title="Find the Corsican rental that adds up.">
      {sessionEndReason === 'expired' && (
        <Notice
          tone="accent"
          icon="time-outline"
          title="Your session has expired."
          message="Sign in again to carry on where you left off."
        />
      )}
      {sessionEndReason === 'deleted' && (
        <Notice
          tone="accent"
          icon="checkmark-circle-outline"
          title="Your account has been deleted."
          message="Its data is gone from this phone."
        />
      )}
      {signInWithProvider && <ProviderSignInSection requestIdToken={signInWithProvider} />}
      <SignInForm />
      <AlternativeLink
        question="New to Rendita?"
        label="Create account"
        onPress={() => router.navigate('/create-account')}
      />
    </AuthLayout>
  );
}
