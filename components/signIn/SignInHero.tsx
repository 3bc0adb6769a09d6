import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { FontScaleLimitContext } from '@/components/ui/FontScaleLimitContext';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';
import { COMPACT_FONT_SCALE_LIMIT } from '@/styles/theme';
import { useThemeColors } from '@/styles/useThemeColors';
import { PorchIllustration } from './PorchIllustration';

/** Takes the height that the form leaves. */
export function SignInHero() {
  const colors = useThemeColors();
  const isCompact = useIsCompact();
  return (
    <LinearGradient colors={[colors.night, colors.dusk]} style={{ flexGrow: 1 }}>
      <View className="grow items-center justify-center gap-1 px-gutter pt-2">
        <FontScaleLimitContext value={COMPACT_FONT_SCALE_LIMIT}>
          <Text role="heading" variant="wordmark" color="white">
            Porchlight
          </Text>
          <Text variant="lead" color="onPrimaryMuted" className="text-center">
            {'Know they’re OK.\nWithout tracking anyone.'}
          </Text>
        </FontScaleLimitContext>
      </View>
      <View className={`-mb-px ${isCompact ? '-mt-5' : '-mt-7'}`}>
        <PorchIllustration isWide={isCompact} />
      </View>
    </LinearGradient>
  );
}
