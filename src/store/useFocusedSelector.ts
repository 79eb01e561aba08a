import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from './rootReducer';

/**
 * Like `useAppSelector`, but follows the store only while the screen is focused. Tabs stay mounted,
 * and a hidden one must cost nothing at a swipe. `select` must return a stable value for one state.
 */
export function useFocusedSelector<Value>(select: (state: RootState) => Value): Value {
  const store = useStore<RootState>();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => {}),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
