import { useWindowDimensions } from 'react-native';

const REGULAR_WINDOW_MIN_HEIGHT = 760;

/** Whether the prompt needs its compact layout to show the timeout's consequence without scrolling. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < REGULAR_WINDOW_MIN_HEIGHT;
}
