import { useChecksStore } from '@/store/checksStore';
import { useIsSosActive } from '@/store/sosStore';

import { NudgeBanner } from './NudgeBanner';
import { OpenCheckBanner } from './OpenCheckBanner';
import { OutcomeBanner } from './OutcomeBanner';

/** Nudges and outcomes wait while an SOS or a check needs the user. */
export function CheckBanners() {
  const isSosActive = useIsSosActive();
  const openChecks = useChecksStore((state) => state.openChecks);
  const isPromptFocused = useChecksStore((state) => state.isPromptFocused);

  if (openChecks.length > 0) return !isPromptFocused && <OpenCheckBanner checks={openChecks} />;
  if (isSosActive) return null;
  return (
    <>
      <OutcomeBanner />
      <NudgeBanner />
    </>
  );
}
