export const storeResetters = new Set<() => void>();

/** Returns every zustand store to its initial state, as a new process would have it. */
export function resetStores(): void {
  storeResetters.forEach((resetStore) => resetStore());
}
