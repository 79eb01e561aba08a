/** Queries that answer at once from the device's cache, and refresh it behind the screen. */
import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback, useEffect } from 'react';

import type { Api, ComparableSales, Property } from '@/api';
import { type RootState, selectProperty, useAppDispatch, useAppSelector } from '@/store';
import {
  applyServerChange,
  comparableSalesReceived,
  propertiesReceived,
  selectComparableSales,
} from '@/store/internal';

import { type Query, useApiQuery } from './useApiQuery';

function useCachedQuery<Data>(
  propertyId: string,
  selectCached: (state: RootState, propertyId: string) => Data | undefined,
  fetchAction: (api: Api, propertyId: string) => Promise<UnknownAction>,
): Query<Data> {
  const dispatch = useAppDispatch();
  const data = useAppSelector((state) => selectCached(state, propertyId));
  const query = useApiQuery(
    useCallback((api: Api) => fetchAction(api, propertyId), [fetchAction, propertyId]),
  );

  useEffect(() => {
    if (query.data) dispatch(applyServerChange(query.data));
  }, [dispatch, query.data]);

  const error = data === undefined ? query.error : null;
  return { data, isLoading: data === undefined && error === null, error, retry: query.retry };
}

const fetchProperty = async (api: Api, propertyId: string) =>
  propertiesReceived([await api.getProperty(propertyId)]);

const fetchComparableSales = async (api: Api, propertyId: string) =>
  comparableSalesReceived({ propertyId, sales: await api.getComparableSales(propertyId) });

/** An id that names no property fails with the code `not_found` or `invalid_request`. */
export function useProperty(propertyId: string): Query<Property> {
  return useCachedQuery(propertyId, selectProperty, fetchProperty);
}

export function useComparableSales(propertyId: string): Query<ComparableSales> {
  return useCachedQuery(propertyId, selectComparableSales, fetchComparableSales);
}
