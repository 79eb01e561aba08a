import { router } from 'expo-router';
import { useState } from 'react';

import { describeFilters, FiltersSheet } from '@/features/area';
import { formatDistance } from '@/lib/format';
import { selectArea, useAppSelector } from '@/store';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function SearchGroup() {
  const area = useAppSelector(selectArea);
  const [isFiltersSheetOpen, setIsFiltersSheetOpen] = useState(false);
  return (
    <>
      <SettingsGroup title="Search">
        <SettingsRow
          icon="location-outline"
          label="Area"
          value={`${area.cityName} · ${formatDistance(area.radiusKm)}`}
          onPress={() => router.navigate('/area')}
        />
        <SettingsRow
          icon="options-outline"
          label="Filters"
          value={describeFilters(area)}
          onPress={() => setIsFiltersSheetOpen(true)}
        />
      </SettingsGroup>
      <FiltersSheet isOpen={isFiltersSheetOpen} onClose={() => setIsFiltersSheetOpen(false)} />
    </>
  );
}
