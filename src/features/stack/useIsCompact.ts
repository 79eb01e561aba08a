import { useWindowDimensions } from 'react-native';

/** True on small phones and with large text, where the card's details would crowd out its photo. */
export function useIsCompact(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width / fontScale < 350 || height < 640;
}
