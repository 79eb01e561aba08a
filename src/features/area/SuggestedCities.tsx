import { ScrollView, View } from 'react-native';

import type { City } from '@/api';
import { selectCities, useAppSelector } from '@/store';
import { Chip } from '@/ui';

/** INSEE codes of Ajaccio, Bastia, Porto-Vecchio, Calvi, Corte, L'Île-Rousse and Propriano. */
const SUGGESTED_CODES = ['2A004', '2B033', '2A247', '2B050', '2B096', '2B134', '2A249'];

interface SuggestedCitiesProps {
  selectedCode: string;
  onSelect: (city: City) => void;
}

export function SuggestedCities({ selectedCode, onSelect }: SuggestedCitiesProps) {
  const cities = useAppSelector(selectCities);
  const suggestions = SUGGESTED_CODES.flatMap((code) =>
    cities.filter((city) => city.code === code),
  );
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={{ flexGrow: 0 }}>
      <View role="radiogroup" aria-label="Main towns" className="flex-row gap-2 px-4 py-2">
        {suggestions.map((city) => (
          <Chip
            key={city.code}
            role="radio"
            label={city.name}
            isSelected={city.code === selectedCode}
            onPress={() => onSelect(city)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
