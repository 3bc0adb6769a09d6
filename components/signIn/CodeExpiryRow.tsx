import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import {
  VERIFICATION_CODE_INTERVAL_SECONDS,
  VERIFICATION_CODE_LIFETIME_SECONDS,
} from '@/constants/signIn';
import { useServerNow } from '@/hooks/useServerNow';
import { formatCountdown, SECOND_MS } from '@/utils/time';

type CodeExpiryRowProps = {
  sentAtMs: number;
  isVerifying: boolean;
  isResending: boolean;
  onResend: () => void;
};

/** Counts down to the code's expiry, and to when a new one can be sent. Re-renders every second. */
export function CodeExpiryRow({
  sentAtMs,
  isVerifying,
  isResending,
  onResend,
}: CodeExpiryRowProps) {
  const codeAgeMs = Math.max(0, useServerNow(SECOND_MS) - sentAtMs);
  const expiresInMs = VERIFICATION_CODE_LIFETIME_SECONDS * SECOND_MS - codeAgeMs;
  const resendInMs = VERIFICATION_CODE_INTERVAL_SECONDS * SECOND_MS - codeAgeMs;

  return (
    <View className="-mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="detail" color={expiresInMs > 0 ? 'muted' : 'danger'} isTabular>
        {expiresInMs > 0 ? `Expires in ${formatCountdown(expiresInMs)}` : 'This code has expired'}
      </Text>
      <Button
        label={resendInMs > 0 ? `New code in ${formatCountdown(resendInMs)}` : 'Send a new code'}
        variant="plain"
        size="inline"
        isDisabled={resendInMs > 0 || isVerifying}
        isLoading={isResending}
        onPress={onResend}
      />
    </View>
  );
}
