import { router } from 'expo-router';
import { useState } from 'react';

import { MAXIMUM_COMPARED_COUNT } from '@/features/compare';
import { useShowToast } from '@/ui';

/** The height of the button under the list, which a toast must clear. */
export const COMPARE_BUTTON_HEIGHT = 64;

/** The properties picked for Compare. `selectedIds` is null outside selection mode. */
export function useCompareSelection() {
  const showToast = useShowToast();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  function toggleProperty(propertyId: string) {
    if (!selectedIds) return;
    if (selectedIds.includes(propertyId)) {
      setSelectedIds(selectedIds.filter((id) => id !== propertyId));
    } else if (selectedIds.length < MAXIMUM_COMPARED_COUNT) {
      setSelectedIds([...selectedIds, propertyId]);
    } else {
      showToast({
        message: `You can compare up to ${MAXIMUM_COMPARED_COUNT} properties`,
        bottomOffset: COMPARE_BUTTON_HEIGHT,
      });
    }
  }

  function openCompare() {
    router.navigate({ pathname: '/compare', params: { ids: selectedIds?.join(',') } });
    setSelectedIds(null);
  }

  return {
    selectedIds,
    toggleProperty,
    openCompare,
    startSelection: () => setSelectedIds([]),
    cancelSelection: () => setSelectedIds(null),
  };
}
