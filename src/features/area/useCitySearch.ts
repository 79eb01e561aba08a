import { useMemo } from 'react';

import type { Api, City } from '@/api';
import { selectCities, useAppSelector } from '@/store';
import { type Query, useApiQuery } from '@/sync';

import { createCitySearch } from './citySearch';

const DEBOUNCE_MS = 150;
const MAX_RESULT_COUNT = 12;

/**
 * Searches on the server. The cached list answers meanwhile, offline, and for a misspelt name that
 * the server does not match; `data` is undefined while neither can answer. An empty `text` lists
 * the largest towns, and null searches nothing.
 */
export function useCitySearch(text: string | null): Query<City[]> {
  const cachedCities = useAppSelector(selectCities);
  const searchCache = useMemo(() => createCitySearch(cachedCities), [cachedCities]);
  const hasCache = cachedCities.length > 0;
  const needsServer = text !== null && (text.trim() !== '' || !hasCache);

  const query = useApiQuery(
    useMemo(() => (needsServer ? (api: Api) => api.getCities(text) : null), [needsServer, text]),
    { debounceMs: DEBOUNCE_MS },
  );
  const serverCities = query.isLoading ? undefined : query.data;
  const cities = useMemo(
    () => (serverCities?.length || !hasCache ? serverCities : searchCache(text ?? '')),
    [serverCities, hasCache, searchCache, text],
  );

  return { ...query, data: cities?.slice(0, MAX_RESULT_COUNT) };
}
