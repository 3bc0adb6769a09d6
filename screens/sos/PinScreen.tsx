import { useState } from 'react';

import { getErrorMessage } from '@/api/errorMessage';
import { PinOverview, type PinTask } from '@/components/pin/PinOverview';
import { PinSheet } from '@/components/pin/PinSheet';
import { VerificationCodePage } from '@/components/signIn/VerificationCodePage';
import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/store/sessionStore';

export function PinScreen() {
  const { pin } = useServices();
  const user = useSessionStore((state) => state.user);
  // The task outlives `isOpen`, so the sheet keeps its title while it slides away.
  const [sheet, setSheet] = useState({ task: 'set' as Exclude<PinTask, 'reset'>, isOpen: false });
  const [resetStep, setResetStep] = useState<'none' | 'sendingCode' | 'enteringCode'>('none');

  async function requestResetCode(): Promise<void> {
    if (resetStep === 'sendingCode') return;
    setResetStep('sendingCode');
    try {
      await pin.requestResetCode();
      setResetStep('enteringCode');
    } catch (error) {
      setResetStep('none');
      showToast(getErrorMessage(error), 'error');
    }
  }

  async function resetPin(code: string): Promise<void> {
    await pin.resetPin(code);
    setResetStep('none');
    showToast('PIN removed', 'success');
  }

  if (user && resetStep === 'enteringCode') {
    return (
      <VerificationCodePage
        email={user.email}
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
        isSendingCode={resetStep === 'sendingCode'}
        onSelectTask={(task) =>
          task === 'reset' ? requestResetCode() : setSheet({ task, isOpen: true })
        }
      />
      <PinSheet {...sheet} onClose={() => setSheet((current) => ({ ...current, isOpen: false }))} />
    </>
  );
}
