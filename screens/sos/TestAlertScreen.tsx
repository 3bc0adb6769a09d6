import { useState } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PageIntro } from '@/components/ui/PageIntro';
import { runUserAction } from '@/components/ui/runUserAction';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useEnableNotifications } from '@/hooks/useEnableNotifications';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import type { TestAlertRoute } from '@/services/alerts/createAlertsService';
import { usePermissionsStore } from '@/store/permissionsStore';

const BANNERS_BY_ROUTE = {
  push: {
    tone: 'success',
    icon: 'checkmark-circle',
    title: 'Test alert sent',
    message: 'It should arrive in a few seconds, the same way as a real SOS.',
  },
  local: {
    tone: 'neutral',
    icon: 'information-circle',
    title: 'Played on this phone',
    message:
      'Alerts can’t be pushed to it, so an SOS reaches you only while Porchlight is open, or by email.',
  },
} as const;

const DO_NOT_DISTURB_ADVICE =
  Platform.OS === 'android'
    ? 'In your phone’s settings, let Porchlight’s SOS alerts override Do Not Disturb.'
    : 'In your phone’s settings, allow Time Sensitive notifications for Porchlight.';

export function TestAlertScreen() {
  const { alerts, permissions } = useServices();
  const access = usePermissionsStore((state) => state.notifications);
  const enableNotifications = useEnableNotifications();
  const { runAction, isRunning } = useUserAction();
  const [route, setRoute] = useState<TestAlertRoute | null>(null);
  const isAllowed = access?.permission === 'granted';

  async function sendTestAlert(): Promise<void> {
    setRoute(null);
    setRoute(await alerts.sendTestAlert());
  }

  return (
    <Screen
      footer={
        isAllowed ? (
          <Button
            label="Send a test alert"
            icon="notifications"
            isLoading={isRunning}
            onPress={() => runAction(sendTestAlert)}
          />
        ) : (
          <Button label="Allow notifications first" onPress={enableNotifications} />
        )
      }
    >
      <PageIntro icon="volume-high" tone="success" title="Test my alert">
        Hear what an SOS sounds like. Only this phone is alerted, and no location is shared.
      </PageIntro>
      {route && <Banner {...BANNERS_BY_ROUTE[route]} />}
      <SectionLabel>If you don’t hear it</SectionLabel>
      <ListCard>
        <ListRow
          icon="volume-mute"
          tone="neutral"
          title="Mute"
          subtitle="A muted phone shows the alert without its sound. Porchlight can’t override that."
        />
        <ListRow
          icon="moon"
          tone="neutral"
          title="Do Not Disturb"
          subtitle={DO_NOT_DISTURB_ADVICE}
        />
        <ListRow
          icon="settings"
          title="Open phone settings"
          onPress={() => runUserAction(permissions.openSettings)}
        />
      </ListCard>
    </Screen>
  );
}
