import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { formatCount } from '@/lib/format';
import { selectPriceCutCount, useAppSelector } from '@/store';
import { shadows } from '@/theme';
import {
  CountBadge,
  Icon,
  type IconName,
  TAB_BAR_HEIGHT,
  Text,
  Touchable,
  useTabBarBottom,
} from '@/ui';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: Tab[] = [
  { routeName: 'index', label: 'Discover', icon: 'albums-outline', selectedIcon: 'albums' },
  { routeName: 'lists', label: 'Lists', icon: 'heart-outline', selectedIcon: 'heart' },
  { routeName: 'map', label: 'Map', icon: 'map-outline', selectedIcon: 'map' },
  { routeName: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

/** A floating pill in which only the selected tab shows its label. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const bottom = useTabBarBottom();
  const priceCutCount = useAppSelector(selectPriceCutCount);
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      className="absolute flex-row items-center self-center rounded-full border border-border bg-surface px-[5px]"
      style={[{ bottom, height: TAB_BAR_HEIGHT }, shadows.floating]}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
          priceCutCount={tab.routeName === 'lists' ? priceCutCount : 0}
          onPress={() => navigation.navigate(tab.routeName)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  priceCutCount: number;
  onPress: () => void;
}

function TabButton({ tab, isSelected, priceCutCount, onPress }: TabButtonProps) {
  const hasBadge = priceCutCount > 0;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={hasBadge ? `${tab.label}, ${formatCount(priceCutCount, 'price cut')}` : tab.label}
      className="py-[5px]"
      onPress={onPress}
    >
      <View
        className={`h-10 min-w-[52px] flex-row items-center justify-center gap-2 rounded-full px-3.5 ${isSelected ? 'bg-accent-tint' : ''}`}
      >
        <View>
          <Icon
            name={isSelected ? tab.selectedIcon : tab.icon}
            color={isSelected ? 'accent' : 'secondary'}
          />
          <CountBadge count={priceCutCount} className="-top-1.5 left-3" />
        </View>
        {isSelected && (
          <Text variant="footnote" weight="semibold" color="accent">
            {tab.label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
