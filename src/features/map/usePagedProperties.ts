import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { selectProperty, useAppDispatch, useAppSelector } from '@/store';
import { loadProperties, type Query, useApiQuery } from '@/sync';

const PAGE_SIZE = 30;

interface PagedProperties {
  /** The cached ones among the pages reached so far. */
  cachedIds: string[];
  query: Query<unknown>;
  loadNextPage: () => void;
}

/** A pin holds only a price, so the properties behind pins are fetched a page at a time. */
export function usePagedProperties(propertyIds: string[]): PagedProperties {
  const dispatch = useAppDispatch();
  const [pageCount, setPageCount] = useState(1);
  const reachedIds = propertyIds.slice(0, pageCount * PAGE_SIZE);
  const missingIds = useAppSelector(
    (state) => reachedIds.filter((id) => !selectProperty(state, id)),
    shallowEqual,
  );
  const query = useApiQuery(
    useMemo(
      () => (missingIds.length > 0 ? () => dispatch(loadProperties(missingIds)) : null),
      [dispatch, missingIds],
    ),
  );

  const isSettled = !query.isLoading && !query.error;
  return {
    cachedIds: reachedIds.filter((id) => !missingIds.includes(id)),
    query,
    loadNextPage: () => {
      if (isSettled && reachedIds.length < propertyIds.length) setPageCount(pageCount + 1);
    },
  };
}
