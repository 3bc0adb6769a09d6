import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/hooks/useServices';
import { describeShareNotices } from '@/services/checks/checkMessages';
import { type TimeoutShareNotice, useChecksStore } from '@/store/checksStore';

const PHASES: TimeoutShareNotice['phase'][] = ['sending', 'unconfirmed', 'confirmed'];

/** The amber banner of a timeout share, which stays until it is dismissed. One per phase. */
export function TimeoutShareBanners() {
  const { checks } = useServices();
  const shareNotices = useChecksStore((state) => state.shareNotices);

  return PHASES.map((phase) => {
    const notices = shareNotices.filter((notice) => notice.phase === phase);
    const [firstNotice, ...otherNotices] = notices;
    if (!firstNotice) return null;

    const dismiss = () => checks.dismissShareNotices(notices.map(({ checkId }) => checkId));
    return (
      <Banner
        key={phase}
        tone="sharing"
        icon="bulb"
        {...describeShareNotices([firstNotice, ...otherNotices])}
        onDismiss={phase === 'sending' ? undefined : dismiss}
      />
    );
  });
}
