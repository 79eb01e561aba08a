import { memo } from 'react';
import { View } from 'react-native';

import {
  computeScoreBreakdown,
  type FinanceInputs,
  type FinancingProfile,
  SCORE_WEIGHTS,
  type ScoreParts,
} from '@/finance';
import { Gradient, Text } from '@/ui';

import { SCORE_DEFINITIONS } from '../definitions';
import { Section } from '../Section';
import { describeMissingInputs } from './missingInputs';

const PARTS: { name: keyof ScoreParts; label: string }[] = [
  { name: 'grossYield', label: 'Yield' },
  { name: 'cashFlow', label: 'Cash flow' },
  { name: 'marketGap', label: 'Market gap' },
  { name: 'energy', label: 'Energy' },
];

interface ScoreSectionProps {
  score: number | null;
  inputs: FinanceInputs;
  profile: FinancingProfile;
}

export function ScoreSection({ score, inputs, profile }: ScoreSectionProps) {
  const parts = computeScoreBreakdown(inputs, profile);
  if (!parts) {
    return <UnscoredSection inputs={inputs} />;
  }
  return (
    <Section
      title={`Why it scores ${score}`}
      definitions={SCORE_DEFINITIONS}
      accessory={
        <Text variant="footnote" color="muted">
          out of 100
        </Text>
      }
    >
      <View>
        {PARTS.map(({ name, label }) => (
          <ScorePart key={name} label={label} points={parts[name]} weight={SCORE_WEIGHTS[name]} />
        ))}
      </View>
    </Section>
  );
}

function UnscoredSection({ inputs }: { inputs: FinanceInputs }) {
  return (
    <Section title="No score" definitions={SCORE_DEFINITIONS}>
      <Text variant="subhead" color="secondary">
        {inputs.saleRestriction
          ? 'This is not an ordinary sale, so a score would make it look like a bargain.'
          : `Enter ${describeMissingInputs(inputs)} above to get a score.`}
      </Text>
    </Section>
  );
}

interface ScorePartProps {
  label: string;
  points: number;
  weight: number;
}

const ScorePart = memo(function ScorePart({ label, points, weight }: ScorePartProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${points} of ${weight} points`}
      className="min-h-[34px] flex-row items-center gap-2"
    >
      <Text variant="subhead" className="w-[27%]">
        {label}
      </Text>
      <View className="h-2 flex-1 rounded-full bg-accent-tint">
        <View
          className="h-2 overflow-hidden rounded-full"
          style={{ width: `${(100 * points) / weight}%` }}
        >
          <Gradient name="scoreBar" direction="horizontal" />
        </View>
      </View>
      <Text variant="subhead" color="muted" tabular className="min-w-[18%] text-right">
        <Text variant="subhead" weight="semibold" tabular>
          {points}
        </Text>
        {` / ${weight}`}
      </Text>
    </View>
  );
});
