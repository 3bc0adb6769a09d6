import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';

import { NoticeBanners } from '@/components/banners/NoticeBanners';
import { AlertActions, AlertLinks, GoToGroupButton } from '@/components/sos/AlertActions';
import { AlertFigures } from '@/components/sos/AlertFigures';
import { AlertHeadline } from '@/components/sos/AlertHeadline';
import { OnMyWayReply, ReceiptStatus } from '@/components/sos/AlertReply';
import { AlertSkeleton } from '@/components/sos/AlertSkeleton';
import { EmergencyCallButton } from '@/components/sos/EmergencyCallButton';
import { EmergencyNote } from '@/components/sos/EmergencyNote';
import { SOS_PANEL_CONTENT_STYLE, SosLayout } from '@/components/sos/SosLayout';
import { SosMap } from '@/components/sos/SosMap';
import { useWatchedAlert } from '@/components/sos/useWatchedAlert';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import type { ScreenProps } from '@/constants/routes';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServices } from '@/hooks/useServices';
import type { AlertSummary } from '@/store/alertsStore';
import { useUserId } from '@/store/sessionStore';
import { runDetached } from '@/utils/errors';
import { formatClockTime } from '@/utils/time';

import { ActiveSosScreen } from './ActiveSosScreen';

const LABELS_BY_CANCEL_REASON = { safe: '“I’m safe”', mistake: '“Sent by mistake”' };

/** Records a receipt while the user can see the alert, and again when a resume has cleared it. */
function useReceipt({ id, alertedAt }: AlertSummary): void {
  const { adapters, alerts } = useServices();
  const { subscribeToVisibility, isOnScreen } = adapters.appState;
  const isFocused = useIsFocused();
  const isVisible = useSyncExternalStore(subscribeToVisibility, isOnScreen) && isFocused;

  useEffect(() => {
    if (isVisible) runDetached('Recording the receipt', alerts.recordReceipt(id));
  }, [alerts, id, alertedAt, isVisible]);
}

/** A resume clears the viewer's reply, which would otherwise look like a failure. */
function useResumeToast({ alertedAt, displayName }: AlertSummary): void {
  const shownAlertedAtRef = useRef(alertedAt);
  useEffect(() => {
    if (shownAlertedAtRef.current !== alertedAt) showToast(`${displayName} alerted everyone again`);
    shownAlertedAtRef.current = alertedAt;
  }, [alertedAt, displayName]);
}

function ActiveAlert({ alert }: { alert: AlertSummary }) {
  const isCompact = useIsCompact();
  useReceipt(alert);
  useResumeToast(alert);

  return (
    <SosLayout
      headline={<AlertHeadline alert={alert} />}
      banners={<NoticeBanners />}
      map={<SosMap sosId={alert.id} person={alert} isActive emptyMessage="No location available" />}
      actions={
        <>
          <OnMyWayReply alert={alert} />
          <AlertActions alert={alert} />
          {!isCompact && <AlertLinks alert={alert} />}
          <EmergencyNote />
        </>
      }
    >
      <ScrollView tabIndex={0} className="grow-0" contentContainerStyle={SOS_PANEL_CONTENT_STYLE}>
        <View className="gap-2.5">
          <AlertFigures sosId={alert.id} />
          <ReceiptStatus alert={alert} />
          {isCompact && <AlertLinks alert={alert} />}
        </View>
      </ScrollView>
    </SosLayout>
  );
}

function EndedAlert({ alert }: { alert: AlertSummary }) {
  const time = alert.cancelledAt ? ` at ${formatClockTime(alert.cancelledAt)}` : '';
  return (
    <SosLayout
      isEnded
      headline={<AlertHeadline alert={alert} />}
      banners={<NoticeBanners />}
      map={
        <SosMap
          sosId={alert.id}
          person={alert}
          isActive={false}
          emptyMessage="No location to show"
        />
      }
      actions={<GoToGroupButton alert={alert} />}
    >
      <ScrollView tabIndex={0} className="grow-0" contentContainerStyle={SOS_PANEL_CONTENT_STYLE}>
        <ListRow
          icon="checkmark-circle"
          tone={alert.cancelReason ? 'success' : 'neutral'}
          title={alert.cancelReason ? LABELS_BY_CANCEL_REASON[alert.cancelReason] : 'Cancelled'}
          subtitle={`${alert.displayName} cancelled the SOS${time}. The location is no longer live.`}
        />
      </ScrollView>
    </SosLayout>
  );
}

function SosAlert({ sosId }: { sosId: string }) {
  const { alert, load, retryLoad } = useWatchedAlert(sosId);
  const userId = useUserId();

  if (alert?.state === 'cancelled') return <EndedAlert alert={alert} />;
  if (alert) return alert.userId === userId ? <ActiveSosScreen /> : <ActiveAlert alert={alert} />;
  return (
    <Screen
      footer={
        load.status !== 'loaded' && (
          <>
            <EmergencyNote />
            <EmergencyCallButton />
          </>
        )
      }
    >
      {load.status === 'loading' && <AlertSkeleton />}
      {load.status === 'failed' && (
        <ErrorState
          title="Couldn’t load this SOS"
          message={load.errorMessage}
          onRetry={retryLoad}
        />
      )}
      {load.status === 'loaded' && (
        <EmptyState
          icon="eye-off"
          tone="neutral"
          title="This SOS is no longer available"
          message="You and its sender no longer share a group."
        />
      )}
    </Screen>
  );
}

export function SosAlertScreen({ route }: ScreenProps<'SosAlert'>) {
  const { sosId } = route.params;
  return <SosAlert key={sosId} sosId={sosId} />;
}
