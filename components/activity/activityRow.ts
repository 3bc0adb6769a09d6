import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/styles/theme';
import { convertToMs, formatDuration, MINUTE_MS } from '@/utils/time';

export const FORMER_MEMBER = 'a former member';

export type ActivityRow = {
  id: string;
  at: string;
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
};

export const ROW_APPEARANCES = {
  check_in: { icon: 'checkmark-circle', tone: 'success' },
  check_response: { icon: 'checkmark-circle', tone: 'success' },
  timeout_share: { icon: 'timer', tone: 'pending' },
  location_check: { icon: 'locate', tone: 'pending' },
  nudge: { icon: 'hand-left', tone: 'accent' },
  join: { icon: 'person-add', tone: 'accent' },
  sos: { icon: 'alert-circle', tone: 'danger' },
  sign_in: { icon: 'phone-portrait', tone: 'neutral' },
} as const satisfies Record<string, Pick<ActivityRow, 'icon' | 'tone'>>;

export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatCheckInTitle(name: string, placeLabel?: string): string {
  return placeLabel ? `${name} checked in at ${placeLabel}` : `${name} checked in`;
}

export function formatSosDuration(
  prefix: string,
  { at, endedAt }: { at: string; endedAt?: string },
): string {
  if (!endedAt) return 'Still active';
  const durationMs = convertToMs(endedAt) - convertToMs(at);
  return `${prefix} ${durationMs < MINUTE_MS ? 'under a minute' : formatDuration(durationMs)}`;
}
