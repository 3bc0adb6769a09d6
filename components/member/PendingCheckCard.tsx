import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessage';
import type { LocationCheck } from '@/api/generated';
import { useCheckCountdown } from '@/components/checks/CheckCountdown';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { PINNED_FONT_SCALE_LIMIT } from '@/styles/theme';

import { CheckStatusCard } from './CheckStatusCard';

const RING_SIZE = 72;

function CountdownRing({ check }: { check: LocationCheck }) {
  const { label, fraction } = useCheckCountdown(check);
  const { fontScale } = useWindowDimensions();
  return (
    <View role="timer" aria-label={`${label} left`}>
      <ProgressRing
        progress={fraction}
        size={RING_SIZE * Math.min(fontScale, PINNED_FONT_SCALE_LIMIT)}
        strokeWidth={6}
        color="pending"
      >
        <Text variant="cardTitle" isTabular maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}>
          {label}
        </Text>
      </ProgressRing>
    </View>
  );
}

function CancelCheckButton({ checkId }: { checkId: string }) {
  const { checks } = useServices();
  const [isCancelling, setIsCancelling] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function cancelCheck() {
    setIsCancelling(true);
    setErrorMessage(null);
    try {
      await checks.cancelCheck(checkId);
    } catch (error) {
      setErrorMessage(`The check is still running. ${getErrorMessage(error)}`);
    } finally {
      setIsCancelling(false);
    }
  }

  return (
    <>
      <FieldError message={errorMessage} />
      <Button
        label="Cancel check"
        variant="outline"
        isLoading={isCancelling}
        onPress={cancelCheck}
      />
    </>
  );
}

export function QueuedCheckCard({ checkId, targetName }: { checkId: string; targetName: string }) {
  return (
    <CheckStatusCard
      leading={<IconTile icon="time" tone="neutral" />}
      title="Sending…"
      message={`This request hasn’t reached ${targetName} yet.`}
    >
      <CancelCheckButton checkId={checkId} />
    </CheckStatusCard>
  );
}

export function PendingCheckCard({
  check,
  targetName,
}: {
  check: LocationCheck;
  targetName: string;
}) {
  return (
    <CheckStatusCard
      leading={<CountdownRing check={check} />}
      title={`Waiting for ${targetName}`}
      message="Without an answer, their location may be shared once. A locked phone may not be able to share."
    >
      <CancelCheckButton checkId={check.id} />
    </CheckStatusCard>
  );
}
