import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { formatCount, formatEuros, formatRate } from '@/lib/format';
import { selectProfile, useAppSelector } from '@/store';
import { fixedColors } from '@/theme';
import { Gradient, Text, Touchable } from '@/ui';

/** Below this width, three figures at the headline size do not fit on one line. */
const LARGE_FIGURES_MIN_WIDTH = 360;

export function FinancingCard() {
  const { width } = useWindowDimensions();
  const profile = useAppSelector(selectProfile);
  const figures = [
    { label: 'Down payment', value: formatEuros(profile.downPayment) },
    { label: 'Interest rate', value: formatRate(profile.loanRatePct) },
    { label: 'Term', value: formatCount(profile.termYears, 'year') },
  ];
  const summary = figures.map(({ label, value }) => `${label} ${value}`).join(', ');

  return (
    <Touchable
      aria-label={`Edit financing profile. ${summary}`}
      className="gap-3 overflow-hidden rounded-card p-4"
      pressedScale={0.985}
      onPress={() => router.navigate('/profile')}
    >
      <Gradient name="brand" direction="diagonal" />
      <View className="flex-row items-center justify-between">
        <Text weight="semibold" color="on-photo" className="shrink">
          Financing profile
        </Text>
        <View
          className="rounded-full px-3 py-[5px]"
          style={{ backgroundColor: fixedColors.onGradientTint }}
        >
          <Text variant="footnote" weight="semibold" color="on-photo">
            Edit
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-2">
        {figures.map(({ label, value }) => (
          <View key={label}>
            <Text
              variant={width < LARGE_FIGURES_MIN_WIDTH ? 'heading' : 'headline'}
              color="on-photo"
              tabular
            >
              {value}
            </Text>
            <Text variant="caption" color="on-photo">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}
