import { Appearance } from 'react-native';
import { create } from 'zustand';
import { colorsByScheme, type ThemeColors } from './theme';

type SchemeName = keyof typeof colorsByScheme;

// One subscription serves every text and icon, so they all switch in the same render.
const useSchemeStore = create<{ name: SchemeName }>()(() => ({
  name: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
}));

Appearance.addChangeListener(({ colorScheme }) => {
  // The system reports "unspecified" while the app changes state; NativeWind ignores it too.
  if (colorScheme === 'light' || colorScheme === 'dark')
    useSchemeStore.setState({ name: colorScheme });
});

/** Returns the system's colour scheme. */
export function useSchemeName(): SchemeName {
  return useSchemeStore((state) => state.name);
}

/** Returns the colours of the current scheme, for props that take no class. */
export function useThemeColors(): ThemeColors {
  return colorsByScheme[useSchemeName()];
}
