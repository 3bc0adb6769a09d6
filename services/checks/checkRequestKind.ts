import { z } from 'zod';

import type { LocationCheckRequest } from '@/api/generated';
import type { QueueKind } from '@/services/queue/queueTypes';

export const CHECK_REQUEST_KIND: QueueKind<LocationCheckRequest> = {
  type: 'checkRequest',
  payloadSchema: z.object({ id: z.string(), groupId: z.string(), targetId: z.string() }),
};
