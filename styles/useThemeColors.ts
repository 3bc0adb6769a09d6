import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { colorsByScheme, type ThemeColors } from './theme';

function subscribeToAppearance(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getSchemeName() {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Returns the system's colour scheme. All callers switch in the same render. */
export function useSchemeName(): keyof typeof colorsByScheme {
  return useSyncExternalStore(subscribeToAppearance, getSchemeName);
}

/** Returns the colours of the current scheme, for props that take no class. */
export function useThemeColors(): ThemeColors {
  return colorsByScheme[useSchemeName()];
}
