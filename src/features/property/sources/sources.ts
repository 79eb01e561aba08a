import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { SourceRef } from '@/api';

const PLATFORM_NAMES = new Map([
  ['bienici', 'Bien’ici'],
  ['notaires', 'Immobilier.notaires'],
]);

/** An operator names the other platforms: "agence-du-golfe" reads "Agence du golfe". */
export function getPlatformName(platform: string): string {
  const words = platform.replace(/[-_]+/g, ' ');
  return PLATFORM_NAMES.get(platform) ?? words.charAt(0).toUpperCase() + words.slice(1);
}

export function describeLastSeen({ lastSeenAt }: SourceRef, today: Date): string {
  const dayCount = differenceInCalendarDays(today, lastSeenAt);
  if (dayCount <= 0) return 'Seen today';
  return dayCount === 1 ? 'Seen yesterday' : `Seen ${dayCount} days ago`;
}

/** Null for any other scheme, with which a listing could launch another app. */
export function getWebUrl({ url }: SourceRef): string | null {
  return url !== null && /^https?:\/\//i.test(url) ? url : null;
}

/**
 * The most recently seen listing comes first, as it is the likeliest to be online still. Listings
 * that would read the same, with one platform and one URL or none, appear once.
 */
export function listSources(sourceRefs: SourceRef[]): SourceRef[] {
  return [...sourceRefs]
    .sort((a, b) => Date.parse(b.lastSeenAt) - Date.parse(a.lastSeenAt))
    .filter(
      ({ platform, url }, index, sorted) =>
        index === sorted.findIndex((other) => other.platform === platform && other.url === url),
    );
}

export function findMainUrl(sourceRefs: SourceRef[]): string | undefined {
  return listSources(sourceRefs)
    .map(getWebUrl)
    .find((url) => url !== null);
}
