import { router } from 'expo-router';

import { EmptyState, IconIllustration, Screen } from '@/ui';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        illustration={<IconIllustration icon="compass-outline" />}
        title="This link leads nowhere"
        message="It may be incomplete or out of date."
        action={{ label: 'Back to the start', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
