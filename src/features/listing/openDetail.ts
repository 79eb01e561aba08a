import { router } from 'expo-router';

/** `navigate` rather than `push`, so that a double tap opens one screen. */
export function openDetail(propertyId: string): void {
  router.navigate({ pathname: '/property/[id]', params: { id: propertyId } });
}
