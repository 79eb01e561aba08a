import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { RefreshControl, View } from 'react-native';

import { type ListItem, useAppDispatch } from '@/store';
import { refresh } from '@/sync';
import { useTheme } from '@/theme';
import { TabBarFade, useTabBarClearance } from '@/ui';

import { COMPARE_BUTTON_HEIGHT } from './useCompareSelection';

interface PropertyListProps {
  items: ListItem[];
  /** Names the list and its order. When it changes, the list returns to its top. */
  viewKey: string;
  renderItem: ListRenderItem<ListItem>;
  emptyContent: ReactElement;
}

/** Mounts only the visible rows, refreshes on a pull, and fades out behind the tab bar. */
export function PropertyList({ items, viewKey, renderItem, emptyContent }: PropertyListProps) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const clearance = useTabBarClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<ListItem>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [viewKey]);

  async function handleRefresh() {
    setIsRefreshing(true);
    await dispatch(refresh());
    setIsRefreshing(false);
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        // Keyed by position, so that a screen reader's order follows a new sort.
        keyExtractor={(_item, index) => String(index)}
        ListEmptyComponent={emptyContent}
        // Otherwise a row restored at the top would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: 2, paddingBottom: clearance + COMPARE_BUTTON_HEIGHT }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
      <TabBarFade />
    </View>
  );
}
