import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/api/errorMessage';
import { useServices } from '@/hooks/useServices';
import { useGroupsStore } from '@/store/groupsStore';

import { checkInFormSchema, OTHER_PLACE, type CheckInValues } from './checkInForm';

type Progress =
  | { phase: 'idle' | 'locating' | 'queued' }
  | { phase: 'failed'; message: string; wasWithLocation: boolean };

/** Unmounting abandons a check-in that is still waiting for its fix. */
export function useCheckInForm(groupId: string | undefined, onQueued: () => void) {
  const { checkIns } = useServices();
  const [progress, setProgress] = useState<Progress>({ phase: 'idle' });
  const attemptRef = useRef<AbortController | null>(null);
  const form = useForm<CheckInValues>({
    resolver: zodResolver(checkInFormSchema),
    defaultValues: {
      place: '',
      customLabel: '',
      isForAllGroups: true,
      chosenGroupIds: groupId ? [groupId] : [],
      groupQuery: '',
    },
  });

  useEffect(() => () => attemptRef.current?.abort(), []);

  async function sendCheckIn(values: CheckInValues, isWithLocation: boolean) {
    // "Without location" replaces an earlier tap that is still waiting for its fix.
    attemptRef.current?.abort();
    attemptRef.current = new AbortController();
    const { signal } = attemptRef.current;
    const allGroupIds = useGroupsStore.getState().groups.map(({ id }) => id);

    setProgress({ phase: isWithLocation ? 'locating' : 'queued' });
    try {
      await checkIns.checkIn({
        groupIds: values.isForAllGroups ? allGroupIds : values.chosenGroupIds,
        placeLabel: values.place === OTHER_PLACE ? values.customLabel : values.place,
        isWithLocation,
        signal,
      });
      if (signal.aborted) return;
      setProgress({ phase: 'queued' });
      onQueued();
    } catch (error) {
      setProgress({
        phase: 'failed',
        message: getErrorMessage(error),
        wasWithLocation: isWithLocation,
      });
    }
  }

  async function submitCheckIn(isWithLocation: boolean) {
    // The buttons stay on screen while the sheet closes.
    if (progress.phase === 'queued') return;
    await form.handleSubmit((values) => sendCheckIn(values, isWithLocation))();
  }

  return { form, progress, submitCheckIn };
}
