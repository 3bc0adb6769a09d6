import type { Adapters, LocalNotification } from '@/adapters/types';
import { findReceipt, type AlertSummary } from '@/store/alertsStore';
import { canReceivePush } from '@/store/pushStore';
import { getUserId } from '@/store/sessionStore';
import { runDetached } from '@/utils/errors';

function showUnlessPushed({ notifications }: Adapters, notification: LocalNotification): void {
  if (canReceivePush()) return;
  runDetached('Showing an SOS notification', notifications.showNotification(notification));
}

/** Vibrates or notifies for what changed in an alert. `previous` is undefined for a new one. */
export function notifyAlertChange(
  adapters: Adapters,
  alert: AlertSummary,
  previous: AlertSummary | undefined,
): void {
  const userId = getUserId();
  if (alert.userId === userId) {
    const isFirstReceipt = previous?.receipts.length === 0 && alert.receipts.length > 0;
    if (isFirstReceipt) adapters.haptics.playEffect('success');
    return;
  }

  const isNewHold = alert.state === 'active' && alert.alertedAt !== previous?.alertedAt;
  if (isNewHold && !findReceipt(alert, userId)) {
    adapters.haptics.playEffect('alarm');
    showUnlessPushed(adapters, {
      title: `${alert.displayName} needs help`,
      body: 'Open Porchlight to see their SOS.',
      channel: 'sos',
      payload: { type: 'sos:start', id: alert.id },
    });
  }

  if (alert.state === 'cancelled' && previous?.state === 'active') {
    showUnlessPushed(adapters, {
      title: `${alert.displayName}’s SOS has ended`,
      body: 'They cancelled it.',
      channel: 'updates',
      payload: { type: 'sos:cancel', id: alert.id },
    });
  }
}
