import type { Adapters } from '@/adapters/types';
import type { ApiClient } from '@/api/createApiClient';
import type { SocketEvents } from '@/api/generated';
import type { Subscribable } from '@/utils/createEmitter';

import type { GroupCache } from './groups/createGroupCache';
import type { OfflineQueue } from './queue/queueTypes';
import type { Storage } from './storage/createStorage';
import type { ServerClock } from './sync/createServerClock';

export type LifecycleEvents = {
  /**
   * An account's storage became available, at launch or sign-in. Read it and make no request: the
   * first screen and background tasks wait for this. The queue and the groups are already
   * restored. The session may be expired.
   */
  restore: void;
  /** Once, after `restore`, with or without an account or a UI. */
  launch: void;
  /** A session became usable, at launch or sign-in. */
  authenticate: void;
  /**
   * Events may have been missed: at launch on screen, sign-in, connect and foreground, while signed
   * in. If a listener rejects, the event is repeated with backoff.
   */
  refetch: void;
  foreground: void;
  /** The session ended, whatever the cause: drop the caches, but not the queue or a running SOS. */
  sessionEnd: void;
  /** A 401 ended the session. Follows `sessionEnd`. */
  expire: { isAccountDeleted: boolean };
  /** The account leaves the phone: stop its work and reset its remaining stores. */
  signOut: void;
  /** Clear timers and subscriptions. */
  dispose: void;
};

/** What each service is made from. */
export type ServiceContext = {
  adapters: Adapters;
  /** Has no trailing slash. */
  apiUrl: string;
  /** Pass to each generated SDK function. */
  client: ApiClient;
  clock: ServerClock;
  /** Outlives a sign-out, so it holds nothing about an account. */
  deviceStorage: Storage;
  events: Subscribable<SocketEvents>;
  groupCache: GroupCache;
  lifecycle: Subscribable<LifecycleEvents>;
  queue: OfflineQueue;
  /** Scoped to the account, and deleted when it leaves the phone. */
  storage: Storage;
  /**
   * Awaits the launch's `restore`, and repeats a failed one. Resolves to false if storage is still
   * unreadable. A `restore` listener must not call it.
   */
  waitUntilRestored(): Promise<boolean>;
};
