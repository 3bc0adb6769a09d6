import { Mutex } from 'async-mutex';

export type Update<State> = (state: State) => State;

type SnapshotSync<State> = {
  /** Applies `update` now and again after a refetch in flight, so it must keep the newer record. */
  applyUpdate(update: Update<State>): void;
  /**
   * Runs `load` and applies the replacement that it resolves to. Refetches run one at a time, and
   * calls with the same `key` share a run that has not started yet.
   */
  refetch(key: string, load: () => Promise<Update<State>>): Promise<void>;
};

/** Keeps a response from overwriting the events that arrived while it was in flight. */
export function createSnapshotSync<State>(
  getState: () => State,
  setState: (state: State) => void,
): SnapshotSync<State> {
  const mutex = new Mutex();
  const waitingRefetchesByKey = new Map<string, Promise<void>>();
  let updatesDuringRefetch: Update<State>[] | null = null;

  async function runRefetch(key: string, load: () => Promise<Update<State>>) {
    waitingRefetchesByKey.delete(key);
    const updates: Update<State>[] = [];
    updatesDuringRefetch = updates;
    try {
      const replace = await load();
      setState([replace, ...updates].reduce((state, update) => update(state), getState()));
    } finally {
      updatesDuringRefetch = null;
    }
  }

  return {
    applyUpdate(update) {
      updatesDuringRefetch?.push(update);
      setState(update(getState()));
    },

    refetch(key, load) {
      const run = waitingRefetchesByKey.get(key) ?? mutex.runExclusive(() => runRefetch(key, load));
      waitingRefetchesByKey.set(key, run);
      return run;
    },
  };
}
