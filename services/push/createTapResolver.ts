import type { NotificationPayload } from '@/adapters/types';
import { getLocationCheck, type Group } from '@/api/generated';
import type { RootStackParamList } from '@/constants/routes';
import type { ServiceContext } from '@/services/serviceContext';
import { useChecksStore } from '@/store/checksStore';
import { findGroup, useGroupsStore } from '@/store/groupsStore';
import { UserFacingError } from '@/utils/errors';

type TapDestination = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/**
 * Returns a function that resolves a notification to its screen, or to null if the app needs to
 * open none. It rejects with a message for the user if the subject has ended or cannot be read.
 */
export function createTapResolver({ client, groupCache }: ServiceContext) {
  async function resolveGroup(isMatch: (group: Group) => boolean): Promise<TapDestination | null> {
    const findMatch = () => useGroupsStore.getState().groups.find(isMatch);
    if (!findMatch()) await groupCache.refetchAll();
    const group = findMatch();
    return group ? { name: 'Group', params: { groupId: group.id } } : null;
  }

  async function readCheck(checkId: string) {
    const { data: check } = await getLocationCheck({ client, path: { id: checkId } });
    if (findGroup(check.groupId)) groupCache.applyLocationCheck(check);
    else await groupCache.refetchGroup(check.groupId);
    return check;
  }

  /** A push can be late, so the check's current state decides between the prompt and "missed". */
  async function resolveIncomingCheck(checkId: string): Promise<TapDestination | null> {
    const check = await readCheck(checkId);
    if (check.state === 'cancelled')
      throw new UserFacingError('That location check was cancelled.');

    const { openChecks, missedChecks } = useChecksStore.getState();
    if (openChecks.length > 0) return { name: 'LocationCheckPrompt', params: undefined };
    if (missedChecks.length > 0) return { name: 'MissedCheck', params: undefined };
    return resolveGroup((group) => group.id === check.groupId);
  }

  async function resolveOutcome(checkId: string): Promise<TapDestination> {
    const { groupId, targetId } =
      useGroupsStore
        .getState()
        .groups.flatMap((group) => group.locationChecks)
        .find(({ id }) => id === checkId) ?? (await readCheck(checkId));
    return { name: 'Member', params: { groupId, userId: targetId } };
  }

  return async function resolveTap({
    type,
    id,
  }: NotificationPayload): Promise<TapDestination | null> {
    switch (type) {
      case 'sos:start':
      case 'sos:cancel':
        return { name: 'SosAlert', params: { sosId: id } };
      case 'sos:test':
        return { name: 'TestAlert', params: undefined };
      case 'locationCheck':
      case 'locationCheck:expired':
        return resolveIncomingCheck(id);
      case 'locationCheck:outcome':
        return resolveOutcome(id);
      case 'nudge':
        return resolveGroup((group) => group.nudges.some((nudge) => nudge.id === id));
      case 'group:join':
        return resolveGroup((group) => group.id === id);
      case 'session:start':
        return { name: 'Phones', params: undefined };
      default:
        // A newer server can send a type that this release does not know.
        return null;
    }
  };
}
