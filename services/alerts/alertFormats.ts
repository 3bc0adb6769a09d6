import { z } from 'zod';

import type { SosAlert } from '@/api/generated';
import type { QueueKind } from '@/services/queue/queueTypes';

// The stored formats of received alerts. Later releases must still parse them.

const personShape = {
  userId: z.string(),
  displayName: z.string(),
  photoId: z.string().nullable(),
};
const replyTypeSchema = z.literal('on_my_way').optional();

const alertSchema: z.ZodType<SosAlert> = z.object({
  ...personShape,
  id: z.string(),
  groupIds: z.array(z.string()),
  state: z.enum(['active', 'cancelled']),
  startedAt: z.string(),
  alertedAt: z.string(),
  cancelledAt: z.string().nullable(),
  points: z.array(
    z.object({
      sequenceNumber: z.number(),
      lat: z.number(),
      lng: z.number(),
      accuracyM: z.number().nullable(),
      batteryPercent: z.number().nullable(),
      at: z.string(),
    }),
  ),
  recipients: z.array(z.object(personShape)),
  receipts: z.array(
    z.object({
      sosId: z.string(),
      viewerId: z.string(),
      seenAt: z.string(),
      replyType: replyTypeSchema,
    }),
  ),
});

/** The active alerts, each with its newest point only. */
export const ALERT_CACHE_FORMAT = { key: 'alerts', version: 1, schema: z.array(alertSchema) };

const receiptSchema = z.object({
  sosId: z.string(),
  /** As the viewer saw it. A resume changes it, and the server then ignores the receipt. */
  alertedAt: z.string(),
  replyType: replyTypeSchema,
});

export type QueuedReceipt = z.infer<typeof receiptSchema>;
export const SOS_RECEIPT_KIND: QueueKind<QueuedReceipt> = {
  type: 'sosReceipt',
  payloadSchema: receiptSchema,
};
