import { View } from 'react-native';

import { Gradient, Text } from '@/ui';

const HIGH_SCORE = 55;
const MEDIUM_SCORE = 40;

function getGradientName(score: number | null) {
  if (score === null || score < MEDIUM_SCORE) return 'lowScore';
  return score < HIGH_SCORE ? 'brand' : 'highScore';
}

interface ScoreBadgeProps {
  score: number | null;
  size: 'large' | 'small';
}

export function ScoreBadge({ score, size }: ScoreBadgeProps) {
  const isLarge = size === 'large';
  const shape = isLarge ? 'size-14 rounded-[18px]' : 'h-7 w-[34px] rounded-tile';
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No score' : `Score ${score} out of 100`}
      className={`items-center justify-center overflow-hidden ${shape}`}
    >
      <Gradient name={getGradientName(score)} direction="diagonal" />
      <Text
        variant={isLarge ? 'headline' : 'subhead'}
        weight="bold"
        color="on-photo"
        allowFontScaling={false}
        tabular
      >
        {score ?? '–'}
      </Text>
      {isLarge && (
        <Text variant="micro" weight="semibold" color="on-photo" allowFontScaling={false}>
          Score
        </Text>
      )}
    </View>
  );
}
