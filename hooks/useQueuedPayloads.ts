import { useShallow } from 'zustand/react/shallow';

import { selectPayloads, type QueueKind } from '@/services/queue/queueTypes';
import { useQueueStore } from '@/store/queueStore';

/** Returns the writes of one kind that are still "Sending…", oldest first. */
export function useQueuedPayloads<Payload>(kind: QueueKind<Payload>): Payload[] {
  return useQueueStore(useShallow((state) => selectPayloads(state.entries, kind)));
}
