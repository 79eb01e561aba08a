import { memo } from 'react';
import { View } from 'react-native';

import type { CashFlowBreakdown as Breakdown, CashFlowLines } from '@/finance';
import { formatCount, formatSignedEuros } from '@/lib/format';
import { fixedColors } from '@/theme';
import { Text } from '@/ui';

import { type FigureOrigin, OriginTag } from '../scenario/OriginTag';

const [PAYMENT_COLOR, INCOME_TAX_COLOR, VACANCY_COLOR, CHARGES_COLOR, PROPERTY_TAX_COLOR] =
  fixedColors.costs;

interface Line {
  label: string;
  amount: number;
  color: string;
  origin?: FigureOrigin;
}

interface CashFlowBreakdownProps {
  breakdown: Breakdown;
  vacancyMonths: number;
  origins: Record<keyof Pick<CashFlowLines, 'charges' | 'propertyTax'>, FigureOrigin | undefined>;
}

/** From the rent to the monthly cash flow, as two bars on one scale and as lines that add up. */
export function CashFlowBreakdown({ breakdown, vacancyMonths, origins }: CashFlowBreakdownProps) {
  const { lines, total } = breakdown;
  const rentLine: Line = { label: 'Rent', amount: lines.rent, color: fixedColors.income };
  const costLines: Line[] = [
    { label: 'Monthly payment', amount: lines.payment, color: PAYMENT_COLOR },
    { label: 'Income tax', amount: lines.incomeTax, color: INCOME_TAX_COLOR, origin: 'estimate' },
    {
      label: `Vacancy, ${formatCount(vacancyMonths, 'month')} a year`,
      amount: lines.vacancy,
      color: VACANCY_COLOR,
    },
    { label: 'Charges', amount: lines.charges, color: CHARGES_COLOR, origin: origins.charges },
    {
      label: 'Property tax',
      amount: lines.propertyTax,
      color: PROPERTY_TAX_COLOR,
      origin: origins.propertyTax,
    },
  ];

  return (
    <View className="gap-2">
      <View aria-hidden className="gap-1">
        <StackedBar label="In" lines={[rentLine]} remainder={Math.max(-total, 0)} />
        <StackedBar label="Out" lines={costLines} remainder={Math.max(total, 0)} />
      </View>
      <View role="list" aria-label="Monthly breakdown">
        {[rentLine, ...costLines].map((line) => (
          <BreakdownLine key={line.label} {...line} />
        ))}
      </View>
      <View
        accessible
        role="group"
        aria-label={`Monthly cash flow: ${formatSignedEuros(total)}`}
        className="min-h-[52px] flex-row items-center justify-between gap-3 rounded-control bg-accent-tint px-3.5"
      >
        <Text variant="callout" weight="semibold" color="accent" className="shrink">
          Monthly cash flow
        </Text>
        <Text variant="headline" color="accent" tabular>
          {formatSignedEuros(total)}
        </Text>
      </View>
    </View>
  );
}

/** The one line that is known while an input of the cash flow is missing. */
export function PaymentLine({ monthlyPayment }: { monthlyPayment: number }) {
  return (
    <View role="list" aria-label="Monthly breakdown">
      <BreakdownLine
        label="Monthly payment"
        amount={-Math.round(monthlyPayment)}
        color={PAYMENT_COLOR}
      />
    </View>
  );
}

interface StackedBarProps {
  label: string;
  lines: Line[];
  /** The amount by which the other bar is longer. */
  remainder: number;
}

function StackedBar({ label, lines, remainder }: StackedBarProps) {
  return (
    <View className="flex-row items-center">
      <Text variant="caption" color="muted" className="w-[38px]">
        {label}
      </Text>
      <View className="h-2.5 flex-1 flex-row">
        {lines.map(({ amount, color }) => (
          <View key={color} style={{ flexGrow: Math.abs(amount), flexBasis: 0 }}>
            <View className="mr-0.5 flex-1 rounded" style={{ backgroundColor: color }} />
          </View>
        ))}
        <View style={{ flexGrow: remainder, flexBasis: 0 }} />
      </View>
    </View>
  );
}

const BreakdownLine = memo(function BreakdownLine({ label, amount, color, origin }: Line) {
  return (
    <View accessible role="listitem" className="min-h-[30px] flex-row items-center gap-2">
      <View className="size-2 rounded-full" style={{ backgroundColor: color }} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text variant="subhead">{label}</Text>
        <OriginTag origin={origin} />
      </View>
      <Text variant="subhead" weight="medium" tabular>
        {formatSignedEuros(amount)}
      </Text>
    </View>
  );
});
