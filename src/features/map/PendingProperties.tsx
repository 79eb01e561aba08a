import { getErrorMessage } from '@/api';
import type { Query } from '@/sync';

import { MapMessage } from './MapMessage';
import { PropertyCalloutSkeleton } from './PropertyCallout';

/** Stands in for the properties that `query` has not delivered. */
export function PendingProperties({ query }: { query: Query<unknown> }) {
  if (!query.error) return <PropertyCalloutSkeleton />;
  return (
    <MapMessage
      icon="cloud-offline-outline"
      title="Couldn’t load the details"
      message={getErrorMessage(query.error)}
      action={{ label: 'Try again', onPress: query.retry }}
    />
  );
}
