/** Actions that several slices handle. */
import { createAction } from '@reduxjs/toolkit';

import type { Property } from '@/api';

import type { QueueEntry } from './records';

export const editQueued = createAction<QueueEntry>('editQueued');

export interface Settlement {
  accepted: QueueEntry[];
  /** Entries that the server will never accept. */
  rejected: QueueEntry[];
}

export const editsSettled = createAction<Settlement>('editsSettled');

/** The two clocks at the same instant, in epoch milliseconds. */
export const clockCorrected = createAction<{ serverTime: number; deviceTime: number }>(
  'clockCorrected',
);

export const stackPageReceived = createAction<{
  properties: Property[];
  /** The ids of `properties` that are still undecided on this device, best first. */
  cardIds: string[];
  nextCursor: string | null;
  totalCount: number;
  isCatalogueEmpty: boolean;
}>('stackPageReceived');

export const propertiesEvicted = createAction<string[]>('propertiesEvicted');
