import { useCallback, useEffect, useMemo, useState } from 'react';

import { type Api, ApiError } from '@/api';
import { selectIsOnline, useAppDispatch, useAppSelector } from '@/store';

import { callApi } from '../callApi';

export interface Query<Data> {
  /** While a new request loads, this is still the previous one's result. */
  data: Data | undefined;
  isLoading: boolean;
  /** Null unless the current request failed. Offline, its kind is `network`. */
  error: ApiError | null;
  retry: () => void;
}

interface Outcome<Data> {
  attempt: object;
  data?: Data;
  error?: ApiError;
}

const OFFLINE_ERROR = new ApiError('network');

/**
 * Runs `request` when its identity changes and when the connection returns, so wrap it in
 * `useCallback`. Null runs nothing. A result that arrives after a newer request is discarded.
 */
export function useApiQuery<Data>(
  request: ((api: Api) => Promise<Data>) | null,
  { debounceMs = 0 } = {},
): Query<Data> {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Data> | null>(null);
  const attempt = useMemo(
    () => (request && isOnline ? { request, retryCount } : null),
    [request, isOnline, retryCount],
  );

  useEffect(() => {
    if (!attempt) return;
    let isCurrent = true;
    const send = () =>
      dispatch(callApi(attempt.request)).then(
        (data) => isCurrent && setOutcome({ attempt, data }),
        (error: ApiError) => isCurrent && setOutcome({ attempt, error }),
      );
    const timer = debounceMs > 0 ? setTimeout(send, debounceMs) : void send();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [attempt, debounceMs, dispatch]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);

  if (!attempt) {
    return { data: undefined, isLoading: false, error: request && OFFLINE_ERROR, retry };
  }
  const isLoading = outcome?.attempt !== attempt;
  return { data: outcome?.data, isLoading, error: (!isLoading && outcome.error) || null, retry };
}
