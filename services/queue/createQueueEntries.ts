import { z } from 'zod';

import type { Storage } from '@/services/storage/createStorage';
import { useQueueStore, type QueueEntry } from '@/store/queueStore';
import { runLogged } from '@/utils/errors';

const ENTRY_FORMAT = {
  key: 'queue',
  version: 1,
  schema: z.object({
    id: z.string(),
    index: z.number(),
    type: z.string(),
    payload: z.unknown(),
    enqueuedAtMs: z.number(),
  }) satisfies z.ZodType<QueueEntry>,
};

/**
 * Keeps the queue's entries in the store and on disk, one key each. A change is in the store at
 * once. A storage failure is logged and does not reject, so that the entry is still sent.
 */
export function createQueueEntries(storage: Storage, createId: () => string) {
  const storedEntries = storage.defineCollection<QueueEntry>(ENTRY_FORMAT);
  let lastWrite = Promise.resolve();

  const list = () => useQueueStore.getState().entries;
  const setEntries = (entries: QueueEntry[]) => useQueueStore.setState({ entries });

  function trackWrite(write: Promise<void>): Promise<void> {
    lastWrite = runLogged('Storing the queue', write);
    return lastWrite;
  }

  return {
    list,
    clear: () => useQueueStore.setState(useQueueStore.getInitialState()),

    /** Storage runs writes in order, so this covers every change made so far. */
    waitUntilStored: () => lastWrite,

    async restore(parseEntry: (entry: QueueEntry) => QueueEntry | null) {
      try {
        const entries = (await storedEntries.readAll()).flatMap((entry) => parseEntry(entry) ?? []);
        setEntries(entries.sort((first, second) => first.index - second.index));
      } catch (error) {
        useQueueStore.setState({ hasRestoreFailed: true });
        throw error;
      }
    },

    append(type: string, payload: unknown) {
      const index = (list().at(-1)?.index ?? -1) + 1;
      const entry = { id: createId(), index, type, payload, enqueuedAtMs: Date.now() };
      const write = trackWrite(storedEntries.write(entry.id, entry));
      setEntries([...list(), entry]);
      return write;
    },

    replacePayload(entry: QueueEntry, payload: unknown) {
      const updatedEntry = { ...entry, payload };
      const write = trackWrite(storedEntries.write(entry.id, updatedEntry));
      setEntries(list().map((each) => (each.id === entry.id ? updatedEntry : each)));
      return write;
    },

    async remove(entries: QueueEntry[]) {
      if (entries.length === 0) return;
      const ids = new Set(entries.map((entry) => entry.id));
      const write = trackWrite(storedEntries.remove([...ids]));
      setEntries(list().filter((entry) => !ids.has(entry.id)));
      await write;
    },
  };
}

export type QueueEntries = ReturnType<typeof createQueueEntries>;
