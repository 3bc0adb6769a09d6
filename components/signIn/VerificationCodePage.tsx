import { useState } from 'react';
import { View } from 'react-native';
import { isRefusal } from '@/api/apiError';
import { getErrorMessage } from '@/api/errorMessage';
import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import {
  VERIFICATION_CODE_INTERVAL_SECONDS,
  VERIFICATION_CODE_LIFETIME_SECONDS,
} from '@/constants/signIn';
import { useServerNow } from '@/hooks/useServerNow';
import { getServerNowMs } from '@/store/connectionStore';
import { normalizeCode, VERIFICATION_CODE_LENGTH } from '@/utils/codes';
import { formatCountdown, SECOND_MS } from '@/utils/time';

type VerificationCodePageProps = {
  email: string;
  /** The accessibility label of the code field. */
  label: string;
  /** Shown while `onVerify` runs. */
  progressLabel: string;
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
};

/** A whole screen that takes the code which has just been e-mailed to `email`. */
export function VerificationCodePage(props: VerificationCodePageProps) {
  const { email, label, progressLabel, onVerify, onResend } = props;
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [pendingRequest, setPendingRequest] = useState<'verify' | 'resend' | null>(null);
  const [sentAtMs, setSentAtMs] = useState(getServerNowMs);

  const codeAgeMs = Math.max(0, useServerNow(SECOND_MS) - sentAtMs);
  const expiresInMs = VERIFICATION_CODE_LIFETIME_SECONDS * SECOND_MS - codeAgeMs;
  const resendInMs = VERIFICATION_CODE_INTERVAL_SECONDS * SECOND_MS - codeAgeMs;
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
    const digits = normalizeCode(text).replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH);
    if (pendingRequest || digits === code) return;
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
      <PageIntro title="Check your e-mail">
        {`Enter the ${VERIFICATION_CODE_LENGTH}-digit code we sent to\n`}
        <Text variant="bodyStrong">{email}</Text>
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
      <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="detail" color={expiresInMs > 0 ? 'muted' : 'danger'} isTabular>
          {expiresInMs > 0 ? `Expires in ${formatCountdown(expiresInMs)}` : 'This code has expired'}
        </Text>
        <Button
          label={resendInMs > 0 ? `New code in ${formatCountdown(resendInMs)}` : 'Send a new code'}
          variant="plain"
          size="inline"
          isDisabled={resendInMs > 0 || pendingRequest === 'verify'}
          isLoading={pendingRequest === 'resend'}
          onPress={resendCode}
        />
      </View>
    </Screen>
  );
}
