import type { AccuracyCircle, Coordinates, LeaderLine, MapShapes } from '@/adapters/types';
import { getAvatarColor } from '@/components/ui/avatarAppearance';
import type { ThemeColors } from '@/styles/theme';

import type { MarkerPlacement } from './pinLayout';
import type { MemberPin } from './types';

/** Members behind an overflow marker get a dot each, and neither a line nor an accuracy circle. */
export function createShapes(
  placements: readonly MarkerPlacement[],
  trail: readonly Coordinates[],
  colors: ThemeColors,
): MapShapes {
  const accuracyCircles: AccuracyCircle[] = [];
  const leaderLines: LeaderLine[] = [];

  function addLeaderLine({ lat, lng, isSos, person }: MemberPin, target: Coordinates | null) {
    const line = {
      origin: { lat, lng },
      target,
      color: isSos ? colors.sos : getAvatarColor(person.userId),
    };
    // Later shapes are drawn on top.
    if (isSos) leaderLines.push(line);
    else leaderLines.unshift(line);
  }

  for (const placement of placements) {
    if (placement.kind === 'overflow')
      placement.hiddenPins.forEach((pin) => addLeaderLine(pin, null));
    if (placement.kind === 'bubble' && placement.isDisplaced && placement.hiddenPins[0]) {
      const { lat, lng } = placement.hiddenPins[0];
      leaderLines.unshift({
        origin: { lat, lng },
        target: placement.position,
        color: colors.primary,
      });
    }
    if (!('pin' in placement)) continue;
    const { lat, lng, accuracyM, isSos } = placement.pin;
    if (placement.kind === 'compactPin') addLeaderLine(placement.pin, placement.position);
    if (accuracyM) {
      accuracyCircles.push({
        center: { lat, lng },
        radiusM: accuracyM,
        color: isSos ? colors.sos : colors.primary,
      });
    }
  }
  return { trail, accuracyCircles, leaderLines };
}
