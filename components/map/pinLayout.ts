import type { Coordinates } from '@/adapters/types';
import { createProjection, getCentralLongitude, type Projection } from '@/utils/mercator';
import { convertToMs, isLater } from '@/utils/time';

import { getBoxCenter } from './box';
import { listBubbles } from './pinBubbles';
import {
  clusterPins,
  isSpreadCluster,
  listGridCells,
  MAX_CELL_COUNT,
  type ProjectedPin,
} from './pinClusters';
import type { MemberPin } from './types';

/** `position` is a pin's tip, a bubble's centre, and else the middle of the bottom edge. */
export type MarkerPlacement = { id: string; position: Coordinates } & (
  | { kind: 'pin' | 'compactPin'; pin: MemberPin }
  | { kind: 'overflow' | 'bubble'; hiddenPins: MemberPin[]; isDisplaced?: boolean }
);

/** Negative if `first` has the higher priority for a cell: an SOS, the selection, then the newest. */
function comparePriority(first: MemberPin, second: MemberPin, selectedUserId: string | null) {
  const getRank = (pin: MemberPin) =>
    (pin.isSos ? 2 : 0) + (pin.person.userId === selectedUserId ? 1 : 0);
  return getRank(second) - getRank(first) || convertToMs(second.at) - convertToMs(first.at);
}

/** West to east keeps leader lines from crossing. The id keeps housemates from swapping cells. */
function compareCellOrder(first: ProjectedPin, second: ProjectedPin): number {
  return (
    first.point.x - second.point.x ||
    first.pin.person.userId.localeCompare(second.pin.person.userId)
  );
}

function layOutCluster(
  members: ProjectedPin[],
  projection: Projection,
  selectedUserId: string | null,
): MarkerPlacement[] {
  if (members.length === 1) {
    return members.map(({ pin }) => ({
      kind: 'pin',
      id: pin.person.userId,
      position: { lat: pin.lat, lng: pin.lng },
      pin,
    }));
  }

  const byPriority = [...members].sort((first, second) =>
    comparePriority(first.pin, second.pin, selectedUserId),
  );
  const visibleCount = members.length > MAX_CELL_COUNT ? MAX_CELL_COUNT - 1 : members.length;
  const visiblePins = byPriority
    .slice(0, visibleCount)
    .sort(compareCellOrder)
    .map(({ pin }) => pin);
  const hiddenPins = byPriority.slice(visibleCount).map(({ pin }) => pin);

  return listGridCells(members).map((cell, index) => {
    const position = projection.unproject({ x: getBoxCenter(cell).x, y: cell.bottom });
    const pin = visiblePins[index];
    return pin
      ? { kind: 'compactPin', id: pin.person.userId, position, pin }
      : { kind: 'overflow', id: `overflow-${hiddenPins[0]?.person.userId}`, position, hiddenPins };
  });
}

/** An SOS, the selected member and the newest share keep their pins among the bubbles. */
function layOutSpreadCluster(
  members: ProjectedPin[],
  projection: Projection,
  selectedUserId: string | null,
): MarkerPlacement[] {
  const newest = members.reduce((found, each) =>
    isLater(each.pin.at, found.pin.at) ? each : found,
  );
  const keepsPin = ({ pin }: ProjectedPin) =>
    pin.isSos || pin === newest.pin || pin.person.userId === selectedUserId;
  const keptPins = members.filter(keepsPin).map(({ pin }) => pin);
  const keptClusters = clusterPins(keptPins, projection);
  const bubbles = listBubbles(
    members.filter((member) => !keepsPin(member)),
    keptClusters.map(({ box }) => box),
  );
  return [
    ...bubbles.map(({ id, point, isDisplaced, pins }): MarkerPlacement => ({
      kind: 'bubble',
      id,
      position: projection.unproject(point),
      isDisplaced,
      hiddenPins: pins,
    })),
    ...keptClusters.flatMap((cluster) =>
      layOutCluster(cluster.members, projection, selectedUserId),
    ),
  ];
}

/** Positions markers apart at `zoom`. Only a bubble that moved off one pin may overlap another. */
export function layOutPins(
  pins: readonly MemberPin[],
  zoom: number,
  selectedUserId: string | null,
): MarkerPlacement[] {
  const projection = createProjection(zoom, getCentralLongitude(pins));
  return clusterPins(pins, projection).flatMap(({ members }) =>
    isSpreadCluster(members)
      ? layOutSpreadCluster(members, projection, selectedUserId)
      : layOutCluster(members, projection, selectedUserId),
  );
}
