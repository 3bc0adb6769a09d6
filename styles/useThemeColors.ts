import { useColorScheme } from 'react-native';
import { colorsByScheme, type ThemeColors } from './theme';

/** Returns the colours of the current scheme, for props that take no class. */
export function useThemeColors(): ThemeColors {
  return colorsByScheme[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
