/** Queries that answer at once from the device's cache, and refresh it behind the screen. */
import { useCallback } from 'react';

import type { ComparableSales, Property } from '@/api';
import { type RootState, selectProperty, useAppDispatch, useAppSelector } from '@/store';
import {
  type AppThunk,
  comparableSalesReceived,
  receiveProperties,
  selectComparableSales,
} from '@/store/internal';

import { callApi } from '../callApi';
import { type Query, useApiQuery } from './useApiQuery';

function useCachedQuery<Data>(
  propertyId: string,
  selectCached: (state: RootState, propertyId: string) => Data | undefined,
  load: (propertyId: string) => AppThunk<Promise<void>>,
): Query<Data> {
  const dispatch = useAppDispatch();
  const data = useAppSelector((state) => selectCached(state, propertyId));
  const query = useApiQuery(
    useCallback(() => dispatch(load(propertyId)), [dispatch, load, propertyId]),
  );
  const error = data === undefined ? query.error : null;
  return { data, isLoading: data === undefined && error === null, error, retry: query.retry };
}

const loadProperty =
  (propertyId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(receiveProperties([await dispatch(callApi((api) => api.getProperty(propertyId)))]));
  };

const loadComparableSales =
  (propertyId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const sales = await dispatch(callApi((api) => api.getComparableSales(propertyId)));
    dispatch(comparableSalesReceived({ propertyId, sales }));
  };

/** An id that names no property fails with the code `not_found` or `invalid_request`. */
export function useProperty(propertyId: string): Query<Property> {
  // The server accepts an id in either case, and answers in lower case.
  return useCachedQuery(propertyId.toLowerCase(), selectProperty, loadProperty);
}

export function useComparableSales(propertyId: string): Query<ComparableSales> {
  return useCachedQuery(propertyId, selectComparableSales, loadComparableSales);
}
