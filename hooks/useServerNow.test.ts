import { act, renderHook } from '@testing-library/react-native';

import { useConnectionStore } from '@/store/connectionStore';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { useServerNow } from './useServerNow';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('changes once per interval', () => {
  const { result } = renderHook(() => useServerNow(10 * SECOND_MS));

  act(() => jest.advanceTimersByTime(19 * SECOND_MS));

  expect(result.current).toBe(10 * SECOND_MS);
});

test('gives a later mount the same time as an earlier one', () => {
  const first = renderHook(() => useServerNow(10 * SECOND_MS));
  act(() => jest.advanceTimersByTime(4 * SECOND_MS));

  const second = renderHook(() => useServerNow(10 * SECOND_MS));

  expect(second.result.current).toBe(first.result.current);
});

test('follows a corrected clock offset at once', () => {
  const { result } = renderHook(() => useServerNow());

  act(() => useConnectionStore.setState({ serverClockOffsetMs: 10 * MINUTE_MS }));

  expect(result.current).toBe(10 * MINUTE_MS);
});

test('shares one timer, and clears it after the last unmount', () => {
  const setInterval = jest.spyOn(globalThis, 'setInterval');
  const clearInterval = jest.spyOn(globalThis, 'clearInterval');
  const hooks = [renderHook(() => useServerNow()), renderHook(() => useServerNow(SECOND_MS))];

  hooks.forEach(({ unmount }) => unmount());

  expect(setInterval).toHaveBeenCalledTimes(1);
  expect(clearInterval).toHaveBeenCalledTimes(1);
});
