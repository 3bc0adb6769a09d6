import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { ApiError, isRefusal } from '@/api/apiError';
import { getErrorMessage } from '@/api/errorMessage';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { PIN_LOCK_DURATION_MS } from '@/constants/sos';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import { useConnectionStore } from '@/store/connectionStore';
import { useSessionStore } from '@/store/sessionStore';
import { PIN_MAX_LENGTH, PIN_MIN_LENGTH } from '@/utils/codes';
import { formatCount } from '@/utils/names';
import { convertToMs, formatCountdown, SECOND_MS } from '@/utils/time';

import { PinKeypad } from './PinKeypad';

function isRetryable(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'retryable';
}

function useLockRemainingMs(): number {
  const lockedUntil = useSessionStore((state) => state.user?.pinLockedUntil);
  const nowMs = useServerNow(SECOND_MS);
  // `nowMs` can be a tick old when the lock starts.
  return lockedUntil ? Math.min(convertToMs(lockedUntil) - nowMs, PIN_LOCK_DURATION_MS) : 0;
}

function PinDots({ digitCount }: { digitCount: number }) {
  if (digitCount === 0) {
    return (
      <Text color="muted" className="min-h-7 text-center">
        {PIN_MIN_LENGTH} to {PIN_MAX_LENGTH} digits
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(digitCount, 'digit')} entered`}
      className="h-7 flex-row items-center justify-center gap-3.5"
    >
      {Array.from({ length: digitCount }, (_, index) => (
        <View key={index} className="h-3.5 w-3.5 rounded-full bg-foreground" />
      ))}
    </View>
  );
}

type PinEntryProps = {
  /** A rejection is shown above the keypad. */
  onSubmit: (pin: string) => Promise<void> | void;
  /** Follows each error, to say what still holds. */
  failureNote?: string;
  /** The outcome of an earlier step, shown until a digit is pressed. */
  initialError?: unknown;
};

/** The keypad with its dots, errors and lock countdown. */
export function PinEntry({ onSubmit, failureNote, initialError = null }: PinEntryProps) {
  const { haptics } = useServices().adapters;
  const [pin, setPin] = useState('');
  const [error, setError] = useState(initialError);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isCompact = useIsCompact();
  const lockRemainingMs = useLockRemainingMs();
  const isLocked = lockRemainingMs > 0;
  // The countdown reports a lock, and its message would be wrong once that has run out.
  const isLockError = isRefusal(error) && error.details.retryAfterSeconds !== undefined;

  useEffect(() => {
    if (!isRetryable(error)) return;
    return useConnectionStore.subscribe(({ status }, previous) => {
      if (status === 'online' && previous.status !== 'online') setError(null);
    });
  }, [error]);

  function addDigit(digit: string): void {
    haptics.playEffect('light');
    setError(null);
    setPin((current) => (current + digit).slice(0, PIN_MAX_LENGTH));
  }

  async function submitPin(): Promise<void> {
    setIsSubmitting(true);
    setError(null);
    try {
      await onSubmit(pin);
    } catch (submitError) {
      haptics.playEffect('error');
      setError(submitError);
      if (!isRetryable(submitError)) setPin('');
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <View className="gap-3">
      {!(isLocked && isCompact) && <PinDots digitCount={pin.length} />}
      {isLocked && (
        <Banner
          tone="danger"
          icon="lock-closed"
          title={`Too many wrong tries. Try again in ${formatCountdown(lockRemainingMs)}.`}
          announcement="Too many wrong tries. Try again in a minute."
          message={failureNote}
        />
      )}
      {!isLocked && !isLockError && error !== null && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={getErrorMessage(error)}
          message={failureNote}
        />
      )}
      <PinKeypad
        isDisabled={isLocked || isSubmitting}
        canSubmit={!isLocked && pin.length >= PIN_MIN_LENGTH}
        isSubmitting={isSubmitting}
        onDigit={addDigit}
        onDelete={() => setPin((current) => current.slice(0, -1))}
        onSubmit={submitPin}
      />
    </View>
  );
}
