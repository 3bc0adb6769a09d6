import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/hooks/useServices';
import { useStatusContext } from '@/hooks/useStatusContext';
import { describeOutcome } from '@/services/checks/checkMessages';
import { findNewestCheck, getCheckProgress } from '@/services/checks/checkProgress';
import { useChecksStore } from '@/store/checksStore';
import { useGroupsStore } from '@/store/groupsStore';
import { useUserId } from '@/store/sessionStore';
import { findMember } from '@/utils/members';

/** Tells a requester one outcome that they have not seen on the Member screen, a timeout first. */
export function OutcomeBanner() {
  const navigation = useNavigation();
  const { checks } = useServices();
  const userId = useUserId();
  const statusContext = useStatusContext();
  const groups = useGroupsStore((state) => state.groups);
  const recordsByCheckId = useChecksStore((state) => state.recordsByCheckId);

  const unseenOutcomes = groups.flatMap((group) =>
    group.locationChecks.flatMap((check) => {
      if (check.requesterId !== userId || recordsByCheckId[check.id]?.isDismissed) return [];
      const target = findMember(group, check.targetId);
      if (!target || findNewestCheck(groups, userId, target.userId) !== check) return [];
      const text = describeOutcome(check, target.displayName);
      return text && getCheckProgress(check, target, statusContext) ? [{ check, text }] : [];
    }),
  );
  const outcome =
    unseenOutcomes.find(({ check }) => check.state === 'timed_out') ?? unseenOutcomes[0];
  if (!outcome) return null;

  const { check, text } = outcome;
  const isAnswered = check.state === 'answered';
  return (
    <Banner
      tone={isAnswered ? 'success' : 'pending'}
      icon={isAnswered ? 'checkmark-circle' : 'timer'}
      {...text}
      onPress={() =>
        navigation.navigate('Member', { groupId: check.groupId, userId: check.targetId })
      }
      onDismiss={() => checks.dismissChecks([check])}
    />
  );
}
