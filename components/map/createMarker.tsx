import type { MapMarker } from '@/adapters/types';
import { formatCount } from '@/utils/names';

import { getPinAppearance } from './pinAppearance';
import { COMPACT_PIN_SIZE, PIN_SIZE } from './pinClusters';
import type { MarkerPlacement } from './pinLayout';
import { CompactPin, OverflowMarker, Pin } from './PinMarkers';
import type { MemberMapProps } from './types';

const Z_INDEXES = { regular: 1, selected: 2, sos: 3 };

type MarkerContext = Pick<
  MemberMapProps,
  'selectedUserId' | 'onSelectMember' | 'onShowAllMembers'
> & {
  ownUserId: string | undefined;
  nowMs: number;
};

export function createMarker(placement: MarkerPlacement, context: MarkerContext): MapMarker {
  const { id, position } = placement;
  const anchorOffsetY = placement.kind === 'pin' ? PIN_SIZE.tipOffsetY : COMPACT_PIN_SIZE.height;

  if (placement.kind === 'overflow') {
    const hiddenCount = placement.hiddenPins.length;
    return {
      id,
      position,
      anchorOffsetY,
      zIndex: Z_INDEXES.regular,
      element: <OverflowMarker hiddenCount={hiddenCount} />,
      accessibilityLabel: `${formatCount(hiddenCount, 'more member')} here`,
      isSelected: false,
      onPress: context.onShowAllMembers,
    };
  }

  const { person, isSos = false } = placement.pin;
  const { onSelectMember } = context;
  const name = person.userId === context.ownUserId ? 'You' : person.displayName;
  const isSelected = person.userId === context.selectedUserId;
  const appearance = getPinAppearance(placement.pin, context.nowMs);
  const PinComponent = placement.kind === 'pin' ? Pin : CompactPin;
  return {
    id,
    position,
    anchorOffsetY,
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
