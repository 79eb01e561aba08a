import type { DataServices, Unsubscribe } from '@/services';
import { type AppStore, selectStackCards } from '@/store';

import { observeState } from './observe';

/** Downloads the first photo of each cached card once, so that the stack is whole offline. */
export function startPhotoPrefetch(store: AppStore, { prefetchPhoto }: DataServices): Unsubscribe {
  const requestedUrls = new Set<string>();

  function prefetchNewPhotos(): void {
    for (const {
      photos: [url],
    } of selectStackCards(store.getState())) {
      if (url === undefined || requestedUrls.has(url)) continue;
      requestedUrls.add(url);
      prefetchPhoto(url);
    }
  }

  prefetchNewPhotos();
  return observeState(store, selectStackCards, prefetchNewPhotos);
}
