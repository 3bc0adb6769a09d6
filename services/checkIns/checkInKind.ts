import { z } from 'zod';

import type { QueueKind } from '@/services/queue/queueTypes';
import { capturedTimeSchema } from '@/services/sync/createServerClock';

const payloadSchema = capturedTimeSchema.extend({
  id: z.string(),
  groupIds: z.array(z.string()),
  placeLabel: z.string().optional(),
  location: z
    .object({ lat: z.number(), lng: z.number(), accuracyM: z.number().nullable() })
    .optional(),
});

type QueuedCheckIn = z.infer<typeof payloadSchema>;

export const CHECK_IN_KIND: QueueKind<QueuedCheckIn> = { type: 'checkIn', payloadSchema };
