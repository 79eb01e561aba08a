import { View } from 'react-native';

import {
  computeBasicMetrics,
  computePricePerM2,
  type FinanceInputs,
  type FinancingProfile,
} from '@/finance';
import {
  formatEuros,
  formatPercent,
  formatPricePerM2,
  formatSignedEuros,
  formatSignedPercent,
} from '@/lib/format';
import { Icon } from '@/ui';

import { Figure, FigureRow } from '../FigureRow';

interface OfferEffectsProps {
  askingPrice: number;
  offerPrice: number | null;
  inputs: FinanceInputs;
  profile: FinancingProfile;
}

/** Each figure at the asking price and, when there is a lower one, at the offer. */
export function OfferEffects({ askingPrice, offerPrice, inputs, profile }: OfferEffectsProps) {
  const computeFigures = (price: number) => ({
    ...computeBasicMetrics({ ...inputs, price }, profile),
    pricePerM2: computePricePerM2(price, inputs.surfaceM2),
  });
  const asking = computeFigures(askingPrice);
  const offer = computeFigures(offerPrice ?? askingPrice);

  const rows = [
    { figure: 'cashFlowMonthly', title: 'Cash flow /mo', format: formatSignedEuros },
    { figure: 'monthlyPayment', title: 'Monthly payment', format: formatEuros },
    { figure: 'grossYieldPct', title: 'RRP gross yield', format: formatPercent },
    { figure: 'pricePerM2', title: 'Price /m²', format: formatEuros },
    { figure: 'marketGapPct', title: 'Market gap', format: formatSignedPercent },
  ] as const;

  return (
    <View>
      {rows
        .filter(({ figure }) => asking[figure] !== null)
        .map(({ figure, title, format }, index) => (
          <FigureRow
            key={figure}
            title={title}
            subtitle={
              figure === 'marketGapPct'
                ? `Median ${formatPricePerM2(inputs.medianPriceM2)}`
                : undefined
            }
            isFirst={index === 0}
          >
            <FigureChange from={format(asking[figure])} to={format(offer[figure])} />
          </FigureRow>
        ))}
    </View>
  );
}

function FigureChange({ from, to }: { from: string; to: string }) {
  if (from === to) return <Figure>{to}</Figure>;
  return (
    <View className="flex-row items-center gap-1.5">
      <Figure weight="regular" color="muted">
        {from}
      </Figure>
      <Icon name="arrow-forward" size={14} color="muted" />
      <Figure>{to}</Figure>
    </View>
  );
}
