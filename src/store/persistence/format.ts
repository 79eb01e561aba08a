/** The layout of the device's storage. docs/sync.md describes it and how to change it. */
import type { UserState } from '../rootReducer';

const FORMAT_VERSION = 'v1';

/** Holds the signed-in user. */
export const SESSION_KEY = `${FORMAT_VERSION}/session`;

/** Slices stored as one key an entry, so that a change writes only that entry. */
export const COLLECTIONS = ['confirmed', 'queue', 'properties', 'comparableSales'] as const;

/** Slices stored whole, each under one key. */
export const DOCUMENTS = [
  'clock',
  'history',
  'stack',
  'preferences',
  'cities',
  'checkpoints',
] as const;

export function getUserPrefix(userId: string): string {
  return `${FORMAT_VERSION}/users/${userId}/`;
}

export function getSliceKey(userId: string, sliceName: keyof UserState): string {
  return `${getUserPrefix(userId)}${sliceName}`;
}
