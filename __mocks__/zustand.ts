// Jest loads this in place of zustand, so that no state leaks from one test into the next.
import type * as Zustand from 'zustand';

import { resetStores, storeResetters } from '@/test/storeRegistry';

const zustand = jest.requireActual<typeof Zustand>('zustand');

function createResettableStore<State>(initializer: Zustand.StateCreator<State>) {
  const store = zustand.create(initializer);
  storeResetters.add(() => store.setState(store.getInitialState(), true));
  return store;
}

export const { createStore, useStore } = zustand;

export function create<State>(initializer?: Zustand.StateCreator<State>) {
  return initializer ? createResettableStore(initializer) : createResettableStore;
}

beforeEach(resetStores);
