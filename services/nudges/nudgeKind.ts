import { z } from 'zod';

import type { NudgeRequest } from '@/api/generated';
import type { QueueKind } from '@/services/queue/queueTypes';

export const NUDGE_KIND: QueueKind<NudgeRequest> = {
  type: 'nudge',
  payloadSchema: z.object({ id: z.string(), groupId: z.string(), toId: z.string() }),
};
