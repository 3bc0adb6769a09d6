import { useState } from 'react';
import { LockedPhoneSwitch } from '@/components/checks/LockedPhoneSwitch';
import { Footnote } from '@/components/ui/Footnote';
import { SharingCases } from '@/components/settings/SharingCases';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import { isLocationGranted, usePermissionsStore } from '@/store/permissionsStore';

const VISIBILITY_NOTE =
  'Whenever your location is shared, an amber banner tells you, and it’s written down in Activity.';

function LockedPhoneStep({ onDone }: { onDone: () => void }) {
  return (
    <Screen variant="bare" footer={<Button label="Done" onPress={onDone} />}>
      <PageIntro icon="lock-closed" tone="pending" title="If you can’t get to your phone">
        When you miss a location check, your phone can share where you are only if Porchlight is
        open. You can let it do that while it’s locked, too.
      </PageIntro>
      <ListCard>
        <LockedPhoneSwitch />
      </ListCard>
      <Footnote>This is optional, and you can change it in Settings.</Footnote>
    </Screen>
  );
}

export function PermissionIntroScreen() {
  const { permissions, session } = useServices();
  const { runAction, isRunning } = useUserAction();
  const isCompact = useIsCompact();
  const [isLockedPhoneStep, setIsLockedPhoneStep] = useState(false);

  async function requestPermissions() {
    await permissions.requestLocation();
    await permissions.requestNotifications();
    if (isLocationGranted(usePermissionsStore.getState().location)) setIsLockedPhoneStep(true);
    else await session.completeOnboarding();
  }

  if (isLockedPhoneStep) return <LockedPhoneStep onDone={() => session.completeOnboarding()} />;

  return (
    <Screen
      variant="bare"
      footer={
        <>
          <Button
            label="Continue"
            isLoading={isRunning}
            onPress={() => runAction(requestPermissions)}
          />
          <Button label="Not now" variant="plain" onPress={() => session.completeOnboarding()} />
        </>
      }
    >
      <PageIntro icon="bulb" tone="sharing" title="Your location is shared in only three cases">
        {!isCompact && VISIBILITY_NOTE}
      </PageIntro>
      <SharingCases />
      <Footnote>Porchlight alerts your groups. It doesn’t contact emergency services.</Footnote>
      {/* On a compact display the three cases take its room above the buttons. */}
      {isCompact && <Footnote>{VISIBILITY_NOTE}</Footnote>}
      <Footnote>
        Next, your phone asks about location, and about notifications so that an SOS reaches you.
      </Footnote>
    </Screen>
  );
}
