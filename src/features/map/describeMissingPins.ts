import { router } from 'expo-router';

import { getErrorMessage } from '@/api';
import { formatCount } from '@/lib/format';

import type { MapMessageProps } from './MapMessage';
import type { PinSource } from './pins';
import type { MapPins } from './useMapPins';

const NO_LIKES: MapMessageProps = {
  icon: 'heart-outline',
  title: 'No likes yet',
  message: 'The properties you like appear here.',
  action: { label: 'Start swiping', onPress: () => router.navigate('/') },
};

const EMPTY_STACK: MapMessageProps = {
  icon: 'search',
  title: 'No more properties here',
  message: 'Nothing is left to see with this area and these filters.',
  action: { label: 'Widen radius', onPress: () => router.navigate('/area') },
};

const EMPTY_CATALOGUE: MapMessageProps = {
  icon: 'hourglass-outline',
  title: 'No listings loaded yet',
  message: 'Properties appear here as soon as Rendita has them.',
};

interface PinContext {
  source: PinSource;
  isOnline: boolean;
  isCatalogueEmpty: boolean;
}

/** Says why pins are missing, or returns null when none is or they are on their way. */
export function describeMissingPins(
  { pins, pendingQuery }: MapPins,
  { source, isOnline, isCatalogueEmpty }: PinContext,
): MapMessageProps | null {
  if (pendingQuery && !isOnline) {
    return {
      icon: 'cloud-offline-outline',
      title: `${formatCount(pins.length, 'card')} saved on this phone`,
      message: 'The rest of the stack appears when you’re back online.',
    };
  }
  if (pendingQuery?.error) {
    return {
      icon: 'cloud-offline-outline',
      title: 'Couldn’t load the whole stack',
      message: getErrorMessage(pendingQuery.error),
      action: { label: 'Try again', onPress: pendingQuery.retry },
    };
  }
  if (pendingQuery || pins.length > 0) return null;
  if (source === 'likes') return NO_LIKES;
  return isCatalogueEmpty ? EMPTY_CATALOGUE : EMPTY_STACK;
}
