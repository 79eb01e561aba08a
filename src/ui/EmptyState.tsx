import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** Fills its parent with an explanation and the next step. It scrolls on small screens. */
export function EmptyState(props: EmptyStateProps) {
  return (
    <ScrollView contentContainerClassName="grow justify-center px-4 py-4">
      <EmptyStateContent {...props} />
    </ScrollView>
  );
}

/** For a parent that scrolls or handles vertical drags itself. */
export function EmptyStateContent({ illustration, title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center px-2">
      {illustration}
      <Text role="heading" variant="headline" className="mt-5 text-center">
        {title}
      </Text>
      <Text variant="callout" color="secondary" className="mt-2 max-w-[320px] text-center">
        {message}
      </Text>
      {action && <Button {...action} containerStyle={{ marginTop: 20, minWidth: 210 }} />}
    </View>
  );
}

/** The default illustration of an `EmptyState`. */
export function IconIllustration({ icon }: { icon: IconName }) {
  return (
    <View className="size-28 items-center justify-center rounded-full bg-accent-tint">
      <View className="size-[72px] items-center justify-center rounded-full bg-surface">
        <Icon name={icon} size={32} color="accent" />
      </View>
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** For a failure that leaves nothing else to show. */
export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      illustration={<IconIllustration icon="cloud-offline-outline" />}
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
