import { useMemo } from 'react';

import type { User } from '@/api/generated';
import { useConnectionStore } from '@/store/connectionStore';
import { useSosStore } from '@/store/sosStore';

import { SosMap } from './SosMap';

export function OwnSosMap({ sosId, user }: { sosId: string; user: User }) {
  const unsentTrail = useSosStore((state) => state.unsentTrail);
  const hasUploaded = useSosStore((state) => state.uploadedPointAtMs !== null);
  const isOffline = useConnectionStore((state) => state.status === 'offline');
  const person = useMemo(
    () => ({ userId: user.id, displayName: user.displayName ?? '', photoId: user.photoId }),
    [user],
  );
  // Online, each point is unsent for one round trip; labelling that would make the pin flicker.
  const isBacklogged = unsentTrail.length > (isOffline || !hasUploaded ? 0 : 1);

  return (
    <SosMap
      sosId={sosId}
      person={person}
      isActive
      unsentTrail={unsentTrail}
      statusLabel={isBacklogged ? 'not sent yet' : undefined}
      emptyMessage="No location to show"
    />
  );
}
