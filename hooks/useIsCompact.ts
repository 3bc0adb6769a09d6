import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_HEIGHT = 700;

/** Whether little fits on the display, because it is short or the text is large. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_MAX_HEIGHT;
}
