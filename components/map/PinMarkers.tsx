// Markers have fixed sizes, so their text does not scale. The member list repeats all of it.
import { memo } from 'react';
import { View } from 'react-native';

import type { Person } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';

import { LivePulse } from './LivePulse';
import type { PinAppearance } from './pinAppearance';
import { BUBBLE_SIZE, COMPACT_PIN_SIZE, getPinWidth, PIN_SIZE } from './pinClusters';
import type { MemberPin } from './types';

const MARKER_SHADOW = { boxShadow: '0px 1px 4px rgba(15, 23, 42, 0.3)' };
const LABEL_PROPS = { variant: 'label', allowFontScaling: false, numberOfLines: 1 } as const;
// In its own direction, a right-to-left name is truncated at its end.
const NAME_STYLE = { writingDirection: 'auto' } as const;

type PinProps = PinAppearance & {
  person: Person;
  name: string;
  isSos: boolean;
  isSelected: boolean;
};

function getRingClassName({ isSos, isSelected }: PinProps): string {
  if (isSos) return 'bg-sos';
  return isSelected ? 'bg-primary' : 'bg-white';
}

function getLabelColors({ isSos, isSelected }: PinProps) {
  if (!isSelected)
    return {
      className: 'border-handle bg-surface',
      name: 'foreground',
      age: isSos ? 'danger' : 'muted',
    } as const;
  return {
    className: isSos ? 'border-sos bg-sos' : 'border-primary bg-primary',
    name: 'white',
    age: 'white',
  } as const;
}

function RingedAvatar({ pin, size }: { pin: PinProps; size: number }) {
  // Separates a coloured ring from an avatar of a similar colour.
  const gap = pin.isSos || pin.isSelected ? 2 : 0;
  return (
    <View className={`rounded-full p-[3px] ${getRingClassName(pin)}`} style={MARKER_SHADOW}>
      <View className="rounded-full bg-white" style={{ padding: gap }}>
        <Avatar person={pin.person} size={size - 2 * gap} fillOpacity={pin.opacity} />
      </View>
    </View>
  );
}

export const Pin = memo(function Pin(pin: PinProps) {
  const colors = getLabelColors(pin);
  return (
    <View
      className="items-center px-0.5 pt-1"
      style={{
        height: pin.isSos ? PIN_SIZE.sosHeight : PIN_SIZE.height,
        minWidth: pin.isSos ? PIN_SIZE.sosHeight : 0,
        maxWidth: getPinWidth(pin.person.displayName),
      }}
    >
      {pin.isLive && <LivePulse diameter={PIN_SIZE.sosHeight} centerY={PIN_SIZE.tipOffsetY} />}
      <View
        className={`absolute top-[45px] h-3 w-3 rotate-45 self-center rounded-[2px] ${getRingClassName(pin)}`}
        style={MARKER_SHADOW}
      />
      <RingedAvatar pin={pin} size={44} />
      <View
        className={`mt-2 max-w-full flex-row rounded-full border-[0.5px] px-2 py-[2.5px] ${colors.className}`}
        style={MARKER_SHADOW}
      >
        <Text {...LABEL_PROPS} color={colors.name} style={NAME_STYLE} className="shrink">
          {pin.name}
        </Text>
        <Text {...LABEL_PROPS} color={colors.age} className="shrink-0">
          {`\u00A0· ${pin.ageLabel}`}
        </Text>
      </View>
    </View>
  );
});

export const CompactPin = memo(function CompactPin(pin: PinProps) {
  const colors = getLabelColors(pin);
  return (
    <View className="items-center justify-end" style={COMPACT_PIN_SIZE}>
      {pin.isLive && <LivePulse diameter={64} centerY={32} />}
      <RingedAvatar pin={pin} size={38} />
      <View
        className={`-mt-1 min-w-[52px] max-w-[76px] rounded-[10px] border-[0.5px] px-1.5 py-[0.5px] ${colors.className}`}
        style={MARKER_SHADOW}
      >
        <Text {...LABEL_PROPS} color={colors.name} style={NAME_STYLE} className="text-center">
          {pin.name}
        </Text>
        <Text
          {...LABEL_PROPS}
          color={colors.age}
          className="text-center"
          style={{ fontSize: 10.5 }}
        >
          {pin.ageLabel}
        </Text>
      </View>
    </View>
  );
});

export function OverflowMarker({ hiddenCount }: { hiddenCount: number }) {
  return (
    <View className="items-center justify-center" style={COMPACT_PIN_SIZE}>
      <View
        className="h-12 w-12 items-center justify-center rounded-full border-[3px] border-white bg-slate"
        style={MARKER_SHADOW}
      >
        <Text {...LABEL_PROPS} color="white">
          +{hiddenCount}
        </Text>
      </View>
    </View>
  );
}

export function BubbleMarker({ pins }: { pins: MemberPin[] }) {
  const [firstPin] = pins;
  return (
    <View className="p-[3px]" style={{ width: BUBBLE_SIZE, height: BUBBLE_SIZE }}>
      <View
        className="flex-1 items-center justify-center rounded-full border-[3px] border-white bg-primary"
        style={MARKER_SHADOW}
      >
        {firstPin && pins.length === 1 ? (
          <Avatar person={firstPin.person} size={BUBBLE_SIZE - 12} />
        ) : (
          <Text {...LABEL_PROPS} variant="calloutStrong" color="white">
            {pins.length}
          </Text>
        )}
      </View>
    </View>
  );
}
