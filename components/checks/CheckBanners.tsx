import { useChecksStore } from '@/store/checksStore';
import { useSessionStore } from '@/store/sessionStore';
import { useIsSosActive } from '@/store/sosStore';

import { NudgeBanner } from './NudgeBanner';
import { OpenCheckBanner } from './OpenCheckBanner';
import { OutcomeBanner } from './OutcomeBanner';
import { TimeoutShareBanners } from './TimeoutShareBanners';

/** A share is always shown. Nudges and outcomes wait while an SOS or a check needs the user. */
export function CheckBanners() {
  const isInMainApp = useSessionStore(
    (state) => state.status === 'signedIn' && state.hasCompletedOnboarding,
  );
  const isSosActive = useIsSosActive();
  const openChecks = useChecksStore((state) => state.openChecks);
  const isPromptFocused = useChecksStore((state) => state.isPromptFocused);
  const hasOpenCheck = openChecks.length > 0;

  return (
    <>
      <TimeoutShareBanners />
      {isInMainApp && hasOpenCheck && !isPromptFocused && <OpenCheckBanner checks={openChecks} />}
      {isInMainApp && !hasOpenCheck && !isSosActive && (
        <>
          <OutcomeBanner />
          <NudgeBanner />
        </>
      )}
    </>
  );
}
