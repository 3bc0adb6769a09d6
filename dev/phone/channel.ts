import type { Unsubscribe } from '@/adapters/types';

export type Channel<Value> = {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
};

/** A value emitted before anyone subscribes goes to the first subscriber, as after a cold start. */
export function createChannel<Value>(): Channel<Value> {
  const listeners = new Set<(value: Value) => void>();
  const heldValues: Value[] = [];
  return {
    emit(value) {
      if (listeners.size === 0) heldValues.push(value);
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      heldValues.splice(0).forEach((value) => listener(value));
      return () => listeners.delete(listener);
    },
  };
}
