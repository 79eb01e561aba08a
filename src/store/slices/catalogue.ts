/** Caches of the server's public data. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import type { City, ComparableSales, Property } from '@/api';

import { propertiesEvicted, stackPageReceived } from '../actions';

/** An unchanged property keeps its identity, so it is neither rendered nor written again. */
function mergeProperties(cache: Record<string, Property>, properties: Property[]): void {
  for (const property of properties) {
    if (!isEqual(cache[property.id], property)) cache[property.id] = property;
  }
}

function evictEntries(cache: Record<string, unknown>, { payload }: PayloadAction<string[]>): void {
  for (const propertyId of payload) delete cache[propertyId];
}

export const propertiesSlice = createSlice({
  name: 'properties',
  initialState: {} as Record<string, Property>,
  reducers: {
    propertiesReceived: (cache, { payload }: PayloadAction<Property[]>) =>
      mergeProperties(cache, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(stackPageReceived, (cache, { payload }) =>
        mergeProperties(cache, payload.properties),
      )
      .addCase(propertiesEvicted, evictEntries),
});

export const comparableSalesSlice = createSlice({
  name: 'comparableSales',
  initialState: {} as Record<string, ComparableSales>,
  reducers: {
    comparableSalesReceived(
      cache,
      { payload }: PayloadAction<{ propertyId: string; sales: ComparableSales }>,
    ) {
      cache[payload.propertyId] = payload.sales;
    },
  },
  extraReducers: (builder) => builder.addCase(propertiesEvicted, evictEntries),
});

export const citiesSlice = createSlice({
  name: 'cities',
  initialState: [] as City[],
  reducers: { citiesReceived: (_, { payload }: PayloadAction<City[]>) => payload },
});

export const { propertiesReceived } = propertiesSlice.actions;
export const { comparableSalesReceived } = comparableSalesSlice.actions;
export const { citiesReceived } = citiesSlice.actions;
