import { useRef, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessage';
import type { LocationCheck } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { runUserAction } from '@/components/ui/runUserAction';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { usePermissionsStore } from '@/store/permissionsStore';

/** The two check-in buttons. They post to the groups of `checks` only. */
export function AnswerButtons({ checks }: { checks: LocationCheck[] }) {
  const services = useServices();
  const isLocationDenied = usePermissionsStore((state) => state.location?.permission === 'denied');
  const [isLocating, setIsLocating] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const pendingAnswer = useRef<AbortController | null>(null);

  async function sendAnswer(isWithLocation: boolean) {
    // "Without location" overrides an earlier tap that is still waiting for its fix.
    pendingAnswer.current?.abort();
    pendingAnswer.current = new AbortController();
    setErrorMessage(null);
    setIsLocating(isWithLocation);
    try {
      await services.checks.answerChecks(checks, isWithLocation, pendingAnswer.current.signal);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsLocating(false);
    }
  }

  return (
    <>
      <FieldError message={errorMessage} />
      {isLocationDenied && (
        <View className="-my-1.5 flex-row items-center gap-3 px-1">
          <Text variant="detail" color="muted" className="flex-1">
            Location access is off.
          </Text>
          <Button
            label="Open Settings"
            variant="plain"
            size="inline"
            onPress={() => runUserAction(services.permissions.openSettings)}
          />
        </View>
      )}
      <Button
        label={isLocating ? 'Finding your location…' : 'Check in with location'}
        icon="location"
        isDisabled={isLocationDenied}
        isLoading={isLocating}
        onPress={() => sendAnswer(true)}
      />
      <Button
        label="Check in without location"
        icon="checkmark"
        variant={isLocationDenied ? 'primary' : 'tinted'}
        onPress={() => sendAnswer(false)}
      />
    </>
  );
}
