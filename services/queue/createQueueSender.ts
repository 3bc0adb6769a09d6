import { ApiError, isInternalError, isRefusal } from '@/api/apiError';
import type { ApiClient } from '@/api/createApiClient';
import { getErrorMessage } from '@/api/errorMessage';
import type { QueueEntry } from '@/store/queueStore';
import { isSignedIn } from '@/store/sessionStore';
import { raiseToast } from '@/store/toastStore';
import { getBackoffDelayMs } from '@/utils/backoff';
import { logError, runDetached } from '@/utils/errors';
import { SECOND_MS } from '@/utils/time';

import type { QueueEntries } from './createQueueEntries';
import { getPriorityIndex, type QueueHandlers } from './queueTypes';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_URGENT_RETRY_DELAY_MS = 5 * SECOND_MS;

type QueueSenderOptions = {
  client: ApiClient;
  entries: QueueEntries;
  getHandlers(entry: QueueEntry): QueueHandlers<unknown>;
};

/** `entryFailed` is a 500 or a failed handler, which other entries may not meet. */
type AttemptResult = 'settled' | 'entryFailed' | 'connectionFailed';

/** Sends one entry at a time: the oldest of the highest priority. */
export function createQueueSender({ client, entries, getHandlers }: QueueSenderOptions) {
  let activeRun: Promise<void> | null = null;
  let activeAttempt: { entry: QueueEntry; controller: AbortController } | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isDisposed = false;

  const isUrgent = (entry: QueueEntry) => (getHandlers(entry).priority ?? 'normal') !== 'normal';
  const isOwnSos = (entry: QueueEntry) => getHandlers(entry).priority === 'ownSos';
  const getEntryPriorityIndex = (entry: QueueEntry) => getPriorityIndex(getHandlers(entry));

  function isBlockedBy(entry: QueueEntry, failedEntry: QueueEntry): boolean {
    if (entry.index <= failedEntry.index) return entry.id === failedEntry.id;
    const { blockingScope } = getHandlers(failedEntry);
    if (blockingScope === 'kind') return entry.type === failedEntry.type;
    return (
      blockingScope === 'priority' &&
      getEntryPriorityIndex(entry) === getEntryPriorityIndex(failedEntry)
    );
  }

  function findNextEntry(failedIds: Set<string>): QueueEntry | undefined {
    const failedEntries = entries.list().filter(({ id }) => failedIds.has(id));
    return entries
      .list()
      .filter((entry) => !failedEntries.some((failedEntry) => isBlockedBy(entry, failedEntry)))
      .sort(
        (first, second) =>
          getEntryPriorityIndex(first) - getEntryPriorityIndex(second) ||
          first.index - second.index,
      )[0];
  }

  function removeExpiredEntries() {
    for (const entry of entries.list()) {
      const { expiry } = getHandlers(entry);
      // A negative age means that the phone's clock was set back.
      if (expiry && Math.abs(Date.now() - entry.enqueuedAtMs) >= expiry.afterMs) {
        raiseToast({ tone: 'error', message: expiry.getMessage(entry.payload) });
        void entries.remove([entry]);
      }
    }
  }

  async function reportRefusal(entry: QueueEntry, error: ApiError) {
    const { onRefused } = getHandlers(entry);
    if (!onRefused) return raiseToast({ tone: 'error', message: getErrorMessage(error) });
    try {
      await onRefused(entry.payload, error);
    } catch (handlerError) {
      logError(`Handling the refusal of "${entry.type}"`, handlerError);
    }
  }

  async function sendEntry(entry: QueueEntry, signal: AbortSignal): Promise<AttemptResult> {
    try {
      await entries.waitUntilStored();
      if (signal.aborted) return 'connectionFailed';
      await getHandlers(entry).send(entry.payload, { client, signal });
      return 'settled';
    } catch (error) {
      if (isRefusal(error)) {
        await reportRefusal(entry, error);
        return 'settled';
      }
      if (error instanceof ApiError && !isInternalError(error)) return 'connectionFailed';
      logError(`Sending "${entry.type}"`, error);
      return 'entryFailed';
    }
  }

  function scheduleRetry() {
    failureCount += 1;
    const maxDelayMs = entries.list().some(isUrgent)
      ? MAX_URGENT_RETRY_DELAY_MS
      : MAX_RETRY_DELAY_MS;
    retryTimer = setTimeout(startSending, getBackoffDelayMs(failureCount, maxDelayMs));
  }

  async function sendAllEntries() {
    // Yields so that `flush` assigns `activeRun` before the `finally` block can clear it.
    await Promise.resolve();
    /** The entries that failed in this run and wait for the retry. */
    const failedIds = new Set<string>();
    /** Ends the run, so that a hanging entry of lower priority cannot delay the retry of an SOS. */
    let sosRetryTimer: ReturnType<typeof setTimeout> | undefined;
    let isSosRetryDue = false;
    try {
      while (isSignedIn() && !isDisposed && !isSosRetryDue) {
        removeExpiredEntries();
        const entry = findNextEntry(failedIds);
        if (!entry) break;

        const controller = new AbortController();
        activeAttempt = { entry, controller };
        const result = await sendEntry(entry, controller.signal);
        if (result === 'settled') {
          failureCount = 0;
          await entries.remove([entry]);
        } else if (result === 'entryFailed') {
          failedIds.add(entry.id);
          if (!isOwnSos(entry)) continue;
          sosRetryTimer ??= setTimeout(() => {
            isSosRetryDue = true;
            if (activeAttempt && !isOwnSos(activeAttempt.entry)) abortAttempt();
          }, MAX_URGENT_RETRY_DELAY_MS);
        } else if (!controller.signal.aborted) {
          return scheduleRetry();
        }
      }
      if (failedIds.size > 0 && !isDisposed) scheduleRetry();
    } finally {
      clearTimeout(sosRetryTimer);
      activeAttempt = null;
      activeRun = null;
      if (isSosRetryDue) startSending();
    }
  }

  function flush(): Promise<void> {
    clearTimeout(retryTimer);
    return (activeRun ??= sendAllEntries());
  }

  function startSending() {
    runDetached('Sending the queue', flush());
  }

  /** The sender continues with the next entry, which is the same one if that is still first. */
  function abortAttempt() {
    activeAttempt?.controller.abort();
  }

  return {
    flush,
    startSending,
    abortAttempt,
    getEntryInFlight: () => activeAttempt?.entry,

    dispose() {
      isDisposed = true;
      clearTimeout(retryTimer);
      abortAttempt();
    },
  };
}
