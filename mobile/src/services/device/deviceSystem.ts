import { moveFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';
import { AppState, Linking } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import Share from 'react-native-share';
import { getCountryNames } from '../../data/countryNames';
import type { FileStore } from '../FileStore';
import type { HapticFeedback, SystemService } from '../SystemService';
import { getAbsolutePath } from './deviceFileStore';
import { subscribeToLinks } from './deviceLinks';

/** For device regions that are not countries, such as Europe (150) or World (001). */
const DEFAULT_COUNTRY = 'US';

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  impact: impactAsync,
  success: notificationAsync,
};

export function createDeviceSystem(fileStore: FileStore): SystemService {
  return {
    createUuid: randomUUID,
    getAppVersion: getVersion,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getCountry: () => (getCountry() in getCountryNames('en') ? getCountry() : DEFAULT_COUNTRY),
    uses24HourClock,
    // A phone without a vibration motor rejects, which is no reason to interrupt the user.
    playHaptic: feedback => void HAPTIC_PLAYERS[feedback]().catch(() => undefined),
    copyText: async text => Clipboard.setString(text),
    openUrl: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),

    async shareFile(path, mimeType) {
      await Share.open({ url: fileStore.getUri(path), type: mimeType, failOnCancel: false });
    },

    async pickDocument(destinationPath) {
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const cachedUri = assets?.[0]?.uri;
      if (!cachedUri) return false;
      await moveFile(decodeURIComponent(cachedUri), getAbsolutePath(destinationPath));
      return true;
    },

    subscribeToLinks,

    subscribeToAppState(listener) {
      // iOS can terminate an app from the switcher while it is only `inactive`.
      const subscription = AppState.addEventListener('change', status =>
        listener(status === 'active' ? 'foreground' : 'background'),
      );
      return () => subscription.remove();
    },
  };
}
