import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { MINIMUM_COMPARED_COUNT } from '@/features/compare';
import { formatCount } from '@/lib/format';
import {
  type ListItem,
  type ListName,
  selectListItems,
  selectPreferences,
  useAppSelector,
} from '@/store';
import { useFocusedSelector } from '@/store/useFocusedSelector';
import {
  Chip,
  LargeHeader,
  Screen,
  SegmentedControl,
  Text,
  TextButton,
  useAndroidBack,
} from '@/ui';

import { CompareButton, StartCompareButton } from './CompareButtons';
import { ListPlaceholder } from './ListPlaceholder';
import { PropertyList } from './PropertyList';
import { SelectableRow } from './SelectableRow';
import { SortControl } from './SortControl';
import { sortItems } from './sortItems';
import { SwipeableRow } from './SwipeableRow';
import { useCompareSelection } from './useCompareSelection';

export function ListsScreen() {
  const likes = useFocusedSelector((state) => selectListItems(state, 'like'));
  const passes = useFocusedSelector((state) => selectListItems(state, 'pass'));
  const sort = useAppSelector((state) => selectPreferences(state).listSort);
  const [listName, setListName] = useState<ListName>('like');
  const [isCutFilterOn, setIsCutFilterOn] = useState(false);
  const { selectedIds, startSelection, cancelSelection, toggleProperty, openCompare } =
    useCompareSelection();
  useAndroidBack(selectedIds !== null, cancelSelection);

  const items = listName === 'like' ? likes : passes;
  const sortedItems = useMemo(() => sortItems(items, sort), [items, sort]);
  const cutItems = useMemo(() => sortedItems.filter((item) => item.priceCut), [sortedItems]);
  const showsOnlyCuts = isCutFilterOn && cutItems.length > 0;

  function changeList(nextListName: ListName) {
    setListName(nextListName);
    setIsCutFilterOn(false);
    cancelSelection();
  }

  function renderRow({ item }: { item: ListItem }) {
    return selectedIds ? (
      <SelectableRow
        item={item}
        isSelected={selectedIds.includes(item.property.id)}
        onToggle={toggleProperty}
      />
    ) : (
      <SwipeableRow item={item} listName={listName} />
    );
  }

  const canCompare = listName === 'like' && likes.length >= MINIMUM_COMPARED_COUNT;
  return (
    <Screen>
      <LargeHeader title="Lists">
        {selectedIds ? (
          <TextButton label="Cancel" onPress={cancelSelection} />
        ) : (
          canCompare && <StartCompareButton onPress={startSelection} />
        )}
      </LargeHeader>
      <View className="px-4 pt-1">
        <SegmentedControl
          label="List"
          value={listName}
          onChange={changeList}
          options={[
            { value: 'like', label: 'Likes', icon: 'heart', count: likes.length },
            {
              value: 'pass',
              label: 'Passed',
              count: passes.length,
              hasDot: passes.some((item) => item.priceCut),
            },
          ]}
        />
        {items.length > 0 && (
          <View className="mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2">
            {cutItems.length > 0 ? (
              <Chip
                role="checkbox"
                icon="pricetag-outline"
                label={formatCount(cutItems.length, 'price cut')}
                isSelected={showsOnlyCuts}
                onPress={() => setIsCutFilterOn(!showsOnlyCuts)}
              />
            ) : (
              <Text variant="subhead" color="secondary">
                {formatCount(items.length, 'property', 'properties')}
              </Text>
            )}
            <SortControl sort={sort} />
          </View>
        )}
      </View>
      <PropertyList
        viewKey={[listName, sort.key, sort.direction, showsOnlyCuts].join()}
        items={showsOnlyCuts ? cutItems : sortedItems}
        renderItem={renderRow}
        emptyContent={<ListPlaceholder listName={listName} />}
      />
      {selectedIds && <CompareButton selectedCount={selectedIds.length} onPress={openCompare} />}
    </Screen>
  );
}
