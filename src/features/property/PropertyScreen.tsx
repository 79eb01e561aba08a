import { getErrorMessage, hasErrorCode } from '@/api';
import { selectIsOnline, useAppSelector } from '@/store';
import { useProperty } from '@/sync';
import { EmptyState, ErrorState, IconIllustration, navigateBack, Screen, ScreenHeader } from '@/ui';

import { DetailSkeleton } from './DetailSkeleton';
import { PropertyDetail } from './PropertyDetail';

const OFFLINE_MESSAGE = 'This property isn’t on your phone yet. It will open when you reconnect.';

/** A cached property shows at once. Only one reached by a deep link or a pin has to load. */
export function PropertyScreen({ propertyId }: { propertyId: string }) {
  const { data: property, error, retry } = useProperty(propertyId);
  const isOnline = useAppSelector(selectIsOnline);

  if (property) {
    return <PropertyDetail key={property.id} property={property} />;
  }
  if (error === null) {
    return <DetailSkeleton />;
  }
  return (
    <Screen background="surface">
      <ScreenHeader title="Property" />
      {hasErrorCode(error, 'not_found', 'invalid_request') ? (
        <EmptyState
          illustration={<IconIllustration icon="home-outline" />}
          title="Property not found"
          message="This link is wrong or incomplete. There are other properties to discover."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <ErrorState
          title={isOnline ? 'Couldn’t load this property' : 'You are offline'}
          message={isOnline ? getErrorMessage(error) : OFFLINE_MESSAGE}
          onRetry={retry}
        />
      )}
    </Screen>
  );
}
