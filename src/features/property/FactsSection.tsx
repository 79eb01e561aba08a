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
  return (
    <Section title="The property">
      <View className="flex-row flex-wrap gap-y-4">
        <Fact label="Energy">
          <RatingLabel kind="energy" rating={property.energyClass} />
        </Fact>
        <Fact label="GHG">
          <RatingLabel kind="ghg" rating={property.ghgClass} />
        </Fact>
        {listFacts(property).map(({ icon, label }) => (
          <Fact key={label} label={label}>
            <Icon name={icon} />
          </Fact>
        ))}
      </View>
    </Section>
  );
});

function Fact({ label, children }: PropsWithChildren<{ label: string }>) {
  const isNarrow = useIsNarrow();
  return (
    <View className={`items-center gap-1 ${isNarrow ? 'w-1/3' : 'w-1/4'}`}>
      <View className="h-6 justify-center">{children}</View>
      <Text variant="footnote" color="secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}
