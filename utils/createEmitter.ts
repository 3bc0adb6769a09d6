import { logError } from './errors';

type Listener<Payload> = (payload: Payload) => unknown;

export type Subscribable<Events> = {
  /** Returns a function that unsubscribes. */
  on<Name extends keyof Events>(name: Name, listener: Listener<Events[Name]>): () => void;
};

export type Emitter<Events> = Subscribable<Events> & {
  /**
   * Calls the listeners in subscription order and awaits them together. A failure is logged and
   * does not affect other listeners. Resolves to whether all succeeded.
   */
  emit<Name extends keyof Events>(name: Name, payload: Events[Name]): Promise<boolean>;
};

export function createEmitter<Events>(): Emitter<Events> {
  const listenersByName: { [Name in keyof Events]?: Set<Listener<Events[Name]>> } = {};

  return {
    on(name, listener) {
      const listeners = (listenersByName[name] ??= new Set());
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async emit(name, payload) {
      const results = await Promise.all(
        Array.from(listenersByName[name] ?? [], async (listener) => {
          try {
            await listener(payload);
            return true;
          } catch (error) {
            logError(`Listener for "${String(name)}"`, error);
            return false;
          }
        }),
      );
      return results.every(Boolean);
    },
  };
}
