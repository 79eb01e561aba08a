import { View } from 'react-native';

import { type ApiError, getErrorMessage, type Property } from '@/api';
import { selectIsOnline, useAppSelector } from '@/store';
import { useComparableSales } from '@/sync';
import { Button, Notice, Skeleton, SkeletonBlock } from '@/ui';

import { Highlight } from '../Highlight';
import { ToolRow } from '../ToolRow';
import { SalesList } from './SalesList';
import { summarizeSales } from './salesSummary';

const TOOL = { icon: 'home-outline', title: 'Similar sales' } as const;

const SKELETON_ROW_COUNT = 5;

interface SimilarSalesToolProps {
  property: Property;
  /** The price offered, or else the asking price. */
  price: number;
}

export function SimilarSalesTool({ property, price }: SimilarSalesToolProps) {
  const { data: sales, error, retry } = useComparableSales(property.id);
  const isOnline = useAppSelector(selectIsOnline);

  if (sales) {
    const { row, sheet } = summarizeSales(sales, property, price);
    return (
      <ToolRow {...TOOL} {...row}>
        <Highlight {...sheet} />
        {sales.items.length > 0 && <SalesList sales={sales.items} property={property} />}
      </ToolRow>
    );
  }
  if (!isOnline) {
    return (
      <ToolRow {...TOOL} subtitle="Needs a connection">
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title="You are offline."
          message="Similar sales will load once you reconnect, then stay on this phone."
        />
      </ToolRow>
    );
  }
  return (
    <ToolRow {...TOOL} subtitle={error ? 'Couldn’t be loaded' : 'Loading…'}>
      {error ? <SalesError error={error} onRetry={retry} /> : <SalesSkeleton />}
    </ToolRow>
  );
}

function SalesError({ error, onRetry }: { error: ApiError; onRetry: () => void }) {
  return (
    <View className="gap-3">
      <Notice tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />
      <Button label="Try again" variant="tinted" icon="refresh" onPress={onRetry} />
    </View>
  );
}

function SalesSkeleton() {
  return (
    <Skeleton label="Loading similar sales">
      <SkeletonBlock className="mb-2 h-[101px] rounded-control" />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="h-14 flex-row items-center justify-between">
          <View className="gap-1.5">
            <SkeletonBlock className="h-4 w-40 rounded-tag" />
            <SkeletonBlock className="h-3 w-32 rounded-tag" />
          </View>
          <SkeletonBlock className="h-4 w-20 rounded-tag" />
        </View>
      ))}
    </Skeleton>
  );
}
