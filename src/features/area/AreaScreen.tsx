import { useMemo, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import type { City, SearchArea } from '@/api';
import { saveArea, selectArea, selectCities, useAppDispatch, useAppSelector } from '@/store';
import { Button, Footer, navigateBack, Screen, ScreenHeader, useAndroidBack } from '@/ui';

import { AreaCount } from './AreaCount';
import { AreaPreview } from './AreaPreview';
import { CityResults } from './CityResults';
import { CitySearchField } from './CitySearchField';
import { RadiusControl } from './RadiusControl';
import { SuggestedCities } from './SuggestedCities';
import { useCitySearch } from './useCitySearch';

export function AreaScreen() {
  const dispatch = useAppDispatch();
  const savedArea = useAppSelector(selectArea);
  const cities = useAppSelector(selectCities);
  const [changes, setChanges] = useState<Partial<SearchArea>>({});
  const area = useMemo(() => ({ ...savedArea, ...changes }), [savedArea, changes]);

  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const search = useCitySearch(query);
  const endSearch = () => {
    Keyboard.dismiss();
    setQuery(null);
  };
  useAndroidBack(isSearching, endSearch);

  const selectCity = ({ code, name, lat, lon }: City) => {
    endSearch();
    setChanges({ ...changes, cityCode: code, cityName: name, lat, lon });
  };

  const selectBestMatch = () => {
    const bestMatch = search.data?.[0];
    if (!query?.trim()) endSearch();
    else if (bestMatch) selectCity(bestMatch);
  };

  const saveAndLeave = () => {
    dispatch(saveArea(changes));
    navigateBack();
  };

  return (
    <Screen background="surface">
      <ScreenHeader title="Search area" exit="close" />
      <CitySearchField
        cityName={area.cityName}
        departmentName={cities.find(({ code }) => code === area.cityCode)?.departmentName}
        query={query}
        onQueryChange={setQuery}
        onSubmit={selectBestMatch}
        onCancel={endSearch}
      />
      <View className="flex-1">
        {/* The preview stays mounted under the results, so that its page loads only once. */}
        <ScrollView contentContainerClassName="grow">
          {!isSearching && <SuggestedCities selectedCode={area.cityCode} onSelect={selectCity} />}
          <AreaPreview circle={area} />
          {!isSearching && (
            <View className="px-4 pt-2">
              <RadiusControl
                radiusKm={area.radiusKm}
                onChange={(radiusKm) => setChanges({ ...changes, radiusKm })}
              />
              <AreaCount area={area} />
            </View>
          )}
        </ScrollView>
        {isSearching ? (
          <CityResults search={search} onSelect={selectCity} />
        ) : (
          <Footer>
            <Button label="Save area" onPress={saveAndLeave} />
          </Footer>
        )}
      </View>
    </Screen>
  );
}
