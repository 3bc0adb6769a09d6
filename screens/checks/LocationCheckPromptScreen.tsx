import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { AnswerButtons } from '@/components/checks/AnswerButtons';
import { CheckCountdown } from '@/components/checks/CheckCountdown';
import { CheckHeader } from '@/components/checks/CheckHeader';
import { TimeoutConsequence } from '@/components/checks/TimeoutConsequence';
import { useValueFrozenDuringHold } from '@/components/sos/useValueFrozenDuringHold';
import { Screen } from '@/components/ui/Screen';
import { useCheckParties } from '@/hooks/useCheckParties';
import { useServices } from '@/hooks/useServices';
import { formatPromptTitle } from '@/services/checks/checkMessages';
import { useChecksStore } from '@/store/checksStore';

/** `useCheckNavigation` opens this screen, and closes it once no check is open. */
export function LocationCheckPromptScreen() {
  const { checks } = useServices();
  const openChecks = useValueFrozenDuringHold(useChecksStore((state) => state.openChecks));
  const parties = useCheckParties(openChecks);

  useFocusEffect(
    useCallback(() => {
      checks.setPromptFocused(true);
      return () => checks.setPromptFocused(false);
    }, [checks]),
  );

  if (!parties[0]) return <Screen variant="bare">{null}</Screen>;

  const requesterNames = parties.map(({ requester }) => requester.displayName);
  return (
    <Screen variant="bare" footer={<AnswerButtons checks={openChecks} />}>
      <CheckHeader title={formatPromptTitle(requesterNames)} parties={parties} />
      <CheckCountdown check={parties[0].check} requesterCount={parties.length} />
      <TimeoutConsequence parties={parties} />
    </Screen>
  );
}
