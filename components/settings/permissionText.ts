import type { LocationAccess, NotificationAccess } from '@/adapters/types';

export type PermissionText = {
  label: string;
  explanation: string;
  /** Whether the feature works in this state. */
  isWorking: boolean;
};

const WITHOUT_LOCATION =
  'You can still check in and send an SOS, but nobody can see where you are.';
const APPROXIMATE_LOCATION = ' Precise location is off, so your pin can be a few kilometres out.';

export function describeLocationAccess({
  permission,
  isPrecise,
  areServicesEnabled,
}: LocationAccess): PermissionText {
  if (!areServicesEnabled) {
    const explanation = `Location is turned off for the whole phone. ${WITHOUT_LOCATION}`;
    return { label: 'Off on this phone', explanation, isWorking: false };
  }
  const precisionNote = isPrecise ? '' : APPROXIMATE_LOCATION;
  switch (permission) {
    case 'undetermined':
      return {
        label: 'Not set',
        explanation: `Porchlight hasn’t asked yet. ${WITHOUT_LOCATION}`,
        isWorking: false,
      };
    case 'denied':
      return { label: 'Off', explanation: WITHOUT_LOCATION, isWorking: false };
    case 'whileInUse':
      return {
        label: 'While using',
        explanation: `Check-ins and SOS can include your location, and an SOS keeps sharing when you lock the phone.${precisionNote}`,
        isWorking: true,
      };
    case 'always':
      return {
        label: 'Always',
        explanation: `Check-ins and SOS can include your location, and so can a missed check on a locked phone if you turn that on below. Porchlight still never follows you.${precisionNote}`,
        isWorking: true,
      };
  }
}

export function describeNotificationAccess(
  { permission }: NotificationAccess,
  isPushAvailable: boolean,
): PermissionText {
  if (permission !== 'granted') {
    const explanation = 'You may miss an SOS or a location check while Porchlight is closed.';
    return { label: 'Off', explanation, isWorking: false };
  }
  if (!isPushAvailable) {
    const explanation =
      'Notifications can’t reach this phone. Alerts reach you only while Porchlight is open, or by email.';
    return { label: 'In the app only', explanation, isWorking: false };
  }
  return {
    label: 'On',
    explanation: 'An SOS, a location check or a nudge can reach you while Porchlight is closed.',
    isWorking: true,
  };
}
