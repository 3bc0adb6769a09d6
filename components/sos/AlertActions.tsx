import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { SosPoint } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { runUserAction } from '@/components/ui/runUserAction';
import { showToast } from '@/components/ui/Toast';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useServices } from '@/hooks/useServices';
import { formatCoordinates } from '@/services/sos/helpMessage';
import { selectNewestPoint, useAlertsStore, type AlertSummary } from '@/store/alertsStore';

import { ButtonRow } from './ButtonRow';
import { EmergencyCallButton } from './EmergencyCallButton';

/** Reads the newest point at the press, so that the buttons do not re-render with each one. */
function usePointAction(
  sosId: string,
  run: (point: SosPoint) => Promise<void>,
  failureMessage: string,
) {
  const hasPoint = useAlertsStore((state) => selectNewestPoint(state, sosId) !== undefined);
  return {
    isDisabled: !hasPoint,
    onPress() {
      const point = selectNewestPoint(useAlertsStore.getState(), sosId);
      if (point) void runUserAction(() => run(point), failureMessage);
    },
  };
}

export function AlertActions({ alert }: { alert: AlertSummary }) {
  const { launcher } = useServices().adapters;
  const isCompact = useIsCompact();
  const size = isCompact ? 'compact' : 'regular';
  const mapsAction = usePointAction(
    alert.id,
    ({ lat, lng }) => launcher.openMaps({ lat, lng, label: alert.displayName }),
    'Couldn’t open a maps app. Copy the coordinates instead.',
  );

  return (
    <ButtonRow>
      <Button
        label="Open in Maps"
        icon={isCompact ? undefined : 'navigate'}
        variant="tinted"
        size={size}
        className="grow"
        {...mapsAction}
      />
      <EmergencyCallButton
        label="Emergency call"
        icon={isCompact ? undefined : 'call'}
        size={size}
        className="grow"
      />
    </ButtonRow>
  );
}

function CopyCoordinatesButton({ sosId }: { sosId: string }) {
  const { share } = useServices().adapters;

  async function copyCoordinates(point: SosPoint): Promise<void> {
    const coordinates = formatCoordinates(point);
    await share.copyText(coordinates);
    showToast(`Copied ${coordinates}`, 'success');
  }

  const copyAction = usePointAction(sosId, copyCoordinates, 'Couldn’t copy the coordinates.');
  if (copyAction.isDisabled) return null;
  return (
    <Button
      label="Copy coordinates"
      icon="copy-outline"
      variant="plain"
      size="inline"
      {...copyAction}
    />
  );
}

export function GoToGroupButton({ alert }: { alert: AlertSummary }) {
  const navigation = useNavigation();
  const [groupId] = alert.groupIds;
  if (!groupId) return null;

  function openGroup(): void {
    navigation.dispatch(StackActions.popTo('Group', { groupId }));
  }

  return alert.state === 'active' ? (
    <Button
      label="Go to group"
      icon="people-outline"
      variant="plain"
      size="inline"
      onPress={openGroup}
    />
  ) : (
    <Button label="Go to group" icon="people" onPress={openGroup} />
  );
}

export function AlertLinks({ alert }: { alert: AlertSummary }) {
  return (
    <View className="-my-2.5 flex-row flex-wrap justify-evenly gap-x-3">
      <CopyCoordinatesButton sosId={alert.id} />
      <GoToGroupButton alert={alert} />
    </View>
  );
}
