import { useState } from 'react';
import { View } from 'react-native';

import { type ListSort, preferencesChanged, useAppDispatch } from '@/store';
import {
  Button,
  Icon,
  type IconName,
  SegmentedControl,
  type SegmentOption,
  Sheet,
  Text,
  Touchable,
} from '@/ui';

import { SelectionMark } from './SelectionMark';

const SORT_KEYS: Record<ListSort['key'], { label: string; shortLabel: string; icon: IconName }> = {
  score: { label: 'Score', shortLabel: 'Score', icon: 'speedometer-outline' },
  cashFlow: { label: 'Cash flow', shortLabel: 'Cash flow', icon: 'wallet-outline' },
  grossYield: {
    label: 'RRP gross yield',
    shortLabel: 'RRP',
    icon: { material: 'percent-outline' },
  },
  price: { label: 'Price', shortLabel: 'Price', icon: 'pricetag-outline' },
};

const DIRECTIONS: SegmentOption<ListSort['direction']>[] = [
  { value: 'descending', label: 'Highest first', icon: 'arrow-down' },
  { value: 'ascending', label: 'Lowest first', icon: 'arrow-up' },
];

/** Shows the current sort and opens the sheet that changes it. */
export function SortControl({ sort }: { sort: ListSort }) {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const summary = `${SORT_KEYS[sort.key].shortLabel}, ${sort.direction === 'descending' ? 'highest' : 'lowest'} first`;

  function changeSort(changes: Partial<ListSort>) {
    dispatch(preferencesChanged({ listSort: { ...sort, ...changes } }));
  }

  return (
    <>
      <Touchable
        aria-label={`Sort: ${summary}`}
        className="min-h-11 flex-row items-center gap-1"
        onPress={() => setIsOpen(true)}
      >
        <Icon name="swap-vertical" size={16} />
        <Text variant="subhead" weight="semibold">
          {summary}
        </Text>
      </Touchable>
      <Sheet title="Sort by" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View className="-mt-2 gap-3">
          <View role="radiogroup" aria-label="Sort by">
            {(Object.keys(SORT_KEYS) as ListSort['key'][]).map((key, index) => (
              <SortOption
                key={key}
                {...SORT_KEYS[key]}
                isSelected={key === sort.key}
                hasSeparator={index > 0}
                onPress={() => changeSort({ key })}
              />
            ))}
          </View>
          <SegmentedControl
            label="Direction"
            options={DIRECTIONS}
            value={sort.direction}
            onChange={(direction) => changeSort({ direction })}
          />
          <Button label="Done" containerStyle={{ marginTop: 4 }} onPress={() => setIsOpen(false)} />
        </View>
      </Sheet>
    </>
  );
}

interface SortOptionProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  hasSeparator: boolean;
  onPress: () => void;
}

function SortOption({ label, icon, isSelected, hasSeparator, onPress }: SortOptionProps) {
  const color = isSelected ? 'accent' : 'primary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      pressedScale={1}
      className="flex-row items-center gap-3"
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
      <View
        className={`min-h-14 flex-1 flex-row items-center justify-between border-border ${hasSeparator ? 'border-t' : ''}`}
      >
        <Text weight={isSelected ? 'semibold' : 'regular'} color={color}>
          {label}
        </Text>
        <SelectionMark isSelected={isSelected} />
      </View>
    </Touchable>
  );
}
