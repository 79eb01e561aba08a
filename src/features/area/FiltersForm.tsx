import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { DEFAULT_AREA } from '@/api';
import { RENOVATION_INDICATOR } from '@/features/listing';
import { formatCount } from '@/lib/format';
import { formatNumberEntry } from '@/lib/parseNumber';
import { saveArea, selectArea, useAppDispatch, useAppSelector } from '@/store';
import { Button, TextField } from '@/ui';

import { type Filters, parseMaxPrice } from './filters';
import { PropertyTypePicker } from './PropertyTypePicker';
import { SwitchRow } from './SwitchRow';
import { useStackCount } from './useStackCount';

type Draft = Omit<Filters, 'maxPrice'> & { maxPriceText: string };

function createDraft({ propertyTypes, hideUnderOffer, hideRenovation, maxPrice }: Filters): Draft {
  const maxPriceText = maxPrice === null ? '' : formatNumberEntry(maxPrice, 'euros');
  return { propertyTypes, hideUnderOffer, hideRenovation, maxPriceText };
}

function parseDraft({ maxPriceText, ...choices }: Draft): Filters | null {
  const price = parseMaxPrice(maxPriceText);
  return 'error' in price || choices.propertyTypes.length === 0 ? null : { ...choices, ...price };
}

export function FiltersForm({ onApplied }: { onApplied: () => void }) {
  const dispatch = useAppDispatch();
  const area = useAppSelector(selectArea);
  const [draft, setDraft] = useState(() => createDraft(area));
  // A price is often invalid halfway through typing ("150 0"), so its error waits for the end.
  const [isTypingPrice, setIsTypingPrice] = useState(false);
  const updateDraft = (changes: Partial<Draft>) => setDraft({ ...draft, ...changes });

  const filters = useMemo(() => parseDraft(draft), [draft]);
  const count = useStackCount(useMemo(() => filters && { ...area, ...filters }, [area, filters]));
  const price = parseMaxPrice(draft.maxPriceText);

  const applyFilters = () => {
    setIsTypingPrice(false);
    if (!filters) return;
    dispatch(saveArea(filters));
    onApplied();
  };

  return (
    <View className="gap-4">
      <PropertyTypePicker
        selectedTypes={draft.propertyTypes}
        onChange={(propertyTypes) => updateDraft({ propertyTypes })}
      />
      <TextField
        label="Maximum price"
        placeholder="No maximum"
        trailing="€"
        inputMode="numeric"
        returnKeyType="done"
        value={draft.maxPriceText}
        error={'error' in price && !isTypingPrice ? price.error : undefined}
        onChangeText={(maxPriceText) => {
          setIsTypingPrice(true);
          updateDraft({ maxPriceText });
        }}
        onBlur={() => setIsTypingPrice(false)}
      />
      <View>
        <SwitchRow
          label="Hide under offer"
          icon="time-outline"
          isOn={draft.hideUnderOffer}
          onChange={(hideUnderOffer) => updateDraft({ hideUnderOffer })}
        />
        <View className="ml-[34px] h-px bg-border" />
        <SwitchRow
          label="Hide renovation needed"
          icon={RENOVATION_INDICATOR.icon}
          isOn={draft.hideRenovation}
          onChange={(hideRenovation) => updateDraft({ hideRenovation })}
        />
      </View>
      <View className="flex-row gap-3">
        <Button
          label="Reset"
          variant="outline"
          onPress={() => setDraft(createDraft(DEFAULT_AREA))}
        />
        <Button
          label={
            count.data === undefined ? 'Apply' : `Apply · ${formatCount(count.data, 'result')}`
          }
          disabled={draft.propertyTypes.length === 0}
          containerStyle={{ flex: 1 }}
          onPress={applyFilters}
        />
      </View>
    </View>
  );
}
