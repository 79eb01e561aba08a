import { openURL } from 'expo-linking';

import { useShowToast } from '@/ui';

/** Returns a function that opens a listing's URL in the external browser. */
export function useOpenListing(): (url: string) => void {
  const showToast = useShowToast();
  return (url) => {
    openURL(url).catch(() => showToast({ message: 'No browser could open this listing' }));
  };
}
