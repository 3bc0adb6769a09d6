import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareAdapter } from './types';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared-files');

export function createShareAdapter(): ShareAdapter {
  return {
    async shareText(message) {
      await Share.share({ message });
    },
    async shareFile({ name, mimeType, content, encoding }) {
      const directory = getSharedDirectory();
      directory.create({ idempotent: true });
      // The file stays in the cache: on Android the receiving app can read it after shareAsync resolves.
      const file = new File(directory, name);
      file.create({ overwrite: true });
      file.write(content, { encoding });
      await shareAsync(file.uri, { mimeType });
    },
    async removeSharedFiles() {
      const directory = getSharedDirectory();
      if (directory.exists) directory.delete();
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
