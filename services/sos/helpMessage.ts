import type { LocationFix } from '@/adapters/types';
import { formatAccuracy } from '@/utils/accuracy';
import { formatClockTime } from '@/utils/time';

/** Five decimals resolve about a metre, and every maps app accepts this form. */
export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** The text for "Text my location". */
export function buildHelpMessage(fix: LocationFix | null): string {
  if (!fix) return 'SOS. I need help. My phone can’t get my location. Please call me.';
  const accuracy = fix.accuracyM === null ? '' : ` (within ${formatAccuracy(fix.accuracyM)})`;
  return `SOS. I need help. At ${formatClockTime(fix.capturedAtMs)} I was at ${formatCoordinates(fix)}${accuracy}.`;
}
