import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/ui';

import { PendingProperties } from './PendingProperties';
import { PropertyCallout } from './PropertyCallout';
import { usePagedProperties } from './usePagedProperties';

interface CalloutListProps {
  propertyIds: string[];
  header?: ReactElement;
  margin: number;
  bottomPadding: number;
}

export function CalloutList({ propertyIds, header, margin, bottomPadding }: CalloutListProps) {
  const { cachedIds, query, loadNextPage } = usePagedProperties(propertyIds);
  const isPending = query.isLoading || query.error !== null;
  return (
    <FlashList
      data={cachedIds}
      keyExtractor={(propertyId) => propertyId}
      renderItem={({ item }) => (
        <View className="pb-3">
          <Card>
            <PropertyCallout propertyId={item} />
          </Card>
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        isPending ? (
          <Card>
            <PendingProperties query={query} />
          </Card>
        ) : null
      }
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: bottomPadding }}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
    />
  );
}
