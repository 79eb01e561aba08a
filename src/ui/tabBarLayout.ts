import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 52;

/** Distance from the bottom of the screen to the floating tab bar. */
export function useTabBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** Bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useTabBarBottom() + TAB_BAR_HEIGHT + 12;
}
