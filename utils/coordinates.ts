/** Zero is valid for either coordinate, but providers report exactly (0, 0) for a failed fix. */
export function isValidFix({ lat, lng }: { lat: number; lng: number }): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !(lat === 0 && lng === 0);
}
