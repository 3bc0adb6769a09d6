import { Banner } from '@/components/ui/Banner';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useServices } from '@/hooks/useServices';
import { describeShareNotices } from '@/services/checks/checkMessages';
import { type TimeoutShareNotice, useChecksStore } from '@/store/checksStore';

const PHASES: TimeoutShareNotice['phase'][] = ['sending', 'unconfirmed', 'confirmed'];

/** The amber banner of a timeout share, which stays until it is dismissed. One per phase. */
export function TimeoutShareBanners() {
  const { checks } = useServices();
  const shareNotices = useChecksStore((state) => state.shareNotices);
  const isNarrow = useIsNarrow();

  return PHASES.map((phase) => {
    const notices = shareNotices.filter((notice) => notice.phase === phase);
    const [firstNotice, ...otherNotices] = notices;
    if (!firstNotice) return null;

    const { title, message } = describeShareNotices([firstNotice, ...otherNotices]);
    const dismiss = () => checks.dismissShareNotices(notices.map(({ checkId }) => checkId));
    return (
      <Banner
        key={phase}
        tone="sharing"
        icon="bulb"
        title={title}
        // `message` continues the sentence of `title`, so they can share lines.
        {...(isNarrow ? { titleSuffix: ` ${message}` } : { message })}
        onDismiss={phase === 'sending' ? undefined : dismiss}
      />
    );
  });
}
