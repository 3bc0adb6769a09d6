import type { Group } from '@/api/generated';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';

import { TimeoutShareSwitch } from './TimeoutShareSwitch';

/** Moves only once the server has stored the change, so it never shows a choice that is not in force. */
export function GroupTimeoutShareSwitch({ group, title }: { group: Group; title?: string }) {
  const { groups } = useServices();
  const { runAction, isRunning } = useUserAction();

  return (
    <TimeoutShareSwitch
      title={title}
      value={group.isTimeoutShareEnabled}
      onValueChange={(isOn) => runAction(() => groups.setTimeoutShareEnabled(group.id, isOn))}
      isDisabled={isRunning}
    />
  );
}
