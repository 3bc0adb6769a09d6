import { useWindowDimensions } from 'react-native';

import type { CheckParties } from '@/hooks/useCheckParties';

const REGULAR_LAYOUT_MIN_HEIGHT = 760;
/** A longer name adds a third line to the title. */
const REGULAR_LAYOUT_MAX_NAME_LENGTH = 12;

/** Whether the prompt must shrink to show the timeout's consequence without scrolling. */
export function useIsCompactLayout(parties: CheckParties[]): boolean {
  const { height, fontScale } = useWindowDimensions();
  return (
    height / fontScale < REGULAR_LAYOUT_MIN_HEIGHT ||
    parties.length > 1 ||
    parties.some(({ requester }) => requester.displayName.length > REGULAR_LAYOUT_MAX_NAME_LENGTH)
  );
}
