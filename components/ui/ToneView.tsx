import { View, type ViewProps } from 'react-native';
import { tones, type Tone } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';

/** A view filled with the colour of `tone`. Its content uses `tones[tone].content`. */
export function ToneView({ tone, style, ...viewProps }: ViewProps & { tone: Tone }) {
  const colors = useThemeColors();
  return <View style={[{ backgroundColor: colors[tones[tone].fill] }, style]} {...viewProps} />;
}
