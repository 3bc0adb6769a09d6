import { Banner } from '@/components/ui/Banner';
import { useQueuedPayloads } from '@/hooks/useQueuedPayloads';
import { CHECK_IN_KIND } from '@/services/checkIns/checkInKind';
import { SOS_CANCEL_KIND, SOS_START_KIND } from '@/services/sos/sosFormats';
import { useQueueStore } from '@/store/queueStore';
import { formatCount, formatNameList } from '@/utils/names';

/** Shows what the queue holds while an expired session has paused it. */
export function UnsentWritesBanner() {
  const entryCount = useQueueStore((state) => state.entries.length);
  const checkInCount = useQueuedPayloads(CHECK_IN_KIND).length;
  const isSosUnsent = useQueuedPayloads(SOS_START_KIND).length > 0;
  const isCancelUnsent = useQueuedPayloads(SOS_CANCEL_KIND).length > 0;
  if (entryCount === 0) return null;
  if (isSosUnsent)
    return <Banner tone="sos" icon="alert-circle" title="Nobody has been alerted yet" />;
  if (isCancelUnsent) {
    return (
      <Banner
        tone="offline"
        icon="time"
        title="Sharing has stopped"
        message="Sign in again to tell your groups that your SOS has ended."
      />
    );
  }

  const otherCount = entryCount - checkInCount;
  const parts = [];
  if (checkInCount > 0) parts.push(formatCount(checkInCount, 'check-in'));
  if (otherCount > 0) parts.push(formatCount(otherCount, 'update'));

  return (
    <Banner
      tone="offline"
      icon="time"
      title={`${formatNameList(parts)} not sent yet`}
      message="Sign in again to send."
    />
  );
}
