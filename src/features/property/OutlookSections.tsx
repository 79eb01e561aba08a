import { memo } from 'react';

import type { Property, Scenario } from '@/api';
import { OfferTools } from '@/features/offer';
import { computeMetrics, projectEquity, toFinanceInputs } from '@/finance';
import { selectProfile, useAppSelector } from '@/store';

import { EquitySection } from './equity/EquitySection';
import { ReturnsSection } from './figures/ReturnsSection';
import { ScoreSection } from './figures/ScoreSection';
import { SectionDivider } from './Section';

interface OutlookSectionsProps {
  property: Property;
  scenario: Scenario;
  onUsePrice: (price: number) => void;
}

/** The figures below the breakdown: returns, equity, score parts and the offer tools. */
export const OutlookSections = memo(function OutlookSections({
  property,
  scenario,
  onUsePrice,
}: OutlookSectionsProps) {
  const profile = useAppSelector(selectProfile);
  const inputs = toFinanceInputs(property, scenario);
  const metrics = computeMetrics(inputs, profile);
  return (
    <>
      <ReturnsSection metrics={metrics} holdYears={profile.holdYears} />
      <SectionDivider />
      <EquitySection points={projectEquity(inputs, profile)} />
      <SectionDivider />
      <ScoreSection score={metrics.score} inputs={inputs} profile={profile} />
      <SectionDivider />
      <OfferTools property={property} inputs={inputs} onUsePrice={onUsePrice} />
    </>
  );
});
