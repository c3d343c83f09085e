import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { LinksAdapter } from '../links';

export function createExpoLinksAdapter(): LinksAdapter {
  let isLaunchUrlConsumed = false;
  return {
    // Android 11 hides other apps from this check, so there a failed `openUrl` gives the answer.
    canOpenUrl: async (url) => Platform.OS === 'android' || Linking.canOpenURL(url),
    openUrl: async (url) => void (await Linking.openURL(url)),
    openSystemSettings: Linking.openSettings,
    subscribeToIncomingUrls(listener) {
      const launchUrl = isLaunchUrlConsumed ? null : Linking.getLinkingURL();
      isLaunchUrlConsumed = true;
      if (launchUrl) listener(launchUrl);
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
