import type { CheckParties } from '@/hooks/useCheckParties';
import { useIsCompact } from '@/hooks/useIsCompact';

/** A longer name adds a third line to the title. */
const REGULAR_LAYOUT_MAX_NAME_LENGTH = 12;

/** Whether the prompt must shrink to show the timeout's consequence without scrolling. */
export function useIsCompactLayout(parties: CheckParties[]): boolean {
  const isCompactDisplay = useIsCompact();
  return (
    isCompactDisplay ||
    parties.length > 1 ||
    parties.some(({ requester }) => requester.displayName.length > REGULAR_LAYOUT_MAX_NAME_LENGTH)
  );
}
