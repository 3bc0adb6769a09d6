import { openSettings, openURL } from 'expo-linking';
import { sendSMSAsync } from 'expo-sms';
import { Platform } from 'react-native';

import type { LauncherAdapter } from './types';

export function createLauncherAdapter(): LauncherAdapter {
  return {
    openSystemSettings: () => openSettings(),
    async openDialler(phoneNumber) {
      await openURL(`tel:${phoneNumber}`);
    },
    async openSmsComposer(message) {
      await sendSMSAsync([], message);
    },
    async openMaps({ lat, lng, label }) {
      // toFixed avoids exponent notation near the equator and the prime meridian.
      const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
      // A geo: URI delimits its label with parentheses, which encodeURIComponent leaves as is.
      const encodedLabel = encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
      await openURL(
        Platform.OS === 'ios'
          ? `maps://?ll=${coordinates}&q=${encodedLabel}`
          : `geo:${coordinates}?q=${coordinates}(${encodedLabel})`,
      );
    },
  };
}
