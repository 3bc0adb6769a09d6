import { useMemo } from 'react';

import { useConnectionStore } from '@/store/connectionStore';
import type { StatusContext } from '@/utils/memberStatus';

import { useServerNow } from './useServerNow';

/** Returns the ticking context that `getMemberStatus` and `getGroupStatus` take. */
export function useStatusContext(): StatusContext {
  const nowMs = useServerNow();
  const isOnline = useConnectionStore((state) => state.status === 'online');
  return useMemo(() => ({ nowMs, isOnline }), [nowMs, isOnline]);
}
