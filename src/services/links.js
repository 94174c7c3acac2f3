import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { palette } from '../constants/theme';

/** Each function rejects when the phone has no app that can handle the request. */
export const links = {
  openInAppBrowser: (url) => openBrowserAsync(url, { controlsColor: palette.rose }),
  openExternalUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
