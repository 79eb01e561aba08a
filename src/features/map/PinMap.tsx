import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectArea, useAppSelector } from '@/store';
import { shadows, useTheme } from '@/theme';
import { Card, IconButton, playHaptic, useAndroidBack, useTabBarClearance } from '@/ui';

import { MapLegend } from './MapLegend';
import { MapMessage, type MapMessageProps } from './MapMessage';
import { MapView, type MapViewHandle } from './MapView';
import type { MapPin } from './protocol';
import { SelectionCard } from './SelectionCard';

/** Clears the scale and the attribution line, which the page draws above the bottom inset. */
const RESET_BUTTON_OFFSET = 24;

interface PinMapProps {
  header: ReactNode;
  pins: MapPin[];
  message: MapMessageProps | null;
  onFailure: () => void;
}

/** The full-screen map with the controls and cards that float over it. */
export function PinMap({ header, pins, message, onFailure }: PinMapProps) {
  const area = useAppSelector(selectArea);
  const { colors } = useTheme();
  const paddingTop = Math.max(useSafeAreaInsets().top, 8) + 4;
  const paddingBottom = useTabBarClearance();
  const mapRef = useRef<MapViewHandle>(null);
  const [topInset, setTopInset] = useState(0);
  const [bottomInset, setBottomInset] = useState(0);

  const [tappedIds, setTappedIds] = useState<string[]>([]);
  // A pin can disappear while it is selected, after a decision in Detail or a change of source.
  const selectedIds = useMemo(() => {
    const pinIds = new Set(pins.map(({ id }) => id));
    return tappedIds.filter((id) => pinIds.has(id));
  }, [pins, tappedIds]);
  const hasSelection = selectedIds.length > 0;
  const clearSelection = () => setTappedIds([]);
  useAndroidBack(useIsFocused() && hasSelection, clearSelection);

  return (
    <View className="flex-1 bg-background">
      <View className="absolute inset-0">
        <MapView
          ref={mapRef}
          circle={area}
          pins={pins}
          selectedPinId={selectedIds[0]}
          insets={{ top: topInset, bottom: bottomInset }}
          onPinsSelected={(pinIds) => {
            if (pinIds.length > 0) playHaptic('light');
            setTappedIds(pinIds);
          }}
          onFailure={onFailure}
        />
      </View>
      <View
        className="gap-2"
        style={{ paddingTop }}
        pointerEvents="box-none"
        onLayout={(event) => setTopInset(event.nativeEvent.layout.height)}
      >
        <LinearGradient
          colors={[colors.background, `${colors.background}00`]}
          style={StyleSheet.absoluteFill}
          pointerEvents="none"
        />
        {header}
        <MapLegend />
      </View>
      {!hasSelection && (
        <View className="absolute right-4" style={{ bottom: bottomInset + RESET_BUTTON_OFFSET }}>
          <IconButton
            icon="scan-outline"
            label="Show whole area"
            variant="raised"
            onPress={() => mapRef.current?.resetView()}
          />
        </View>
      )}
      <View
        className="absolute inset-x-4 bottom-0"
        style={{ paddingBottom }}
        pointerEvents="box-none"
        onLayout={(event) => setBottomInset(event.nativeEvent.layout.height)}
      >
        {hasSelection && <SelectionCard propertyIds={selectedIds} onClose={clearSelection} />}
        {!hasSelection && message && (
          <Card style={shadows.floating}>
            <MapMessage {...message} />
          </Card>
        )}
      </View>
    </View>
  );
}
