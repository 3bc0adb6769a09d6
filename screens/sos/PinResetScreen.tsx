import { VerificationCodePage } from '@/components/signIn/VerificationCodePage';
import { showToast } from '@/components/ui/Toast';
import type { ScreenProps } from '@/constants/routes';
import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/store/sessionStore';

export function PinResetScreen({ navigation, route }: ScreenProps<'PinReset'>) {
  const { pin } = useServices();
  const email = useSessionStore((state) => state.user?.email ?? '');

  async function resetPin(code: string): Promise<void> {
    await pin.resetPin(code);
    showToast('PIN removed', 'success');
    // An alert may have opened over this screen during the request, and must stay.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <VerificationCodePage
      title="Remove your PIN"
      email={email}
      initialSentAtMs={route.params.sentAtMs}
      label="Code to remove your PIN"
      progressLabel="Removing your PIN…"
      onVerify={resetPin}
      onResend={pin.requestResetCode}
    />
  );
}
