import { useWindowDimensions } from 'react-native';

const NARROW_MAX_WIDTH = 360;

/** Whether little fits on one line, because the display is narrow or the text is large. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_MAX_WIDTH;
}
