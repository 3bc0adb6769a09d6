import type { Person } from '@/api/generated';
import type { Coordinates } from '@/adapters/types';

export type MemberPin = Coordinates & {
  person: Person;
  accuracyM: number | null;
  /** Server time of the fix, in ISO 8601. */
  at: string;
  /** Draws the pin red and on top. It pulses and reads "live" while `at` is recent. */
  isSos?: boolean;
  /** Replaces "live" or the age, and stops the pulse. */
  statusLabel?: string;
};

export type MapInsets = { top: number; bottom: number };

export type MemberMapProps = {
  pins: readonly MemberPin[];
  /** An SOS trail, oldest point first. */
  trail?: readonly Coordinates[];
  /** The camera centres on this member's pin instead of fitting all pins. */
  selectedUserId?: string | null;
  /** Called with null for a tap on the map itself or on the recentre button. */
  onSelectMember?: (userId: string | null) => void;
  /** Called for a tap on the "+12" marker that stands for the rest of a cluster. */
  onShowAllMembers?: () => void;
  /** The heights of whatever covers the map. Pins, the button and the credit stay clear of them. */
  insets?: MapInsets;
  /** False gives a still picture for a card: it takes no gestures. */
  isInteractive?: boolean;
};
