import type { StorageAdapter } from '@/adapters/types';

/** Stores in this tab's `sessionStorage`, under keys that start with `prefix`. */
export function createBrowserStorage(prefix: string): StorageAdapter {
  return {
    getItem: async (key) => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    multiGet: async (keys) =>
      keys.map((key) => [key, sessionStorage.getItem(prefix + key)] as const),
    multiRemove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(prefix + key)),
  };
}
