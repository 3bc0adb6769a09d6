import './global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { PhotoSourceProvider } from '@/components/shell/PhotoSourceProvider';
import { ServicesContext } from '@/hooks/useServices';
import { useSessionStage } from '@/hooks/useSessionStage';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/services/createServices';
import { logError, runDetached } from '@/utils/errors';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

runDetached('Keeping the splash screen', SplashScreen.preventAutoHideAsync());

/** The splash screen stays until the fonts and the stored session are read; neither needs a network. */
export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const stage = useSessionStage();
  const isReady = (areFontsLoaded || fontError !== null) && stage !== 'restoring';

  useEffect(() => {
    if (fontError) logError('Loading the fonts', fontError);
  }, [fontError]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <StatusBar style="auto" />
      <PhotoSourceProvider>
        <AppNavigation stage={stage} />
      </PhotoSourceProvider>
    </ServicesContext>
  );
}
