import type { MapPoint } from '@/utils/mercator';

import { createBox, doBoxesOverlap, getBoxCenter, type Box } from './box';
import { BUBBLE_SIZE, type ProjectedPin } from './pinClusters';
import type { MemberPin } from './types';

/** Half of a bubble and of the gap to the next. */
const BUBBLE_RADIUS = BUBBLE_SIZE / 2 + 4;

type Bubble = { id: string; point: MapPoint; isDisplaced: boolean; pins: MemberPin[] };

const getBubbleBox = (point: MapPoint) => createBox(point, BUBBLE_RADIUS);

/** Returns `point`, or the position just above or below the pin that would cover its bubble. */
function avoidPins(point: MapPoint, pinBoxes: readonly Box[]): MapPoint {
  const box = pinBoxes.find((each) => doBoxesOverlap(each, getBubbleBox(point)));
  if (!box) return point;
  const isAbove = point.y < getBoxCenter(box).y;
  return { x: point.x, y: isAbove ? box.top - BUBBLE_RADIUS : box.bottom + BUBBLE_RADIUS };
}

/** Counts each member in a nearby bubble. No two bubbles overlap. */
export function listBubbles(members: readonly ProjectedPin[], pinBoxes: readonly Box[]): Bubble[] {
  const bubbles: Bubble[] = [];
  for (const member of members) {
    const point = avoidPins(member.point, pinBoxes);
    const bubble = bubbles.find((each) =>
      doBoxesOverlap(getBubbleBox(each.point), getBubbleBox(point)),
    );
    if (bubble) bubble.pins.push(member.pin);
    else
      bubbles.push({
        id: `bubble-${member.pin.person.userId}`,
        point,
        isDisplaced: point !== member.point,
        pins: [member.pin],
      });
  }
  return bubbles;
}
