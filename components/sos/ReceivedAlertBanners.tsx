import { NavigationRouteContext, useNavigation } from '@react-navigation/native';
import { use, useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServerNow } from '@/hooks/useServerNow';
import { getContactStatus, type ContactStatus } from '@/services/alerts/contactStatus';
import { useActiveAlerts, useAlertsStore, type AlertSummary } from '@/store/alertsStore';
import { useConnectionStore } from '@/store/connectionStore';
import { useUserId } from '@/store/sessionStore';
import { formatNameList } from '@/utils/names';
import { SECOND_MS } from '@/utils/time';

import { IsOnRedContext } from './SosLayout';

/** More alerts than this share one banner, so that they leave room for the screen. */
const MAX_BANNER_COUNT = 2;

const MESSAGES_BY_STATUS: Record<ContactStatus, string> = {
  live: 'See where they are, live',
  stale: 'See where they last were',
  noLocation: 'Open their SOS',
  lost: 'Lost contact',
};

function useBannerTone() {
  return use(IsOnRedContext) ? 'danger' : 'sos';
}

function AlertBanner({ alert, onPress }: { alert: AlertSummary; onPress: () => void }) {
  const tone = useBannerTone();
  const nowMs = useServerNow(SECOND_MS);
  const status = useAlertsStore((state) => getContactStatus(state, alert.id, nowMs));
  const isOffline = useConnectionStore((state) => state.status === 'offline');
  const message = MESSAGES_BY_STATUS[isOffline && status === 'live' ? 'stale' : status];
  // The red header has a height limit, which a compact display soon reaches.
  const isCramped = useIsCompact() && tone === 'danger';
  return (
    <Banner
      tone={tone}
      icon="alert-circle"
      title={`${alert.displayName} needs help`}
      message={isCramped ? undefined : message}
      onPress={onPress}
    />
  );
}

/** The way back to each active alert but the one that the screen shows. */
export function ReceivedAlertBanners() {
  const navigation = useNavigation();
  const routeParams = use(NavigationRouteContext)?.params;
  const userId = useUserId();
  const tone = useBannerTone();
  const [isListOpen, setIsListOpen] = useState(false);
  const shownSosId = routeParams && 'sosId' in routeParams ? routeParams.sosId : null;
  const alerts = useActiveAlerts().filter(
    (alert) => alert.userId !== userId && alert.id !== shownSosId,
  );

  function openAlert(sosId: string): void {
    setIsListOpen(false);
    navigation.navigate('SosAlert', { sosId }, { pop: true });
  }

  if (alerts.length <= MAX_BANNER_COUNT) {
    return alerts.map((alert) => (
      <AlertBanner key={alert.id} alert={alert} onPress={() => openAlert(alert.id)} />
    ));
  }

  const title = `${alerts.length} people need help`;
  return (
    <>
      <Banner
        tone={tone}
        icon="alert-circle"
        title={title}
        message={formatNameList(alerts.map((alert) => alert.displayName))}
        onPress={() => setIsListOpen(true)}
      />
      <Sheet isOpen={isListOpen} onClose={() => setIsListOpen(false)} title={title}>
        {alerts.map((alert) => (
          <ListRow
            key={alert.id}
            title={alert.displayName}
            leading={<Avatar person={alert} />}
            onPress={() => openAlert(alert.id)}
          />
        ))}
      </Sheet>
    </>
  );
}
