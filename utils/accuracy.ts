const METRES_PER_KILOMETRE = 1_000;

/** Returns the radius of a fix as "12 m" or "2.0 km". */
export function formatAccuracy(accuracyM: number): string {
  const roundedM = Math.ceil(accuracyM);
  return roundedM < METRES_PER_KILOMETRE
    ? `${roundedM} m`
    : `${(roundedM / METRES_PER_KILOMETRE).toFixed(1)} km`;
}
