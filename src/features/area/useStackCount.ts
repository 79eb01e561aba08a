import { useMemo } from 'react';

import { type Api, type SearchArea, toStackQuery } from '@/api';
import { type Query, useApiQuery } from '@/sync';

const DEBOUNCE_MS = 200;

/** Counts the undecided properties of a draft `area`. Null counts nothing. */
export function useStackCount(area: SearchArea | null): Query<number> {
  const request = useMemo(
    () => area && ((api: Api) => api.getStackCount(toStackQuery(area))),
    [area],
  );
  return useApiQuery(request, { debounceMs: DEBOUNCE_MS });
}
