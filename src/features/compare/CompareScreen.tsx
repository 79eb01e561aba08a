import { router, useLocalSearchParams } from 'expo-router';
import { shallowEqual } from 'react-redux';

import { selectProperty, selectScenario, useAppSelector } from '@/store';
import { EmptyState, IconIllustration, Screen, ScreenHeader } from '@/ui';

import { MAXIMUM_COMPARED_COUNT, MINIMUM_COMPARED_COUNT, parseComparedIds } from './comparedIds';
import { ComparisonTable } from './ComparisonTable';

/** Liked properties are always cached, so this screen makes no request and works offline. */
export function CompareScreen() {
  const propertyIds = parseComparedIds(useLocalSearchParams().ids);
  const properties = useAppSelector(
    (state) => propertyIds.flatMap((propertyId) => selectProperty(state, propertyId) ?? []),
    shallowEqual,
  );
  const scenarios = useAppSelector(
    (state) => properties.map((property) => selectScenario(state, property.id)),
    shallowEqual,
  );
  const items = properties.map((property, index) => ({
    property,
    scenario: scenarios[index] ?? null,
  }));

  return (
    <Screen background="surface">
      <ScreenHeader title="Compare" />
      {items.length >= MINIMUM_COMPARED_COUNT ? (
        <ComparisonTable items={items} />
      ) : (
        <EmptyState
          illustration={<IconIllustration icon="git-compare-outline" />}
          title="Nothing to compare yet"
          message={`Choose ${MINIMUM_COMPARED_COUNT} to ${MAXIMUM_COMPARED_COUNT} of your Likes to see them side by side.`}
          action={{ label: 'Go to Likes', onPress: () => router.dismissTo('/lists') }}
        />
      )}
    </Screen>
  );
}
