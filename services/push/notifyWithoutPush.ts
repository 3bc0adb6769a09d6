import type { LocalNotification } from '@/adapters/types';
import type { LocationCheck } from '@/api/generated';
import { describeOutcome, formatPromptTitle } from '@/services/checks/checkMessages';
import type { ChecksService } from '@/services/checks/createChecksService';
import {
  findTimeoutShareBlocker,
  readTimeoutShareConditions,
} from '@/services/checks/timeoutSharePolicy';
import type { ServiceContext } from '@/services/serviceContext';
import { findGroup } from '@/store/groupsStore';
import { canReceivePush } from '@/store/pushStore';
import { getUserId } from '@/store/sessionStore';
import { getMemberName } from '@/utils/members';

/** While no push reaches this phone, posts a local notification for each check, outcome and nudge. */
export function notifyWithoutPush(
  { adapters, clock, events }: ServiceContext,
  checks: ChecksService,
) {
  /** Events can repeat. */
  const shownKeys = new Set<string>();

  async function showOnce(notification: Omit<LocalNotification, 'channel'>) {
    const key = `${notification.payload.type}/${notification.payload.id}`;
    if (canReceivePush() || shownKeys.has(key)) return;
    shownKeys.add(key);
    await adapters.notifications.showNotification({ ...notification, channel: 'checks' });
  }

  async function notifyTarget(check: LocationCheck) {
    const group = findGroup(check.groupId);
    if (!group) return;
    const conditions = { ...readTimeoutShareConditions(check), shownAtMs: clock.getServerNowMs() };
    // No wake-up push arrives either, so only an open app can share.
    const body = findTimeoutShareBlocker(check, conditions)
      ? 'Check in to answer. Your location won’t be shared unless you choose to.'
      : `If you don’t answer in time and Porchlight is open, your location will be shared once with ${group.name}.`;
    await showOnce({
      title: formatPromptTitle([getMemberName(group, check.requesterId)]),
      body,
      payload: { type: 'locationCheck', id: check.id },
    });
    await checks.recordPresentedNotifications();
  }

  async function notifyRequester(check: LocationCheck) {
    const outcome = describeOutcome(check, getMemberName(findGroup(check.groupId), check.targetId));
    if (outcome === null) return;
    await showOnce({
      title: outcome.title,
      body: outcome.message,
      payload: { type: 'locationCheck:outcome', id: check.id },
    });
  }

  events.on('locationCheck', async (check) => {
    if (check.requesterId === getUserId()) await notifyRequester(check);
    if (check.targetId === getUserId() && check.state === 'pending') await notifyTarget(check);
  });

  events.on('nudge', async ({ id, groupId, fromId, toId }) => {
    if (toId !== getUserId()) return;
    await showOnce({
      title: `${getMemberName(findGroup(groupId), fromId)} nudged you`,
      body: 'Check in to say that you’re OK.',
      payload: { type: 'nudge', id },
    });
  });
}
