import { z } from 'zod';

import type { ServiceContext } from '@/services/serviceContext';
import { useSessionStore } from '@/store/sessionStore';
import { parseInviteLink } from '@/utils/codes';
import { runDetached } from '@/utils/errors';

const INVITE_FORMAT = { key: 'pendingInviteCode', version: 1, schema: z.string() };

/** Stores the code of an invite link, since the OS may kill the app while the user reads their mail. */
export function createPendingInvite({ adapters, deviceStorage, lifecycle }: ServiceContext) {
  const storedInviteCode = deviceStorage.defineValue(INVITE_FORMAT);

  const unsubscribeFromUrls = adapters.links.subscribeToUrls((url) => {
    const pendingInviteCode = parseInviteLink(url);
    if (!pendingInviteCode) return;
    runDetached('Storing the invite code', storedInviteCode.write(pendingInviteCode));
    useSessionStore.setState({ pendingInviteCode });
  });
  lifecycle.on('dispose', unsubscribeFromUrls);

  async function restore() {
    const storedCode = await storedInviteCode.read();
    useSessionStore.setState((state) => ({
      pendingInviteCode: state.pendingInviteCode ?? storedCode,
    }));
  }
  runDetached('Restoring the invite code', restore());

  return {
    clear() {
      runDetached('Removing the invite code', storedInviteCode.remove());
      useSessionStore.setState({ pendingInviteCode: null });
    },
  };
}
