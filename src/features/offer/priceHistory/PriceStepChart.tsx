import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { formatEuros } from '@/lib/format';
import { useTheme } from '@/theme';
import { Text } from '@/ui';

import type { PriceEvent } from './priceEvents';

const HEIGHT = 112;
const MARGIN = 7;
/** The room under the lowest price, in which the area's fill shows. */
const BASE_HEIGHT = 34;
/** The latest price spans at least this share of the width, however recent it is. */
const MINIMUM_LAST_STEP_SHARE = 0.2;

interface PriceStepChartProps {
  /** At least two, oldest first. */
  events: PriceEvent[];
  lastSeenAt: string;
}

/** The asking price over time. Decorative: the rows under it hold the same values. */
export function PriceStepChart({ events, lastSeenAt }: PriceStepChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const prices = events.map(({ price }) => price);
  const times = events.map(({ observedAt }) => Date.parse(observedAt));
  const highestPrice = Math.max(...prices);
  const priceSpan = highestPrice - Math.min(...prices) || 1;
  const startTime = Math.min(...times);
  const timeSpan = Math.max(
    Date.parse(lastSeenAt) - startTime,
    (Math.max(...times) - startTime) / (1 - MINIMUM_LAST_STEP_SHARE),
    1,
  );

  const points = events.map(({ price, observedAt }) => ({
    x: MARGIN + ((width - MARGIN) * (Date.parse(observedAt) - startTime)) / timeSpan,
    y: MARGIN + ((HEIGHT - MARGIN - BASE_HEIGHT) * (highestPrice - price)) / priceSpan,
  }));
  const steps = points.map(({ x, y }, index) => (index === 0 ? `M${x},${y}` : `H${x}V${y}`));
  const line = `${steps.join('')}H${width}`;

  return (
    <View
      aria-hidden
      className="mt-2"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Path d={`${line}V${HEIGHT}H${MARGIN}Z`} fill={colors.accent} fillOpacity={0.1} />
        <Path
          d={line}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={5.5}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <PriceLabel price={prices[0]} top={points[0]?.y} className="left-3.5" />
      <PriceLabel price={prices.at(-1)} top={points.at(-1)?.y} className="right-1.5" />
    </View>
  );
}

function PriceLabel(props: { price?: number; top?: number; className: string }) {
  return (
    <Text
      variant="caption"
      color="secondary"
      className={`absolute mt-2 ${props.className}`}
      style={{ top: props.top }}
      tabular
    >
      {formatEuros(props.price ?? null)}
    </Text>
  );
}
