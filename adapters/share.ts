import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareAdapter } from './types';

export function createShareAdapter(): ShareAdapter {
  return {
    async shareText(message) {
      await Share.share({ message });
    },
    async shareFile({ name, mimeType, content, encoding }) {
      // The file stays in the cache: on Android the receiving app can read it after shareAsync resolves.
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(content, { encoding });
      await shareAsync(file.uri, { mimeType });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
