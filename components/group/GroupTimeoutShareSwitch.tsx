import { useState } from 'react';

import type { Group } from '@/api/generated';
import { runUserAction } from '@/components/ui/runUserAction';
import { useServices } from '@/hooks/useServices';

import { TimeoutShareSwitch } from './TimeoutShareSwitch';

/** Moves only once the server has stored the change, so it never shows a choice that is not in force. */
export function GroupTimeoutShareSwitch({ group, title }: { group: Group; title?: string }) {
  const { groups } = useServices();
  const [isSaving, setIsSaving] = useState(false);

  async function saveValue(isEnabled: boolean) {
    setIsSaving(true);
    await runUserAction(() => groups.setTimeoutShareEnabled(group.id, isEnabled));
    setIsSaving(false);
  }

  return (
    <TimeoutShareSwitch
      title={title}
      value={group.isTimeoutShareEnabled}
      onValueChange={saveValue}
      isDisabled={isSaving}
    />
  );
}
