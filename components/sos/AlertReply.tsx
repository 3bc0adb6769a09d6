import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { runUserAction } from '@/components/ui/runUserAction';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useQueuedPayloads } from '@/hooks/useQueuedPayloads';
import { useServices } from '@/hooks/useServices';
import { SOS_RECEIPT_KIND } from '@/services/alerts/alertFormats';
import { findReceipt, type AlertSummary } from '@/store/alertsStore';
import { useUserId } from '@/store/sessionStore';
import { formatNameList } from '@/utils/names';

/** What the sender has been told about this viewer, and who else is coming. */
export function ReceiptStatus({ alert }: { alert: AlertSummary }) {
  const userId = useUserId();
  const receipt = findReceipt(alert, userId);
  const isRecorded = receipt !== undefined;
  const names = alert.recipients
    .filter((person) => person.userId !== userId && findReceipt(alert, person.userId)?.replyType)
    .map((person) => person.displayName);
  const others =
    names.length > 0
      ? ` ${formatNameList(names)} ${names.length > 1 ? 'are' : 'is'} on the way.`
      : '';
  // The reply's confirmation already says that the viewer has seen it.
  if (receipt?.replyType && !others) return null;

  return (
    <View className="flex-row items-center gap-2">
      <Icon
        name={isRecorded ? 'checkmark-done' : 'time'}
        size={18}
        color={isRecorded ? 'success' : 'muted'}
      />
      <Text variant="detail" color="muted" className="flex-1">
        {(isRecorded ? 'Marked as seen.' : 'Sending… Not marked as seen yet.') + others}
      </Text>
    </View>
  );
}

/** Renders the reply button, or the confirmation once the server has the reply. */
export function OnMyWayReply({ alert }: { alert: AlertSummary }) {
  const { alerts } = useServices();
  const isSent = findReceipt(alert, useUserId())?.replyType === 'on_my_way';
  const isCompact = useIsCompact();
  const isQueued = useQueuedPayloads(SOS_RECEIPT_KIND).some(
    ({ sosId, alertedAt, replyType }) =>
      sosId === alert.id && alertedAt === alert.alertedAt && replyType,
  );

  if (isSent) {
    return (
      <Banner
        tone="success"
        icon="walk"
        title={isCompact ? 'You’re on your way' : 'You said you’re on your way'}
        message={isCompact ? undefined : 'Replying shares no location.'}
      />
    );
  }
  return (
    <Button
      label={isQueued ? 'Sending…' : 'I’m on my way'}
      icon="walk"
      isLoading={isQueued}
      onPress={() =>
        runUserAction(() => alerts.replyOnMyWay(alert.id), 'Your reply wasn’t sent. Try again.')
      }
    />
  );
}
