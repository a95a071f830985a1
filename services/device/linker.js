import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

/** @type {import('../adapters').Linker} */
export const linker = {
  // iOS rejects where it will not tell, which to the user is the same as not installed.
  canOpen: (url) => Linking.canOpenURL(url).catch(() => false),
  open: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to the phone-wide switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  share: (content) => Share.share(content),
  readClipboard: () => Clipboard.getStringAsync(),
};
