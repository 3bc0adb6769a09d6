import type { ApiClient } from '@/api/createApiClient';
import type { ServiceContext } from '@/services/serviceContext';
import type { QueueEntry } from '@/store/queueStore';
import { logError } from '@/utils/errors';

import { createQueueEntries } from './createQueueEntries';
import { createQueueSender } from './createQueueSender';
import {
  getPriorityIndex,
  selectEntries,
  selectPayloads,
  type OfflineQueue,
  type QueueHandlers,
  type QueueKind,
  type QueueWriter,
} from './queueTypes';

type Registration = { kind: QueueKind<unknown>; handlers: QueueHandlers<unknown> };
type Dependencies = Pick<ServiceContext, 'adapters' | 'lifecycle' | 'storage'> & {
  client: ApiClient;
};

export function createOfflineQueue({
  adapters,
  client,
  lifecycle,
  storage,
}: Dependencies): OfflineQueue & {
  restore(): Promise<void>;
} {
  const registrationsByType = new Map<string, Registration>();
  const entries = createQueueEntries(storage, () => adapters.crypto.createUuid());
  const sender = createQueueSender({ client, entries, getHandlers });

  function getHandlers(entry: QueueEntry) {
    const registration = registrationsByType.get(entry.type);
    if (!registration) throw new Error(`Queue entry type "${entry.type}" is not registered`);
    return registration.handlers;
  }

  function parseEntry(entry: QueueEntry): QueueEntry | null {
    const result = registrationsByType.get(entry.type)?.kind.payloadSchema.safeParse(entry.payload);
    if (result?.success) return { ...entry, payload: result.data };
    logError('Restoring the queue', `an entry of type "${entry.type}" is not valid`);
    return null;
  }

  function mergeOrAppend({ kind, handlers }: Registration, payload: unknown) {
    const lastEntry = entries
      .list()
      .findLast((entry) => getPriorityIndex(getHandlers(entry)) === getPriorityIndex(handlers));
    if (lastEntry?.type === kind.type && lastEntry.id !== sender.getEntryInFlight()?.id) {
      const mergedPayload = handlers.merge?.(lastEntry.payload, payload);
      if (mergedPayload) return entries.replacePayload(lastEntry, mergedPayload);
    }
    return entries.append(kind.type, payload);
  }

  function register<Payload>(
    kind: QueueKind<Payload>,
    handlers: QueueHandlers<Payload>,
  ): QueueWriter<Payload> {
    registrationsByType.set(kind.type, { kind, handlers });

    return {
      list: () => selectPayloads(entries.list(), kind),

      enqueue(payload) {
        const write = mergeOrAppend({ kind, handlers }, payload);
        const entryInFlight = sender.getEntryInFlight();
        const isOvertaking =
          entryInFlight &&
          getPriorityIndex(handlers) < getPriorityIndex(getHandlers(entryInFlight));
        if (isOvertaking) sender.abortAttempt();
        sender.startSending();
        return write;
      },

      remove(isMatch) {
        const matches = selectEntries(entries.list(), kind).filter(({ payload }) =>
          isMatch(payload),
        );
        if (matches.some((entry) => entry.id === sender.getEntryInFlight()?.id))
          sender.abortAttempt();
        return entries.remove(matches);
      },
    };
  }

  let wasConnected = true;
  const unsubscribeFromConnectivity = adapters.network.subscribeToConnectivity((isConnected) => {
    if (isConnected && !wasConnected) {
      // An attempt that started without a network would only run into its timeout.
      sender.abortAttempt();
      sender.startSending();
    }
    wasConnected = isConnected;
  });

  lifecycle.on('authenticate', sender.startSending);
  lifecycle.on('refetch', sender.startSending);
  lifecycle.on('signOut', () => {
    entries.clear();
    sender.abortAttempt();
  });
  lifecycle.on('dispose', () => {
    unsubscribeFromConnectivity();
    sender.dispose();
  });

  return { register, flush: sender.flush, restore: () => entries.restore(parseEntry) };
}
