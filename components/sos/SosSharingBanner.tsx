import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { runUserAction } from '@/components/ui/runUserAction';
import { useServices } from '@/hooks/useServices';
import { getSharingStatus, type SharingStatus } from '@/services/sos/sharingStatus';
import { formatDuration } from '@/utils/time';

import { useSharingFacts } from './useSharingFacts';
import { useSosAudience } from './useSosAudience';

const MIN_WIDTHS = { fullMessage: 375, oneLine: 300 };
const CHEVRON_WIDTH = 30;
const NO_LOCATION_TITLE = 'No location available';
const STALLED_TITLE = 'Your location isn’t getting through';

const TEXTS_BY_STATUS: Record<Exclude<SharingStatus, 'live'>, [title: string, message: string]> = {
  otherPhone: ['Your SOS is on from another phone', 'This phone isn’t sharing its location.'],
  sessionExpired: [STALLED_TITLE, 'Your SOS is still on. Sign in again.'],
  permissionDenied: [NO_LOCATION_TITLE, 'Porchlight isn’t allowed to use your location.'],
  servicesDisabled: [NO_LOCATION_TITLE, 'Location is switched off on this phone.'],
  startFailed: [NO_LOCATION_TITLE, 'This phone couldn’t start sharing it.'],
  sending: ['Sending your location…', 'Porchlight keeps trying until it arrives.'],
  awaitingFix: ['Finding your location…', 'It’s shared live as soon as it’s found.'],
  uploadStalled: [STALLED_TITLE, 'No connection. It’s saved and will follow.'],
  fixStalled: [STALLED_TITLE, 'Your phone can’t tell where it is. Try near a window or outside.'],
};

/** Keeps the running age from wrapping and unwrapping, which would resize the map each time. */
function getAgeSeparator(scaledWindowWidth: number): string {
  if (scaledWindowWidth >= MIN_WIDTHS.fullMessage) return ' · sent ';
  return scaledWindowWidth >= MIN_WIDTHS.oneLine ? ' · ' : '\nsent ';
}

type SosSharingBannerProps = { onPress?: () => void };

/** The amber banner of an SOS: what the groups are getting from this phone, or why they are not. */
export function SosSharingBanner({ onPress }: SosSharingBannerProps) {
  const { permissions, sos } = useServices();
  const audience = useSosAudience();
  const facts = useSharingFacts();
  const status = getSharingStatus(facts);
  const { width, fontScale } = useWindowDimensions();
  const ageSeparator = getAgeSeparator((width - (onPress ? CHEVRON_WIDTH : 0)) / fontScale);

  if (status === 'live') {
    const age = formatDuration(facts.nowMs - (facts.uploadedPointAtMs ?? facts.nowMs));
    return (
      <Banner
        tone="sharing"
        icon="bulb"
        title="Sharing your location live"
        message={`with ${audience.label}${ageSeparator}${age} ago`}
        onPress={onPress}
      />
    );
  }

  const createAction = (label: string, run: () => Promise<unknown>) => ({
    label,
    onPress: () => runUserAction(run, 'That didn’t work. Check location in your phone’s settings.'),
  });
  const settingsAction = createAction('Settings', () => permissions.openSettings());
  const actionsByStatus: Partial<Record<SharingStatus, typeof settingsAction>> = {
    permissionDenied: facts.access?.canAskAgain
      ? createAction('Allow', () => permissions.requestLocation())
      : settingsAction,
    servicesDisabled: settingsAction,
    startFailed: createAction('Try again', sos.retryLocationUpdates),
  };
  const [title, message] = TEXTS_BY_STATUS[status];
  const isProblem = title === NO_LOCATION_TITLE || title === STALLED_TITLE;

  return (
    <Banner
      tone="sharing"
      icon={isProblem ? 'warning' : 'bulb'}
      title={title}
      message={message}
      action={actionsByStatus[status]}
      onPress={onPress}
    />
  );
}
