import type { ComponentProps } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useServerNow } from '@/hooks/useServerNow';
import type { MemberStatus } from '@/utils/memberStatus';
import { convertToMs, formatCountdown, SECOND_MS } from '@/utils/time';

/** `sending` is the user's own status while their check-in is queued. */
export type ChipStatus = MemberStatus | 'sending';

export const STATUS_CHIPS = {
  sos: { label: 'SOS', icon: 'alert-circle', tone: 'sos' },
  pendingCheck: { label: 'Pending check', icon: 'timer', tone: 'pending' },
  noAnswer: { label: 'No answer', icon: 'help', tone: 'neutral' },
  resultUnknown: { label: 'Result unknown', icon: 'cloud-offline', tone: 'neutral' },
  noCheckIn: { label: 'No check-in yet', icon: 'ellipse-outline', tone: 'neutral' },
  okStale: { label: 'OK', icon: 'time-outline', tone: 'neutral' },
  ok: { label: 'OK', icon: 'checkmark', tone: 'success' },
  sending: { label: 'Sending…', icon: 'time', tone: 'neutral' },
} as const satisfies Record<ChipStatus, ComponentProps<typeof Chip>>;

function PendingCheckChip({ expiresAt }: { expiresAt: string }) {
  const countdown = formatCountdown(convertToMs(expiresAt) - useServerNow(SECOND_MS));
  const chip = STATUS_CHIPS.pendingCheck;
  return <Chip {...chip} label={`${chip.label} · ${countdown}`} />;
}

type MemberStatusChipProps = {
  status: ChipStatus;
  /** Adds a countdown to a pending check. */
  checkExpiresAt?: string;
};

export function MemberStatusChip({ status, checkExpiresAt }: MemberStatusChipProps) {
  if (status === 'pendingCheck' && checkExpiresAt)
    return <PendingCheckChip expiresAt={checkExpiresAt} />;
  return <Chip {...STATUS_CHIPS[status]} />;
}
