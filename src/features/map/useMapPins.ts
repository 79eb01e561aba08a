import { useIsFocused } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';

import { type Api, type StackPin, toStackQuery } from '@/api';
import { selectArea, useAppSelector } from '@/store';
import { useFocusedSelector } from '@/store/useFocusedSelector';
import { type Query, useApiQuery } from '@/sync';

import { type PinSource, selectLikedPins, selectStackPins } from './pins';
import type { MapPin } from './protocol';

/** Fetches each time that `isActive` turns true. The area's last result stays meanwhile. */
function useServerPins(isActive: boolean): Query<StackPin[]> {
  const area = useAppSelector(selectArea);
  const query = useApiQuery(
    useMemo(() => {
      if (!isActive) return null;
      return async (api: Api) => ({ area, pins: await api.getStackPins(toStackQuery(area)) });
    }, [area, isActive]),
  );
  const [result, setResult] = useState(query.data);
  if (query.data && query.data !== result) setResult(query.data);
  return { ...query, data: isEqual(result?.area, area) ? result?.pins : undefined };
}

export interface MapPins {
  pins: MapPin[];
  /** The request for the rest of the stack, while `pins` are only its cached cards. */
  pendingQuery: Query<unknown> | null;
}

export function useMapPins(source: PinSource): MapPins {
  const isFocused = useIsFocused();
  const serverPins = useServerPins(source === 'stack' && isFocused);
  const pins = useFocusedSelector((state) =>
    source === 'likes' ? selectLikedPins(state) : selectStackPins(state, serverPins.data),
  );

  return { pins, pendingQuery: source === 'stack' && !serverPins.data ? serverPins : null };
}
