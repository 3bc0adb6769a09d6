import { useState } from 'react';

import { PinOverview, type PinTask } from '@/components/pin/PinOverview';
import { PinSheet } from '@/components/pin/PinSheet';
import { ensureCodeSent } from '@/components/signIn/ensureCodeSent';
import type { ScreenProps } from '@/constants/routes';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import { useSessionStore } from '@/store/sessionStore';

export function PinScreen({ navigation }: ScreenProps<'Pin'>) {
  const { pin } = useServices();
  const hasPin = useSessionStore((state) => Boolean(state.user?.pinSalt));
  // The task outlives `isOpen`, so the sheet keeps its title while it slides away.
  const [sheet, setSheet] = useState({ task: 'set' as Exclude<PinTask, 'reset'>, isOpen: false });
  const { runAction, isRunning } = useUserAction();

  async function requestResetCode(): Promise<void> {
    const sentAtMs = await ensureCodeSent(pin.requestResetCode);
    if (navigation.isFocused()) navigation.navigate('PinReset', { sentAtMs });
  }

  return (
    <>
      <PinOverview
        hasPin={hasPin}
        isSendingCode={isRunning}
        onSelectTask={(task) =>
          task === 'reset' ? runAction(requestResetCode) : setSheet({ task, isOpen: true })
        }
      />
      <PinSheet {...sheet} onClose={() => setSheet((current) => ({ ...current, isOpen: false }))} />
    </>
  );
}
