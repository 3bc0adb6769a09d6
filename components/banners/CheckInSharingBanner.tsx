import { Banner } from '@/components/ui/Banner';
import { useCheckInStore } from '@/store/checkInStore';
import { useGroupsStore } from '@/store/groupsStore';
import { useSessionStore } from '@/store/sessionStore';
import { formatNameList } from '@/utils/names';
import { areSharesDelivered, getCheckInShareTitle } from './useSharingLabel';

/** The amber banner for check-ins with location. Overlapping check-ins share one banner. */
export function CheckInSharingBanner() {
  const shares = useCheckInStore((state) => state.locationShares);
  const groups = useGroupsStore((state) => state.groups);
  const progress = useSessionStore(({ status }) =>
    status === 'expired' ? 'after you sign in' : '· Sending…',
  );
  if (shares.length === 0) return null;

  const groupIds = new Set(shares.flatMap((share) => share.groupIds));
  const groupNames = groups.filter(({ id }) => groupIds.has(id)).map(({ name }) => name);
  const audience = `with ${formatNameList(groupNames) || 'your groups'}`;

  return (
    <Banner
      tone="sharing"
      icon="bulb"
      title={getCheckInShareTitle(shares)}
      message={areSharesDelivered(shares) ? audience : `${audience} ${progress}`}
    />
  );
}
