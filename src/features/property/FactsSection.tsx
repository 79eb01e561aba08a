import { memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Property } from '@/api';
import {
  getIndicators,
  type Indicator,
  RatingLabel,
  RENOVATION_INDICATOR,
} from '@/features/listing';
import { formatSurface } from '@/lib/format';
import { Icon, Text } from '@/ui';

import { Section } from './Section';
import { useIsNarrow } from './useIsNarrow';

const RATING_COUNT = 2;

/** Five or six cells take three columns, which fills the second row. */
function getColumnCount(cellCount: number, isNarrow: boolean): number {
  return isNarrow || cellCount === 5 || cellCount === 6 ? 3 : 4;
}

function listFacts(property: Property): Pick<Indicator, 'icon' | 'label'>[] {
  const facts: Pick<Indicator, 'icon' | 'label'>[] = getIndicators(property);
  if (property.needsRenovation) {
    facts.push(RENOVATION_INDICATOR);
  }
  if (property.surfaceM2 !== null) {
    facts.push({ icon: { material: 'arrow-expand' }, label: formatSurface(property.surfaceM2) });
  }
  return facts;
}

export const FactsSection = memo(function FactsSection({ property }: { property: Property }) {
  const facts = listFacts(property);
  const columnCount = getColumnCount(facts.length + RATING_COUNT, useIsNarrow());
  return (
    <Section title="The property">
      <View className="flex-row flex-wrap gap-y-4">
        <Fact label="Energy" columnCount={columnCount}>
          <RatingLabel kind="energy" rating={property.energyClass} />
        </Fact>
        <Fact label="GHG" columnCount={columnCount}>
          <RatingLabel kind="ghg" rating={property.ghgClass} />
        </Fact>
        {facts.map(({ icon, label }) => (
          <Fact key={label} label={label} columnCount={columnCount}>
            <Icon name={icon} />
          </Fact>
        ))}
      </View>
    </Section>
  );
});

function Fact({
  label,
  columnCount,
  children,
}: PropsWithChildren<{ label: string; columnCount: number }>) {
  return (
    <View className="items-center gap-1" style={{ width: `${100 / columnCount}%` }}>
      <View className="h-6 justify-center">{children}</View>
      <Text variant="footnote" color="secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}
