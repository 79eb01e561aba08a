import { View } from 'react-native';

import { LIMITS } from '@/api';
import { Icon, TextButton, TextField } from '@/ui';

interface CitySearchFieldProps {
  cityName: string;
  departmentName: string | undefined;
  /** Null while the field shows the chosen town instead of a search. */
  query: string | null;
  onQueryChange: (query: string) => void;
  onSubmit: () => void;
  onCancel: () => void;
}

export function CitySearchField(props: CitySearchFieldProps) {
  const { cityName, departmentName, query, onQueryChange, onSubmit, onCancel } = props;
  return (
    <View className="flex-row items-center gap-3 px-4 pt-2">
      <View className="flex-1">
        <TextField
          label="Town or postcode"
          isLabelHidden
          placeholder="Town or postcode"
          leading={<Icon name="search" size={20} color="secondary" />}
          trailing={query === null && departmentName}
          value={query ?? cityName}
          maxLength={LIMITS.cityQuery.q.maxLength}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          onFocus={() => onQueryChange(query ?? '')}
          onChangeText={onQueryChange}
          onSubmitEditing={onSubmit}
        />
      </View>
      {query !== null && <TextButton label="Cancel" onPress={onCancel} />}
    </View>
  );
}
