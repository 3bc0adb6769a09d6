import { Mutex } from 'async-mutex';

export type Update<State> = (state: State) => State;

/** Makes a request, and resolves to the update that puts its response in the state. */
type Load<State> = () => Promise<Update<State>>;

/** An urgent refetch waits for no other request. */
export type RefetchOptions = { isUrgent?: boolean };

type SnapshotSync<State> = {
  /** Applies `update` now and again after a refetch in flight, so it must keep the newer record. */
  applyUpdate(update: Update<State>): void;
  /**
   * Runs `load` and applies its update. Unless they are urgent, refetches run one at a time, and
   * calls with the same `key` share a run that has not started yet.
   */
  refetch(key: string, load: Load<State>, options?: RefetchOptions): Promise<void>;
};

/** Keeps a response from overwriting the events and later responses that arrived before it. */
export function createSnapshotSync<State>(
  getState: () => State,
  setState: (state: State) => void,
): SnapshotSync<State> {
  const mutex = new Mutex();
  const waitingRefetchesByKey = new Map<string, Promise<void>>();
  /** The updates since the oldest refetch in flight. A response is ordered by its request's start. */
  const updateLog: { update: Update<State> | null }[] = [];
  let inFlightCount = 0;

  async function runRefetch(load: Load<State>) {
    const logEntry: (typeof updateLog)[number] = { update: null };
    const logIndex = updateLog.push(logEntry) - 1;
    inFlightCount += 1;
    try {
      logEntry.update = await load();
      setState(
        updateLog
          .slice(logIndex)
          .reduce((state, { update }) => (update ? update(state) : state), getState()),
      );
    } finally {
      inFlightCount -= 1;
      if (inFlightCount === 0) updateLog.length = 0;
    }
  }

  return {
    applyUpdate(update) {
      if (inFlightCount > 0) updateLog.push({ update });
      setState(update(getState()));
    },

    refetch(key, load, { isUrgent = false } = {}) {
      if (isUrgent) return runRefetch(load);
      const run =
        waitingRefetchesByKey.get(key) ??
        mutex.runExclusive(() => {
          waitingRefetchesByKey.delete(key);
          return runRefetch(load);
        });
      waitingRefetchesByKey.set(key, run);
      return run;
    },
  };
}
