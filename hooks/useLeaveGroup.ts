import { useState } from 'react';

import { getErrorMessage } from '@/api/errorMessage';
import type { Group } from '@/api/generated';
import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { assertNoActiveSos } from '@/services/sos/sosGuard';

import { useServices } from './useServices';

function confirmLeaving({ name, members }: Group): Promise<boolean> {
  return requestConfirmation({
    icon: 'exit',
    title: `Leave ${name}?`,
    message:
      members.length === 1
        ? 'You’re its last member, so the group and its history will be deleted.'
        : 'Your pin and check-ins in this group will be erased for good. Nobody is notified, but the others may notice.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
    isDestructive: true,
  });
}

export function useLeaveGroup() {
  const { groups } = useServices();
  const [leavingGroupId, setLeavingGroupId] = useState<string | null>(null);

  /** Asks first and shows any failure. Resolves to whether the user has left. */
  async function leaveGroup(group: Group): Promise<boolean> {
    if (leavingGroupId !== null) return false;
    try {
      assertNoActiveSos({ allowsLostContact: true });
      if (!(await confirmLeaving(group))) return false;
      setLeavingGroupId(group.id);
      await groups.leaveGroup(group.id);
      showToast(`You left ${group.name}`, 'success');
      return true;
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
      return false;
    } finally {
      setLeavingGroupId(null);
    }
  }

  return { leaveGroup, leavingGroupId };
}
