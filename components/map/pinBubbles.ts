import type { MapPoint } from '@/utils/mercator';

import { createBox, doBoxesOverlap } from './box';
import { BUBBLE_SIZE, type ProjectedPin } from './pinClusters';
import type { MemberPin } from './types';

const BUBBLE_GAP = 8;

type Bubble = { id: string; point: MapPoint; pins: MemberPin[] };

/** Counts each member in a nearby bubble. No two bubbles overlap, and each is on a true position. */
export function listBubbles(members: readonly ProjectedPin[]): Bubble[] {
  const getBox = (point: MapPoint) => createBox(point, (BUBBLE_SIZE + BUBBLE_GAP) / 2);
  const bubbles: Bubble[] = [];
  for (const { pin, point } of members) {
    const bubble = bubbles.find((each) => doBoxesOverlap(getBox(each.point), getBox(point)));
    if (bubble) bubble.pins.push(pin);
    else bubbles.push({ id: `bubble-${pin.person.userId}`, point, pins: [pin] });
  }
  return bubbles;
}
