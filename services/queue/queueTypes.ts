import type { z } from 'zod';

import type { ApiError } from '@/api/apiError';
import type { ApiClient } from '@/api/createApiClient';
import type { QueueEntry } from '@/store/queueStore';

/** The stored format of one kind of write. Later releases must still parse earlier payloads. */
export type QueueKind<Payload> = { type: string; payloadSchema: z.ZodType<Payload> };

/** Spread into the SDK call. `signal` aborts the attempt when an entry of higher priority arrives. */
export type RequestOptions = { client: ApiClient; signal: AbortSignal };

/** Highest first. Entries of one priority are sent oldest first. */
const QUEUE_PRIORITIES = ['ownSos', 'receipt', 'normal'] as const;

/** The sender awaits these handlers, so they may change the queue but must not await `flush`. */
export type QueueHandlers<Payload> = {
  /** Defaults to `normal`. A higher one retries at least every 5 s. */
  priority?: (typeof QUEUE_PRIORITIES)[number];
  /** The later entries that wait while this one gets a 500. By default they all go ahead. */
  blockingScope?: 'kind' | 'priority';
  /** Makes one idempotent attempt. Resolving or a refusal removes the entry; other errors retry. */
  send(payload: Payload, request: RequestOptions): Promise<void>;
  /** Runs before the refused entry is removed. The default shows the error's message. */
  onRefused?(payload: Payload, error: ApiError): void | Promise<void>;
  /** Removes an entry that is still unsent after `afterMs`, and shows the message. */
  expiry?: { afterMs: number; getMessage(payload: Payload): string };
  /**
   * Appends `next` to the last entry of its priority, if that is of this kind and not in flight.
   * Only that entry is rewritten. Returns null to start a new entry.
   */
  merge?(last: Payload, next: Payload): Payload | null;
};

/** Each change is visible at once, and resolves when it is stored or storage has failed. */
export type QueueWriter<Payload> = {
  enqueue(payload: Payload): Promise<void>;
  list(): Payload[];
  /** Also aborts a matching entry in flight, which the server may already have received. */
  remove(isMatch: (payload: Payload) => boolean): Promise<void>;
};

export type OfflineQueue = {
  /** Call while the service is created, before the queue is restored. */
  register<Payload>(
    kind: QueueKind<Payload>,
    handlers: QueueHandlers<Payload>,
  ): QueueWriter<Payload>;
  /** Sends without waiting for backoff. Resolves when the queue is empty, paused or has to retry. */
  flush(): Promise<void>;
};

/** Zero is the highest priority. */
export function getPriorityIndex({
  priority = 'normal',
}: Pick<QueueHandlers<unknown>, 'priority'>): number {
  return QUEUE_PRIORITIES.indexOf(priority);
}

export function selectEntries<Payload>(
  entries: QueueEntry[],
  kind: QueueKind<Payload>,
): QueueEntry<Payload>[] {
  // A payload is typed when it is enqueued and validated when it is restored.
  return entries.filter((entry): entry is QueueEntry<Payload> => entry.type === kind.type);
}

export function selectPayloads<Payload>(
  entries: QueueEntry[],
  kind: QueueKind<Payload>,
): Payload[] {
  return selectEntries(entries, kind).map((entry) => entry.payload);
}
