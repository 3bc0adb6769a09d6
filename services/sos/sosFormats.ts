import { z } from 'zod';

import type { QueueKind } from '@/services/queue/queueTypes';

// The stored formats of the sender's side. Later releases must still parse them.

const localSosSchema = z.object({
  sosId: z.string(),
  holdId: z.string(),
  heldAtMs: z.number(),
  deliveredAtMs: z.number().nullable(),
  sequenceOffset: z.number(),
});

const trackingSchema = z.object({
  localSos: localSosSchema,
  pointCursor: z.object({
    nextIndex: z.number(),
    lastFix: z
      .object({
        lat: z.number(),
        lng: z.number(),
        accuracyM: z.number().nullable(),
        capturedAtMs: z.number(),
      })
      .nullable(),
  }),
  uploadedPointAtMs: z.number().nullable(),
});

/** All that a background task needs to continue an SOS. */
export type Tracking = z.infer<typeof trackingSchema>;
export const TRACKING_FORMAT = { key: 'sos', version: 1, schema: trackingSchema };

const startSchema = z.object({
  holdId: z.string(),
  capturedAt: z.string(),
  lastServerTime: z.string().optional(),
});

export type QueuedStart = z.infer<typeof startSchema>;
export const SOS_START_KIND: QueueKind<QueuedStart> = {
  type: 'sosStart',
  payloadSchema: startSchema,
};

/** A tuple takes about 50 bytes, so 40,000 points use a third of Android's 6 MB. */
export type PointRow = [
  index: number,
  lat: number,
  lng: number,
  accuracyM: number | null,
  batteryPercent: number | null,
  capturedAtMs: number,
];

/** Names no alert: a hold can turn out to resume another, and its points then go there. */
export type QueuedPoints = { rows: PointRow[]; lastServerTime?: string };
export const SOS_POINTS_KIND: QueueKind<QueuedPoints> = {
  type: 'sosPoints',
  payloadSchema: z.object({
    rows: z.array(
      z.tuple([
        z.number(),
        z.number(),
        z.number(),
        z.number().nullable(),
        z.number().nullable(),
        z.number(),
      ]),
    ),
    lastServerTime: z.string().optional(),
  }),
};

const cancelSchema = z.object({
  sosIds: z.array(z.string()),
  cancelReason: z.enum(['safe', 'mistake']).optional(),
  /** Restored if the server refuses the cancel. Null for an alert from another phone. */
  tracking: trackingSchema.nullable(),
});

type QueuedCancel = z.infer<typeof cancelSchema>;
export const SOS_CANCEL_KIND: QueueKind<QueuedCancel> = {
  type: 'sosCancel',
  payloadSchema: cancelSchema,
};
