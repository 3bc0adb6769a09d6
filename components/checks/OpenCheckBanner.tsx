import { useNavigation } from '@react-navigation/native';

import type { LocationCheck } from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { useCheckParties } from '@/hooks/useCheckParties';
import { useServerNow } from '@/hooks/useServerNow';
import { formatPromptTitle } from '@/services/checks/checkMessages';
import { convertToMs, formatCountdown, SECOND_MS } from '@/utils/time';

/** Leads back to the prompt from another screen. `checks` has the earliest expiry first. */
export function OpenCheckBanner({ checks }: { checks: LocationCheck[] }) {
  const navigation = useNavigation();
  const nowMs = useServerNow(SECOND_MS);
  const parties = useCheckParties(checks);
  if (!parties[0]) return null;

  return (
    <Banner
      tone="pending"
      icon="timer"
      title={formatPromptTitle(parties.map(({ requester }) => requester.displayName))}
      message={`${formatCountdown(convertToMs(parties[0].check.expiresAt) - nowMs)} left to answer`}
      onPress={() => navigation.navigate('LocationCheckPrompt')}
    />
  );
}
