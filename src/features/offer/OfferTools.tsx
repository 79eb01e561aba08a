import { View } from 'react-native';

import type { Property } from '@/api';
import type { FinanceInputs } from '@/finance';
import { Text } from '@/ui';

import { MaximumOfferTool } from './maximumOffer/MaximumOfferTool';
import { PriceHistoryTool } from './priceHistory/PriceHistoryTool';
import { SimilarSalesTool } from './similarSales/SimilarSalesTool';
import { StressTestTool } from './stressTest/StressTestTool';

const TITLE = 'Before you offer';

interface OfferToolsProps {
  property: Property;
  /** The figures of `property` with the user's scenario applied. */
  inputs: FinanceInputs;
  onUsePrice: (price: number) => void;
}

export function OfferTools({ property, inputs, onUsePrice }: OfferToolsProps) {
  return (
    <View role="region" aria-label={TITLE}>
      <Text role="heading" variant="heading" className="pb-3.5 pt-2.5">
        {TITLE}
      </Text>
      <MaximumOfferTool askingPrice={property.price} inputs={inputs} onUsePrice={onUsePrice} />
      <View className="mt-1.5">
        <StressTestTool inputs={inputs} />
        <ToolDivider />
        <SimilarSalesTool property={property} price={inputs.price} />
        <ToolDivider />
        <PriceHistoryTool property={property} />
      </View>
    </View>
  );
}

function ToolDivider() {
  return <View className="ml-12 h-px bg-border" />;
}
