import { useWindowDimensions, View } from 'react-native';

import { formatCount } from '@/lib/format';
import { shadows } from '@/theme';
import { Card, IconButton, Text } from '@/ui';

import { CalloutList } from './CalloutList';
import { PendingProperties } from './PendingProperties';
import { PropertyCallout } from './PropertyCallout';
import { usePagedProperties } from './usePagedProperties';

const GROUP_HEIGHT_RATIO = 0.45;

interface SelectionCardProps {
  propertyIds: string[];
  onClose: () => void;
}

/** The callout of a pin, or the list of the pins that share a position. */
export function SelectionCard({ propertyIds, onClose }: SelectionCardProps) {
  const { height } = useWindowDimensions();
  if (propertyIds.length === 1) return <PinCallout propertyIds={propertyIds} />;
  return (
    <View className="rounded-card" style={shadows.floating}>
      <View
        className="overflow-hidden rounded-card border border-card-border bg-background"
        style={{ height: height * GROUP_HEIGHT_RATIO }}
      >
        <View className="flex-row items-center pl-4 pr-1">
          <Text role="heading" variant="callout" weight="semibold" className="flex-1">
            {formatCount(propertyIds.length, 'property', 'properties')} here
          </Text>
          <IconButton icon="close" label="Close" variant="inset" onPress={onClose} />
        </View>
        <CalloutList key={propertyIds[0]} propertyIds={propertyIds} margin={6} bottomPadding={0} />
      </View>
    </View>
  );
}

function PinCallout({ propertyIds }: { propertyIds: string[] }) {
  const { cachedIds, query } = usePagedProperties(propertyIds);
  const [propertyId] = cachedIds;
  return (
    <Card style={shadows.floating}>
      {propertyId ? (
        <PropertyCallout propertyId={propertyId} />
      ) : (
        <PendingProperties query={query} />
      )}
    </Card>
  );
}
