import { addEventListener, getLinkingURL } from 'expo-linking';

import type { LinksAdapter } from './types';

export function createLinksAdapter(): LinksAdapter {
  return {
    subscribeToUrls(listener) {
      const subscription = addEventListener('url', ({ url }) => listener(url));
      const launchUrl = getLinkingURL();
      if (launchUrl !== null) listener(launchUrl);
      return () => subscription.remove();
    },
  };
}
