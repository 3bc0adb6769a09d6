import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import type { LocationCheck, Member } from '@/api/generated';
import { EmergencyCallButton } from '@/components/sos/EmergencyCallButton';
import { IconTile } from '@/components/ui/IconTile';
import { useServerNow } from '@/hooks/useServerNow';
import { useServices } from '@/hooks/useServices';
import type { CheckProgress } from '@/services/checks/checkProgress';
import { runDetached } from '@/utils/errors';
import { formatTimeAgo } from '@/utils/time';

import { CheckStatusCard } from './CheckStatusCard';

type CheckOutcomeCardProps = {
  check: LocationCheck;
  progress: Exclude<CheckProgress, 'pending'>;
  target: Member;
};

function describeProgress({ check, progress, target }: CheckOutcomeCardProps, nowMs: number) {
  const { displayName: name, lastCheckInAt, lastCheckInPlaceLabel } = target;
  const age = formatTimeAgo(check.resolvedAt ?? check.expiresAt, nowMs);
  switch (progress) {
    case 'answered':
      return {
        icon: 'checkmark-circle',
        tone: 'success',
        title: `${name} answered`,
        message: `Checked in ${check.outcome === 'location_shared' ? 'with' : 'without'} location ${age}.`,
      } as const;
    case 'waiting':
      return {
        icon: 'hourglass',
        tone: 'neutral',
        title: 'Waiting for location…',
        message: `${name} didn’t answer in time. Their phone has up to 2 minutes to share.`,
      } as const;
    case 'sharedAfterTimeout':
      return {
        icon: 'timer',
        tone: 'pending',
        title: 'Location shared after timeout',
        message: `${name} didn’t answer. Their phone shared its location once, ${age}.`,
      } as const;
    case 'noLocation': {
      const place = lastCheckInPlaceLabel ? ` at ${lastCheckInPlaceLabel}` : '';
      const lastCheckIn = lastCheckInAt
        ? `Their last check-in was ${formatTimeAgo(lastCheckInAt, nowMs)}${place}.`
        : 'They haven’t checked in yet.';
      return {
        icon: 'help-circle',
        tone: 'neutral',
        title: 'No location available',
        message: `${name} didn’t answer. ${lastCheckIn}`,
      } as const;
    }
    case 'resultUnknown':
      return {
        icon: 'cloud-offline',
        tone: 'neutral',
        title: check.state === 'timed_out' ? 'Location not known yet' : 'Result unknown',
        message:
          check.state === 'timed_out'
            ? `${name} didn’t answer in time. Reconnect to see whether their phone shared a location.`
            : 'The check ended while you were offline. You’ll see the result once you reconnect.',
      } as const;
  }
}

export function CheckOutcomeCard(props: CheckOutcomeCardProps) {
  const { check, progress } = props;
  const { checks } = useServices();
  const isFocused = useIsFocused();
  const { icon, tone, title, message } = describeProgress(props, useServerNow());

  // A layout effect, so that the banner for the same outcome never appears above this card.
  useLayoutEffect(() => {
    if (isFocused && check.resolvedAt !== null) {
      runDetached('Marking an outcome as seen', checks.dismissChecks([check]));
    }
  }, [checks, check, isFocused]);

  return (
    <CheckStatusCard leading={<IconTile icon={icon} tone={tone} />} title={title} message={message}>
      {progress === 'noLocation' && <EmergencyCallButton />}
    </CheckStatusCard>
  );
}
