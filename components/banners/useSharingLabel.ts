import { useSharingConditions } from '@/components/sos/useSharingFacts';
import { describeShareNotices } from '@/services/checks/checkMessages';
import { getBlockedStatus } from '@/services/sos/sharingStatus';
import { useCheckInStore, type CheckInShare } from '@/store/checkInStore';
import { useChecksStore } from '@/store/checksStore';
import { useIsSosActive, useSosStore } from '@/store/sosStore';

export function getCheckInShareTitle(shares: CheckInShare[]): string {
  return areSharesDelivered(shares)
    ? 'Your location was shared once'
    : 'Sharing your location once';
}

export function areSharesDelivered(shares: CheckInShare[]): boolean {
  return shares.every((share) => share.phase === 'delivered');
}

/** Returns one line for the first of the amber banners, or null while there is none. */
export function useSharingLabel(): string | null {
  const isSosActive = useIsSosActive();
  const hasLocalSos = useSosStore((state) => state.localSos !== null);
  const isSosSharing = getBlockedStatus(useSharingConditions()) === null && hasLocalSos;
  const checkInShares = useCheckInStore((state) => state.locationShares);
  const timeoutShare = useChecksStore((state) => state.shareNotices.at(-1));

  if (isSosActive) return isSosSharing ? 'SOS and location sharing are on' : 'Your SOS is on';
  if (checkInShares.length > 0) return getCheckInShareTitle(checkInShares);
  return timeoutShare ? describeShareNotices([timeoutShare]).title : null;
}
