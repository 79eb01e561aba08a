import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { LIMITS } from '@/api';
import { selectDecisions } from '@/store';
import { type AppThunk, checkpointReached, receiveProperties } from '@/store/internal';

import { callApi } from './callApi';

const IDS_PER_REQUEST = LIMITS.propertyQuery.ids.maxItems;
const RECENT_PASS_COUNT = 200;
const FULL_REFRESH_INTERVAL_MS = hoursToMilliseconds(6);

/** Fetches properties into the cache. */
export const loadProperties =
  (propertyIds: string[]): AppThunk<Promise<void>> =>
  async (dispatch) => {
    for (let offset = 0; offset < propertyIds.length; offset += IDS_PER_REQUEST) {
      const ids = propertyIds.slice(offset, offset + IDS_PER_REQUEST);
      const properties = await dispatch(callApi((api) => api.getProperties(ids)));
      dispatch(receiveProperties(properties));
    }
  };

/** The ids of the liked and of the passed properties, the most recent first. */
const getDecidedIds =
  (): AppThunk<{ likedIds: string[]; passedIds: string[] }> => (_, getState) => {
    const listIds = (value: 'like' | 'pass') =>
      selectDecisions(getState())
        .filter(({ values }) => values.value === value)
        .map(({ subjectId }) => subjectId);
    return { likedIds: listIds('like'), passedIds: listIds('pass') };
  };

/** Fetches the properties that were decided on another device. */
export const loadMissingProperties = (): AppThunk<Promise<void>> => (dispatch, getState) => {
  const { likedIds, passedIds } = dispatch(getDecidedIds());
  const { properties } = getState();
  return dispatch(loadProperties([...likedIds, ...passedIds].filter((id) => !properties[id])));
};

/** Has the next refresh cover every decided property. */
export const expireProperties = () => checkpointReached({ propertiesRefreshedAt: 0 });

/**
 * Fetches the cached properties again, so that a sale or a new price shows. Passes can run into
 * thousands, so the older ones wait for `FULL_REFRESH_INTERVAL_MS` or for `expireProperties`.
 */
export const refreshProperties = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { checkpoints, properties, stack } = getState();
  const now = Date.now();
  const isFull = Math.abs(now - checkpoints.propertiesRefreshedAt) > FULL_REFRESH_INTERVAL_MS;
  const { likedIds, passedIds } = dispatch(getDecidedIds());
  const propertyIds = [
    // A reload of the stack covers every card but the top one.
    ...stack.cardIds.slice(0, 1),
    ...likedIds,
    ...(isFull ? passedIds : passedIds.slice(0, RECENT_PASS_COUNT)),
  ];
  // Set first, so that an expiry during the requests is not overwritten.
  if (isFull) dispatch(checkpointReached({ propertiesRefreshedAt: now }));
  try {
    await dispatch(loadProperties(propertyIds.filter((id) => properties[id])));
  } catch (error) {
    if (isFull) dispatch(expireProperties());
    throw error;
  }
};
