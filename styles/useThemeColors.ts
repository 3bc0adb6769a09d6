import { Appearance, AppState } from 'react-native';
import { create } from 'zustand';
import { colorsByScheme, type ThemeColors } from './theme';

type SchemeName = keyof typeof colorsByScheme;

// One subscription serves every text and icon, so they all switch in the same render.
const useSchemeStore = create<{ name: SchemeName }>()(() => ({
  name: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
}));

/**
 * Switches when NativeWind switches the classes: only while the app is active. Otherwise text would
 * change before its background, as under Control Centre and in the app switcher's snapshots.
 */
function updateScheme(): void {
  const name = Appearance.getColorScheme();
  if (AppState.currentState === 'active' && (name === 'light' || name === 'dark')) {
    useSchemeStore.setState({ name });
  }
}

Appearance.addChangeListener(updateScheme);
AppState.addEventListener('change', updateScheme);

/** Returns the system's colour scheme. */
export function useSchemeName(): SchemeName {
  return useSchemeStore((state) => state.name);
}

/** Returns the colours of the current scheme, for props that take no class. */
export function useThemeColors(): ThemeColors {
  return colorsByScheme[useSchemeName()];
}
