import { useState } from 'react';
import { isRefusal } from '@/api/apiError';
import { getErrorMessage } from '@/api/errorMessage';
import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { formatEmail } from '@/components/ui/formatEmail';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { getServerNowMs } from '@/store/connectionStore';
import {
  extractVerificationDigits,
  VERIFICATION_CODE_HINT,
  VERIFICATION_CODE_LENGTH,
} from '@/utils/codes';
import { CodeExpiryRow } from './CodeExpiryRow';

type VerificationCodePageProps = {
  title: string;
  email: string;
  /** The server time at which the code was sent. Defaults to now. */
  initialSentAtMs?: number;
  /** The accessibility label of the code field. */
  label: string;
  /** Shown while `onVerify` runs. */
  progressLabel: string;
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
};

/** A whole screen that takes the code which has just been emailed to `email`. */
export function VerificationCodePage(props: VerificationCodePageProps) {
  const { title, email, initialSentAtMs, label, progressLabel, onVerify, onResend } = props;
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [pendingRequest, setPendingRequest] = useState<'verify' | 'resend' | null>(null);
  const [sentAtMs, setSentAtMs] = useState(() => initialSentAtMs ?? getServerNowMs());

  const isCodeComplete = code.length === VERIFICATION_CODE_LENGTH;

  async function runRequest(name: 'verify' | 'resend', sendRequest: () => Promise<void>) {
    setPendingRequest(name);
    setErrorMessage(null);
    try {
      await sendRequest();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      if (isRefusal(error, 'verification_code_incorrect', 'verification_code_expired')) setCode('');
    } finally {
      setPendingRequest(null);
    }
  }

  function verifyCode(enteredCode: string) {
    return runRequest('verify', () => onVerify(enteredCode));
  }

  function resendCode() {
    return runRequest('resend', async () => {
      await onResend();
      setCode('');
      setSentAtMs(getServerNowMs());
      showToast('New code sent', 'success');
    });
  }

  async function handleChangeText(text: string) {
    const digits = extractVerificationDigits(text);
    if (pendingRequest || digits === code) return;
    if (digits === null) return setErrorMessage(VERIFICATION_CODE_HINT);
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === VERIFICATION_CODE_LENGTH) await verifyCode(digits);
  }

  return (
    <Screen
      footer={
        isCodeComplete && (
          <Button
            label={pendingRequest === 'verify' ? progressLabel : 'Try again'}
            isLoading={pendingRequest === 'verify'}
            onPress={() => verifyCode(code)}
          />
        )
      }
    >
      <PageIntro title={title}>
        {`Enter the ${VERIFICATION_CODE_LENGTH}-digit code we sent to\n`}
        <Text variant="bodyStrong">{formatEmail(email)}</Text>
      </PageIntro>
      <CodeInput
        label={label}
        length={VERIFICATION_CODE_LENGTH}
        value={code}
        onChangeText={handleChangeText}
        errorMessage={errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <CodeExpiryRow
        sentAtMs={sentAtMs}
        isVerifying={pendingRequest === 'verify'}
        isResending={pendingRequest === 'resend'}
        onResend={resendCode}
      />
    </Screen>
  );
}
