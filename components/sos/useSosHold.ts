import { useEffect, useId, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { create } from 'zustand';

import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { runUserAction } from '@/components/ui/runUserAction';
import { showToast } from '@/components/ui/Toast';
import { SOS_HOLD_DURATION_MS } from '@/constants/sos';
import { useServices } from '@/hooks/useServices';
import type { SosService } from '@/services/sos/createSosService';
import { createActivationProps } from '@/utils/accessibility';
import { SECOND_MS } from '@/utils/time';

export const SOS_HOLD_GESTURE_ID = 'sos-hold';

const HOLD_SECONDS = SOS_HOLD_DURATION_MS / SECOND_MS;
/** Longer than any display, so only lifting the finger ends a hold. */
const MAX_DRIFT = 10_000;

/** `x` and `y` are the window coordinates of the touch. */
export type Hold = { buttonId: string; x: number; y: number };

export const useHoldStore = create<{ hold: Hold | null }>()(() => ({ hold: null }));

/** Returns whether `buttonId` had a hold in progress. */
function endHold(buttonId: string): boolean {
  if (useHoldStore.getState().hold?.buttonId !== buttonId) return false;
  useHoldStore.setState({ hold: null });
  return true;
}

function sendSos(sos: SosService): void {
  void runUserAction(() => sos.startSos(), 'The SOS couldn’t be started. Call emergency services.');
}

function createHoldGesture(buttonId: string, sos: SosService) {
  // The recognizer measures the duration natively, so a busy JS thread cannot turn a tap into a hold.
  const longPress = Gesture.LongPress()
    .withTestId(SOS_HOLD_GESTURE_ID)
    .minDuration(SOS_HOLD_DURATION_MS)
    .maxDistance(MAX_DRIFT)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onBegin(({ absoluteX: x, absoluteY: y }) =>
      useHoldStore.setState({ hold: { buttonId, x, y } }),
    )
    .onStart(() => {
      sendSos(sos);
      endHold(buttonId);
    })
    .onFinalize(() => {
      if (endHold(buttonId)) showToast(`No SOS sent. Hold for ${HOLD_SECONDS} seconds.`, 'info');
    });
  // Claims a drifting touch before an enclosing list, sheet or back swipe can cancel it.
  const drift = Gesture.Pan().minDistance(0).runOnJS(true);
  return Gesture.Simultaneous(longPress, drift);
}

/** Returns the gesture and the screen-reader props for a control that raises an SOS. */
export function useSosHold() {
  const { sos } = useServices();
  const buttonId = useId();
  const gesture = useMemo(() => createHoldGesture(buttonId, sos), [buttonId, sos]);

  // An unmounted button gets no release event.
  useEffect(() => () => void endHold(buttonId), [buttonId]);

  async function confirmAndSend(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Send an SOS?',
      message: 'Everyone in your groups will be alerted and see where you are, live.',
      confirmLabel: 'Send SOS',
      icon: 'alert-circle',
      isDestructive: true,
    });
    if (isConfirmed) sendSos(sos);
  }

  return {
    gesture,
    accessibilityProps: {
      accessible: true,
      role: 'button',
      accessibilityHint: 'Asks you to confirm, then alerts everyone in your groups.',
      ...createActivationProps(confirmAndSend),
    } as const,
  };
}
