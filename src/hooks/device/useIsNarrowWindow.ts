import { useWindowDimensions } from 'react-native';

/** The window width, divided by the font scale, below which a half-width card needs its compact layout. */
const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
