import { useState } from 'react';
import { View } from 'react-native';

import type { FinanceInputs } from '@/finance';
import { formatEuros } from '@/lib/format';
import { selectPreferences, selectProfile, useAppSelector } from '@/store';
import { Button, Icon, Sheet, Text, Touchable, useShowToast } from '@/ui';

import { Highlight } from '../Highlight';
import { adviseOffer } from './offerAdvice';
import { OfferEffects } from './OfferEffects';
import { TargetPicker } from './TargetPicker';

const TITLE = 'Maximum offer';

interface MaximumOfferToolProps {
  askingPrice: number;
  inputs: FinanceInputs;
  onUsePrice: (price: number) => void;
}

export function MaximumOfferTool({ askingPrice, inputs, onUsePrice }: MaximumOfferToolProps) {
  const [isOpen, setIsOpen] = useState(false);
  const profile = useAppSelector(selectProfile);
  const { offerTarget } = useAppSelector(selectPreferences);
  const showToast = useShowToast();
  const { price, card, sheet } = adviseOffer(askingPrice, inputs, profile, offerTarget);

  const applyPrice = () => {
    if (price === null) return;
    onUsePrice(price);
    setIsOpen(false);
    showToast({ message: `Price offered set to ${formatEuros(price)}` });
  };

  return (
    <>
      <Touchable pressedScale={0.985} onPress={() => setIsOpen(true)}>
        <Highlight label={TITLE} {...card} accessory={<ChangeHint />} />
      </Touchable>
      {/* Every state has the same rows, so that the slider stays under the thumb during a drag. */}
      <Sheet title={TITLE} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View className="gap-2">
          <TargetPicker preference={offerTarget} />
          <Highlight {...sheet} />
          <OfferEffects
            askingPrice={askingPrice}
            offerPrice={price}
            inputs={inputs}
            profile={profile}
          />
          <Button
            label="Use as price offered"
            disabled={price === null || price === inputs.price}
            onPress={applyPrice}
          />
        </View>
      </Sheet>
    </>
  );
}

function ChangeHint() {
  return (
    <View className="-mr-1 flex-row items-center gap-0.5">
      <Text variant="subhead" weight="semibold" color="accent">
        Change
      </Text>
      <Icon name="chevron-forward" size={18} color="accent" />
    </View>
  );
}
