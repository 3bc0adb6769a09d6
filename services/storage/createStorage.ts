import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { StorageAdapter } from '@/adapters/types';
import { logError } from '@/utils/errors';

type StoredFormat<Value> = { key: string; version: number; schema: z.ZodType<Value> };

/** Methods reject when storage fails. Data of another version or shape reads as absent. */
type StoredValue<Value> = {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
};

/** Stores each item under a key of its own, so a change rewrites only that item. */
type StoredCollection<Value> = {
  readAll(): Promise<Value[]>;
  write(id: string, value: Value): Promise<void>;
  remove(ids: string[]): Promise<void>;
};

export type Storage = {
  defineValue<Value>(format: StoredFormat<Value>): StoredValue<Value>;
  defineCollection<Value>(format: StoredFormat<Value>): StoredCollection<Value>;
};

const ACCOUNT_KEY_PREFIX = 'account/';

function encodeValue<Value>({ version }: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version, value });
}

function decodeValue<Value>(format: StoredFormat<Value>, text: string | null): Value | null {
  if (text === null) return null;
  try {
    const envelopeSchema = z.object({ version: z.literal(format.version), value: z.unknown() });
    return format.schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    // The parser's own message can quote stored coordinates.
    logError(`Reading "${format.key}"`, `not valid as version ${format.version}`);
    return null;
  }
}

/** Operations run in call order, and each uses the account that was current when it was called. */
export function createStorage(adapter: StorageAdapter) {
  const mutex = new Mutex();
  let accountPrefix: string | null = null;

  function createScope(getPrefix: () => string | null): Storage {
    /** Without an account there is nothing to read, and a late write is dropped. */
    async function runScoped<Result>(key: string, operation: (fullKey: string) => Promise<Result>) {
      const prefix = getPrefix();
      return prefix === null ? undefined : mutex.runExclusive(() => operation(prefix + key));
    }

    async function readByPrefix(prefix: string) {
      const keys = (await adapter.getAllKeys()).filter((key) => key.startsWith(prefix));
      return keys.length === 0 ? [] : adapter.multiGet(keys);
    }

    return {
      defineValue: (format) => ({
        read: async () =>
          decodeValue(format, (await runScoped(format.key, (key) => adapter.getItem(key))) ?? null),
        write: (value) =>
          runScoped(format.key, (key) => adapter.setItem(key, encodeValue(format, value))),
        remove: () => runScoped(format.key, (key) => adapter.removeItem(key)),
      }),
      defineCollection: (format) => ({
        async readAll() {
          const pairs = (await runScoped(`${format.key}/`, readByPrefix)) ?? [];
          return pairs
            .map(([, text]) => decodeValue(format, text))
            .filter((value) => value !== null);
        },
        write: (id, value) =>
          runScoped(`${format.key}/${id}`, (key) =>
            adapter.setItem(key, encodeValue(format, value)),
          ),
        async remove(ids) {
          if (ids.length === 0) return;
          await runScoped(`${format.key}/`, (prefix) =>
            adapter.multiRemove(ids.map((id) => prefix + id)),
          );
        },
      }),
    };
  }

  return {
    device: createScope(() => 'device/'),
    account: createScope(() => accountPrefix),

    selectAccount(userId: string | null): void {
      accountPrefix = userId === null ? null : `${ACCOUNT_KEY_PREFIX}${userId}/`;
    },

    /** Deletes the data of every account but the selected one. */
    removeOtherAccounts(): Promise<void> {
      const keptPrefix = accountPrefix;
      return mutex.runExclusive(async () => {
        const keys = (await adapter.getAllKeys()).filter(
          (key) =>
            key.startsWith(ACCOUNT_KEY_PREFIX) && !(keptPrefix && key.startsWith(keptPrefix)),
        );
        if (keys.length > 0) await adapter.multiRemove(keys);
      });
    },
  };
}

export type RootStorage = ReturnType<typeof createStorage>;
