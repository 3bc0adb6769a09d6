import { z } from 'zod';

import type { ApiError } from '@/api/apiError';
import { getErrorMessage } from '@/api/errorMessage';
import { createNudge, type Nudge } from '@/api/generated';
import { NUDGE_INTERVAL_MS, QUEUED_REQUEST_MAX_AGE_MS } from '@/constants/checks';
import type { CheckInsService } from '@/services/checkIns/createCheckInsService';
import type { ServiceContext } from '@/services/serviceContext';
import { findGroup, useGroupsStore } from '@/store/groupsStore';
import { useNudgesStore } from '@/store/nudgesStore';
import { getUserId } from '@/store/sessionStore';
import { raiseToast } from '@/store/toastStore';
import { runDetached, UserFacingError } from '@/utils/errors';
import { getMemberName } from '@/utils/members';
import { convertToMs, MINUTE_MS, SECOND_MS } from '@/utils/time';

import { NUDGE_KIND } from './nudgeKind';
import { findRecentNudge, formatNudgeAge, listUnansweredNudges } from './nudgeSelectors';

export function createNudgesService(
  { adapters, clock, groupCache, lifecycle, queue, storage }: ServiceContext,
  checkIns: CheckInsService,
) {
  const storedIds = storage.defineValue({
    key: 'dismissedNudgeIds',
    version: 1,
    schema: z.array(z.string()),
  });

  function formatLimitMessage(nudgedAtMs: number): string {
    const nowMs = clock.getServerNowMs();
    const remainingMinutes = Math.ceil((nudgedAtMs + NUDGE_INTERVAL_MS - nowMs) / MINUTE_MS);
    return `${formatNudgeAge(nudgedAtMs, nowMs)}. You can nudge again in ${remainingMinutes} min.`;
  }

  function getRefusalMessage(error: ApiError): string {
    const { retryAfterSeconds } = error.details;
    if (error.code !== 'nudge_rate_limited' || !retryAfterSeconds) return getErrorMessage(error);
    return formatLimitMessage(
      clock.getServerNowMs() + retryAfterSeconds * SECOND_MS - NUDGE_INTERVAL_MS,
    );
  }

  const nudges = queue.register(NUDGE_KIND, {
    async send(body, request) {
      const { data: nudge } = await createNudge({ ...request, body });
      groupCache.applyNudge(nudge);
    },
    onRefused: (_, error) => raiseToast({ tone: 'error', message: getRefusalMessage(error) }),
    expiry: {
      afterMs: QUEUED_REQUEST_MAX_AGE_MS,
      getMessage: ({ groupId, toId }) =>
        `Your nudge to ${getMemberName(findGroup(groupId), toId)} wasn’t sent. Try again when you’re online.`,
    },
  });

  lifecycle.on('restore', async () => {
    useNudgesStore.setState({ dismissedNudgeIds: (await storedIds.read()) ?? [] });
  });
  lifecycle.on('signOut', () => useNudgesStore.setState(useNudgesStore.getInitialState()));

  /** Dismisses every received nudge. */
  function dismissNudges(): void {
    const dismissedNudgeIds = listUnansweredNudges(
      useGroupsStore.getState().groups,
      getUserId(),
    ).map(({ id }) => id);
    useNudgesStore.setState({ dismissedNudgeIds });
    runDetached('Storing dismissed nudges', storedIds.write(dismissedNudgeIds));
    for (const nudgeId of dismissedNudgeIds) {
      runDetached(
        'Dismissing a notification',
        adapters.notifications.dismissNotifications(nudgeId),
      );
    }
  }

  return {
    dismissNudges,

    /** Resolves once the nudge is queued. Rejects with the age of a nudge that is too recent. */
    async sendNudge(groupId: string, toId: string): Promise<void> {
      const { groups } = useGroupsStore.getState();
      const recentNudge = findRecentNudge(
        groups,
        { fromId: getUserId(), toId },
        clock.getServerNowMs(),
      );
      if (recentNudge)
        throw new UserFacingError(formatLimitMessage(convertToMs(recentNudge.createdAt)));
      if (nudges.list().some((nudge) => nudge.toId === toId)) return;
      await nudges.enqueue({ id: adapters.crypto.createUuid(), groupId, toId });
    },

    /** Checks in to the groups of `receivedNudges`, without location. */
    async answerNudges(receivedNudges: Nudge[]): Promise<void> {
      const groupIds = [...new Set(receivedNudges.map(({ groupId }) => groupId))];
      dismissNudges();
      await checkIns.checkIn({ groupIds, isWithLocation: false });
    },
  };
}
