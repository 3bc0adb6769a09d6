import { z } from 'zod';

import type { NotificationPayload } from './types';

const payloadSchema = z.object({ type: z.string(), id: z.string() });

/** Returns null for data that is not ours, such as that of the location service's notification. */
export function parseNotificationPayload(data: unknown): NotificationPayload | null {
  return payloadSchema.safeParse(data).data ?? null;
}

/** An undefined `id` or `type` matches every payload. */
export function matchesPayload(payload: NotificationPayload, id?: string, type?: string): boolean {
  return (id === undefined || payload.id === id) && (type === undefined || payload.type === type);
}
