import { View } from 'react-native';

import { PROPERTY_TYPES, type PropertyType } from '@/api';
import { PROPERTY_TYPE_ICONS, PROPERTY_TYPE_LABELS } from '@/features/listing';
import { Chip, Text } from '@/ui';

interface PropertyTypePickerProps {
  selectedTypes: PropertyType[];
  onChange: (selectedTypes: PropertyType[]) => void;
}

export function PropertyTypePicker({ selectedTypes, onChange }: PropertyTypePickerProps) {
  // The order is fixed, so that the same choice always compares as equal.
  const toggleType = (toggledType: PropertyType) =>
    onChange(
      PROPERTY_TYPES.filter((type) => selectedTypes.includes(type) !== (type === toggledType)),
    );

  return (
    <View role="group" aria-label="Property type" className="gap-1">
      <Text variant="footnote" weight="medium" color="secondary">
        Property type
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {PROPERTY_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={PROPERTY_TYPE_LABELS[type]}
            icon={selectedTypes.includes(type) ? 'checkmark' : PROPERTY_TYPE_ICONS[type]}
            isSelected={selectedTypes.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </View>
      {selectedTypes.length === 0 && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          Choose at least one property type.
        </Text>
      )}
    </View>
  );
}
