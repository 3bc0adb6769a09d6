import { useState } from 'react';

import { PinOverview, type PinTask } from '@/components/pin/PinOverview';
import { PinSheet } from '@/components/pin/PinSheet';
import { ensureCodeSent } from '@/components/signIn/ensureCodeSent';
import { VerificationCodePage } from '@/components/signIn/VerificationCodePage';
import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import { useSessionStore } from '@/store/sessionStore';

export function PinScreen() {
  const { pin } = useServices();
  const user = useSessionStore((state) => state.user);
  // The task outlives `isOpen`, so the sheet keeps its title while it slides away.
  const [sheet, setSheet] = useState({ task: 'set' as Exclude<PinTask, 'reset'>, isOpen: false });
  const [codeSentAtMs, setCodeSentAtMs] = useState<number | null>(null);
  const { runAction, isRunning } = useUserAction();

  async function requestResetCode(): Promise<void> {
    setCodeSentAtMs(await ensureCodeSent(pin.requestResetCode));
  }

  async function resetPin(code: string): Promise<void> {
    await pin.resetPin(code);
    setCodeSentAtMs(null);
    showToast('PIN removed', 'success');
  }

  if (user && codeSentAtMs !== null) {
    return (
      <VerificationCodePage
        email={user.email}
        initialSentAtMs={codeSentAtMs}
        label="Code to remove your PIN"
        progressLabel="Removing your PIN…"
        onVerify={resetPin}
        onResend={pin.requestResetCode}
      />
    );
  }
  return (
    <>
      <PinOverview
        hasPin={Boolean(user?.pinSalt)}
        isSendingCode={isRunning}
        onSelectTask={(task) =>
          task === 'reset' ? runAction(requestResetCode) : setSheet({ task, isOpen: true })
        }
      />
      <PinSheet {...sheet} onClose={() => setSheet((current) => ({ ...current, isOpen: false }))} />
    </>
  );
}
