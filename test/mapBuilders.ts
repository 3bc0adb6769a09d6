import type { TileCoverage } from '@/api/generated';
import type { MemberPin } from '@/components/map/types';

import { buildTime } from './builders';

export const HOME = { lat: -34.9, lng: -56.16 };

/** Contains `HOME`. */
export const CITY_COVERAGE: TileCoverage = {
  minZoom: 10,
  maxZoom: 15,
  west: -56.4,
  south: -35,
  east: -56,
  north: -34.8,
};

/** A new pin at `HOME`, for a member whose id is their name. */
export function buildPin(name: string, overrides: Partial<MemberPin> = {}): MemberPin {
  const person = { userId: name, displayName: name, photoId: null };
  return { ...HOME, person, accuracyM: null, at: buildTime(), ...overrides };
}

/** Returns pins in rows of 20, about 200 m apart. */
export function buildSpreadPins(pinCount: number): MemberPin[] {
  return Array.from({ length: pinCount }, (_, index) =>
    buildPin(`Guest ${index}`, {
      lat: HOME.lat + Math.floor(index / 20) * 0.002,
      lng: HOME.lng + (index % 20) * 0.002,
    }),
  );
}
