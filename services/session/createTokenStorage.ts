import { z } from 'zod';

import type { SecureStorageAdapter } from '@/adapters/types';

const TOKEN_KEY = 'porchlight.session';

const storedTokenSchema = z.object({
  version: z.literal(1),
  sessionId: z.string(),
  token: z.string(),
});

/** Keeps the token in secure storage. Methods reject when that is unavailable, as on a locked phone. */
export function createTokenStorage(secureStorage: SecureStorageAdapter) {
  return {
    /** Resolves to null if there is no token, or if it belongs to another session. */
    async read(sessionId: string): Promise<string | null> {
      const stored = storedTokenSchema.safeParse(
        JSON.parse((await secureStorage.getItem(TOKEN_KEY)) ?? 'null'),
      );
      return stored.data?.sessionId === sessionId ? stored.data.token : null;
    },

    write: (sessionId: string, token: string) =>
      secureStorage.setItem(TOKEN_KEY, JSON.stringify({ version: 1, sessionId, token })),

    remove: () => secureStorage.removeItem(TOKEN_KEY),
  };
}
