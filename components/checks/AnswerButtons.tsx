import { useRef, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessage';
import type { LocationCheck } from '@/api/generated';
import { LocationDeniedNotice } from '@/components/checkIn/LocationDeniedNotice';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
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
      {isLocationDenied && <LocationDeniedNotice message="Location access is off." />}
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
