import { describeShareNotices } from '@/services/checks/checkMessages';
import { useCheckInStore, type CheckInShare } from '@/store/checkInStore';
import { useChecksStore } from '@/store/checksStore';
import { isLocationGranted, usePermissionsStore } from '@/store/permissionsStore';
import { useSessionStore } from '@/store/sessionStore';
import { useIsSosActive, useSosStore } from '@/store/sosStore';

export function getCheckInShareTitle(shares: CheckInShare[]): string {
  return areSharesDelivered(shares)
    ? 'Your location was shared once'
    : 'Sharing your location once';
}

export function areSharesDelivered(shares: CheckInShare[]): boolean {
  return shares.every((share) => share.phase === 'delivered');
}

function useIsSosSharing(): boolean {
  const isTracking = useSosStore(
    (state) => state.localSos !== null && !state.hasLocationStartFailed,
  );
  const canLocate = usePermissionsStore(
    ({ location }) => isLocationGranted(location) && location?.areServicesEnabled === true,
  );
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  return isTracking && canLocate && isSignedIn;
}

/** Returns one line for the first of the amber banners, or null while there is none. */
export function useSharingLabel(): string | null {
  const isSosActive = useIsSosActive();
  const isSosSharing = useIsSosSharing();
  const checkInShares = useCheckInStore((state) => state.locationShares);
  const timeoutShare = useChecksStore((state) => state.shareNotices.at(-1));

  if (isSosActive) return isSosSharing ? 'SOS and location sharing are on' : 'Your SOS is on';
  if (checkInShares.length > 0) return getCheckInShareTitle(checkInShares);
  return timeoutShare ? describeShareNotices([timeoutShare]).title : null;
}
