export type Position = { lat: number; lng: number };

/** Positions on the streets of Montevideo, which the demo's street tiles cover. */
export const PLACES = {
  home: { lat: -34.9088, lng: -56.1706 },
  work: { lat: -34.9086, lng: -56.1634 },
  park: { lat: -34.9128, lng: -56.1662 },
  library: { lat: -34.9052, lng: -56.1668 },
  school: { lat: -34.9108, lng: -56.1592 },
} satisfies Record<string, Position>;

const METRES_PER_DEGREE = 111_320;

export function offsetPosition({ lat, lng }: Position, northM: number, eastM: number): Position {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lng: lng + eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}
