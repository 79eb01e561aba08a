import type { Unsubscribe } from '@/services';
import type { AppStore, RootState } from '@/store';

/** Calls `listener` each time that the selected value changes. */
export function observeState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previous = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === previous) return;
    previous = value;
    listener(value);
  });
}
