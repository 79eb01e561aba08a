import { type ErrorBoundaryProps, router } from 'expo-router';

import { EmptyState, IconIllustration, Screen } from '@/ui';

/** The error boundary. It leads to the first screen, since the failed one would fail again. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  async function restartNavigation() {
    await retry();
    router.replace('/');
  }

  return (
    <Screen>
      <EmptyState
        illustration={<IconIllustration icon="construct-outline" />}
        title="Something went wrong"
        message="This screen couldn’t be shown. Your likes and figures are safe."
        action={{ label: 'Back to the start', onPress: restartNavigation }}
      />
    </Screen>
  );
}
