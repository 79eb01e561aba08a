import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/lib/format';
import { Card, Notice, Screen, TabBarFade, Text, TextButton, useTabBarClearance } from '@/ui';

import { CalloutList } from './CalloutList';
import { MapMessage, type MapMessageProps } from './MapMessage';
import type { MapPin } from './protocol';

interface PinListProps {
  header: ReactNode;
  pins: MapPin[];
  message: MapMessageProps | null;
  /** Set when the list replaces a map that failed. */
  onRetryMap?: () => void;
}

/** The map's properties as a list. */
export function PinList({ header, pins, message, onRetryMap }: PinListProps) {
  const bottomPadding = useTabBarClearance();
  return (
    <Screen>
      <View className="pb-3 pt-1">{header}</View>
      <CalloutList
        propertyIds={pins.map(({ id }) => id)}
        margin={16}
        bottomPadding={bottomPadding}
        header={
          <View className="gap-3 pb-3">
            {onRetryMap && (
              <Notice
                tone="warning"
                icon="map-outline"
                title="The map couldn’t load."
                message="Here are the same properties as a list."
              >
                <TextButton label="Try again" color="warning" onPress={onRetryMap} />
              </Notice>
            )}
            {message && (
              <Card>
                <MapMessage {...message} />
              </Card>
            )}
            {pins.length > 0 && (
              <Text variant="subhead" color="secondary">
                {formatCount(pins.length, 'property', 'properties')}
              </Text>
            )}
          </View>
        }
      />
      <TabBarFade />
    </Screen>
  );
}
