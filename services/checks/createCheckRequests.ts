import { isRefusal } from '@/api/apiError';
import { cancelLocationCheck, createLocationCheck } from '@/api/generated';
import { QUEUED_REQUEST_MAX_AGE_MS } from '@/constants/checks';
import type { ServiceContext } from '@/services/serviceContext';
import { findGroup } from '@/store/groupsStore';
import { runDetached } from '@/utils/errors';
import { getMemberName } from '@/utils/members';

import { CHECK_REQUEST_KIND } from './checkRequestKind';

/** The requester's side of a location check. */
export function createCheckRequests({ adapters, client, groupCache, queue }: ServiceContext) {
  const requests = queue.register(CHECK_REQUEST_KIND, {
    async send(body, request) {
      const { data: check } = await createLocationCheck({ ...request, body });
      groupCache.applyLocationCheck(check);
    },
    expiry: {
      afterMs: QUEUED_REQUEST_MAX_AGE_MS,
      getMessage: ({ groupId, targetId }) =>
        `Your location check for ${getMemberName(findGroup(groupId), targetId)} wasn’t sent. Try again when you’re online.`,
    },
  });

  async function cancelOnServer(checkId: string) {
    try {
      const { data: check } = await cancelLocationCheck({ client, path: { id: checkId } });
      groupCache.applyLocationCheck(check);
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
    }
  }

  return {
    /** Resolves once the request is queued. Ignores a repeat while the first is still queued. */
    async requestCheck(groupId: string, targetId: string): Promise<void> {
      if (requests.list().some((request) => request.targetId === targetId)) return;
      await requests.enqueue({ id: adapters.crypto.createUuid(), groupId, targetId });
    },

    /** A delivered check needs the server, so this rejects while offline. A queued one does not. */
    async cancelCheck(checkId: string): Promise<void> {
      if (!requests.list().some((request) => request.id === checkId)) {
        return cancelOnServer(checkId);
      }
      await requests.remove((request) => request.id === checkId);
      // An earlier attempt may have been committed without its response arriving.
      runDetached('Cancelling a queued check', cancelOnServer(checkId));
    },
  };
}
