import { View } from 'react-native';

import { LIMITS } from '@/api';
import { formatDistance } from '@/lib/format';
import { IconButton, Slider, Text } from '@/ui';

const { min, max } = LIMITS.area.radiusKm;

interface RadiusControlProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

/** The buttons are for exact values: a kilometre is three points of the slider. */
export function RadiusControl({ radiusKm, onChange }: RadiusControlProps) {
  return (
    <View>
      <View className="-mr-1.5 flex-row items-center">
        <Text variant="heading" className="flex-1">
          Radius
        </Text>
        <IconButton
          icon="remove"
          label="Decrease radius"
          variant="inset"
          disabled={radiusKm <= min}
          onPress={() => onChange(radiusKm - 1)}
        />
        <Text variant="headline" color="accent" tabular className="min-w-[88px] text-center">
          {formatDistance(radiusKm)}
        </Text>
        <IconButton
          icon="add"
          label="Increase radius"
          variant="inset"
          disabled={radiusKm >= max}
          onPress={() => onChange(radiusKm + 1)}
        />
      </View>
      <Slider
        label="Radius"
        value={radiusKm}
        valueText={formatDistance(radiusKm)}
        minimum={min}
        maximum={max}
        step={1}
        onChange={onChange}
      />
      <View className="-mt-1 flex-row justify-between" aria-hidden>
        {[min, max].map((limit) => (
          <Text key={limit} variant="caption" color="muted">
            {formatDistance(limit)}
          </Text>
        ))}
      </View>
    </View>
  );
}
