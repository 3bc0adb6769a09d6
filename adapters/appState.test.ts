import { AppState, type AppStateStatus } from 'react-native';

import { createAppStateAdapter } from './appState';

test('reports one change for the iOS sequence active, inactive, background', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  createAppStateAdapter().subscribeToVisibility(listener);
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];

  const states: AppStateStatus[] = ['inactive', 'background', 'active'];
  states.forEach((state) => emitChange?.(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
