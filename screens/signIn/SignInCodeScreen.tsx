import { VerificationCodePage } from '@/components/signIn/VerificationCodePage';
import type { ScreenProps } from '@/constants/routes';
import { useServices } from '@/hooks/useServices';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email, sentAtMs } = route.params;
  const { session } = useServices();
  return (
    <VerificationCodePage
      title="Check your email"
      email={email}
      initialSentAtMs={sentAtMs}
      label="Sign-in code"
      progressLabel="Signing in…"
      onVerify={(code) => session.verifyCode(email, code)}
      onResend={() => session.requestCode(email)}
    />
  );
}
