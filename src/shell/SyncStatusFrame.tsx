import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '@/lib/format';
import {
  selectIsOnline,
  selectIsSyncFailing,
  selectPendingCount,
  selectRejectedEditCount,
  useAppSelector,
} from '@/store';
import { Icon, Text, useShowToast } from '@/ui';

/** Shows a strip above `children` while changes cannot reach the server. */
export function SyncStatusFrame({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isOnline = useAppSelector(selectIsOnline);
  const isSyncFailing = useAppSelector(selectIsSyncFailing);
  const hasStrip = !isOnline || isSyncFailing;
  useRejectedEditToast();

  // The strip covers the status bar's inset, so the screens under it must not add it again.
  const screenInsets = useMemo(
    () => (hasStrip ? { ...insets, top: 0 } : insets),
    [hasStrip, insets],
  );

  return (
    <>
      {hasStrip && (
        <View className="bg-warning-tint" style={{ paddingTop: insets.top }}>
          <SyncStatus isOnline={isOnline} />
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

function SyncStatus({ isOnline }: { isOnline: boolean }) {
  const pendingCount = useAppSelector(selectPendingCount);
  const cause = isOnline ? 'Retrying' : 'You are offline';
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-1.5 px-4 py-1"
    >
      <Icon name={isOnline ? 'sync-outline' : 'cloud-offline-outline'} size={15} color="warning" />
      <Text variant="footnote" weight="semibold" color="warning" className="shrink">
        {pendingCount > 0 ? `${cause} · ${formatCount(pendingCount, 'change')} pending` : cause}
      </Text>
    </View>
  );
}

function useRejectedEditToast(): void {
  const showToast = useShowToast();
  const rejectedEditCount = useAppSelector(selectRejectedEditCount);
  useEffect(() => {
    if (rejectedEditCount > 0) showToast({ message: 'One of your changes couldn’t be saved' });
  }, [rejectedEditCount, showToast]);
}
