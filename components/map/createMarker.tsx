import type { Coordinates, MapMarker } from '@/adapters/types';
import { formatCount } from '@/utils/names';

import { getPinAppearance } from './pinAppearance';
import { BUBBLE_SIZE, COMPACT_PIN_SIZE, PIN_SIZE } from './pinClusters';
import type { MarkerPlacement } from './pinLayout';
import { BubbleMarker, CompactPin, OverflowMarker, Pin } from './PinMarkers';
import type { MemberMapProps, MemberPin } from './types';

const Z_INDEXES = { regular: 1, selected: 2, sos: 3 };

type MarkerContext = Pick<
  MemberMapProps,
  'selectedUserId' | 'onSelectMember' | 'onShowAllMembers'
> & {
  ownUserId: string | undefined;
  nowMs: number;
  onZoomIn: (position: Coordinates) => void;
};

type PinPlacement = Extract<MarkerPlacement, { pin: MemberPin }>;
type CountPlacement = Exclude<MarkerPlacement, PinPlacement>;

function createOverflowMarker(
  { id, position, hiddenPins }: CountPlacement,
  context: MarkerContext,
): MapMarker {
  return {
    id,
    position,
    anchorOffsetY: COMPACT_PIN_SIZE.height,
    zIndex: Z_INDEXES.regular,
    element: <OverflowMarker hiddenCount={hiddenPins.length} />,
    accessibilityLabel: `${formatCount(hiddenPins.length, 'more member')} here`,
    isSelected: false,
    onPress: context.onShowAllMembers,
  };
}

function createBubbleMarker(
  { id, position, hiddenPins }: CountPlacement,
  context: MarkerContext,
): MapMarker {
  return {
    id,
    position,
    anchorOffsetY: BUBBLE_SIZE / 2,
    zIndex: Z_INDEXES.regular,
    element: <BubbleMarker pins={hiddenPins} />,
    accessibilityLabel: `${formatCount(hiddenPins.length, 'member')} here, zoom in`,
    isSelected: false,
    // The bubble may have been moved clear of a pin, so this zooms in on one of its members.
    onPress: () => context.onZoomIn(hiddenPins[0] ?? position),
  };
}

function createPinMarker(
  { kind, id, position, pin }: PinPlacement,
  context: MarkerContext,
): MapMarker {
  const { person, isSos = false } = pin;
  const { onSelectMember } = context;
  const name = person.userId === context.ownUserId ? 'You' : person.displayName;
  const isSelected = person.userId === context.selectedUserId;
  const appearance = getPinAppearance(pin, context.nowMs);
  const PinComponent = kind === 'pin' ? Pin : CompactPin;
  return {
    id,
    position,
    anchorOffsetY: kind === 'pin' ? PIN_SIZE.tipOffsetY : COMPACT_PIN_SIZE.height,
    zIndex: isSos ? Z_INDEXES.sos : Z_INDEXES[isSelected ? 'selected' : 'regular'],
    element: (
      <PinComponent
        {...appearance}
        person={person}
        name={name}
        isSos={isSos}
        isSelected={isSelected}
      />
    ),
    accessibilityLabel: `${name}, ${appearance.ageLabel}`,
    isSelected,
    onPress: onSelectMember && (() => onSelectMember(person.userId)),
  };
}

export function createMarker(placement: MarkerPlacement, context: MarkerContext): MapMarker {
  if ('pin' in placement) return createPinMarker(placement, context);
  return placement.kind === 'bubble'
    ? createBubbleMarker(placement, context)
    : createOverflowMarker(placement, context);
}
