import { Dimensions } from 'react-native';
import { phoneStore } from './phoneStore';

/**
 * Makes `useWindowDimensions` report the simulated phone's `fontScale`, which is always 1 in a
 * browser. Call it before the first render, so that its listener precedes those of components.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = phoneStore.getState().fontScale;
  });
  phoneStore.subscribe(
    (state) => state.fontScale,
    () => window.visualViewport?.dispatchEvent(new Event('resize')),
  );
}
