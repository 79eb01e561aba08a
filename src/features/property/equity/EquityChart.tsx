import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import type { EquityPoint } from '@/finance';
import { formatCompactEuros } from '@/lib/format';
import { fixedColors, fontFamilies, typography, useTheme } from '@/theme';

import { createAmountAxis, formatYear, listYearTicks } from './axis';

const SCREEN_MARGIN = 16;
const HEIGHT = 156;
const PLOT = { left: 46, rightMargin: 8, top: 8, bottom: HEIGHT - 24 };
const DRAG_THRESHOLD = 6;

interface EquityChartProps {
  /** One point for each year, from year 0. */
  points: EquityPoint[];
  selectedYear: number;
  onSelectYear: (year: number) => void;
  /** The accessible name. */
  description: string;
}

/** Equity by year against the cash invested. A tap or a horizontal drag selects a year. */
export function EquityChart({ points, selectedYear, onSelectYear, description }: EquityChartProps) {
  const { colors } = useTheme();
  const width = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const plotWidth = width - PLOT.left - PLOT.rightMargin;
  const lastYear = points.length - 1;
  const equities = points.map(({ equity }) => equity);
  const investedAmounts = points.flatMap(({ cashInvested }) => cashInvested ?? []);
  const axis = createAmountAxis([...equities, ...investedAmounts]);

  const toX = (year: number) => PLOT.left + (plotWidth * year) / lastYear;
  const toY = (amount: number) =>
    PLOT.bottom -
    ((PLOT.bottom - PLOT.top) * (amount - axis.minimum)) / (axis.maximum - axis.minimum);
  const toPath = (amounts: number[]) =>
    `M${amounts.map((amount, year) => `${toX(year)},${toY(amount)}`).join('L')}`;

  const selectTouchedYear = ({ x }: { x: number }) => {
    const year = Math.round((lastYear * (x - PLOT.left)) / plotWidth);
    onSelectYear(Math.min(lastYear, Math.max(0, year)));
  };
  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .runOnJS(true)
    .onUpdate(selectTouchedYear);
  const tap = Gesture.Tap()
    .withTestId('equity-chart-tap')
    .maxDistance(DRAG_THRESHOLD)
    .runOnJS(true)
    .onEnd(selectTouchedYear);

  const selectedX = toX(selectedYear);
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View accessible role="img" aria-label={description} collapsable={false}>
        <Svg width={width} height={HEIGHT} pointerEvents="none">
          <Defs>
            <LinearGradient id="equityFill" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.22} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {axis.ticks.map((amount) => (
            <G key={amount}>
              <Path d={`M${PLOT.left},${toY(amount)}H${width}`} stroke={colors.border} />
              <AxisLabel x={0} y={toY(amount) + 4} label={formatCompactEuros(amount)} />
            </G>
          ))}
          {listYearTicks(lastYear).map((year) => (
            <AxisLabel
              key={year}
              x={year === lastYear ? width : toX(year)}
              y={HEIGHT - 5}
              anchor={year === 0 ? 'start' : year === lastYear ? 'end' : 'middle'}
              label={formatYear(year)}
            />
          ))}
          <Path d={`${toPath(equities)}V${toY(0)}H${PLOT.left}Z`} fill="url(#equityFill)" />
          {investedAmounts.length > 0 && (
            <Path
              d={toPath(investedAmounts)}
              fill="none"
              stroke={fixedColors.neutralLine}
              strokeWidth={1.5}
              strokeDasharray={[4, 4]}
            />
          )}
          <Path
            d={toPath(equities)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Line
            x1={selectedX}
            x2={selectedX}
            y1={PLOT.top}
            y2={PLOT.bottom}
            stroke={colors.accent}
            strokeOpacity={0.35}
          />
          <Circle
            cx={selectedX}
            cy={toY(equities[selectedYear] ?? 0)}
            r={6}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

interface AxisLabelProps {
  x: number;
  y: number;
  label: string;
  anchor?: 'start' | 'middle' | 'end';
}

function AxisLabel({ x, y, label, anchor }: AxisLabelProps) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors.muted}
      fontFamily={fontFamilies.regular}
      fontSize={typography.micro.fontSize}
    >
      {label}
    </Text>
  );
}
