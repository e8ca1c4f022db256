import { getStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { speak } from 'expo-speech';
import { AppState, Linking, PixelRatio, Platform, Share } from 'react-native';
import DeviceInfo from 'react-native-device-info';

import { isWebUrl } from '../../domain/import/link/url';
import type { Device } from '../device';
import { getNativeModule } from './nativeModules';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  alarm: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** iOS is `inactive` under a system prompt or Control Center, where the app still runs and rings. */
const isForegroundState = (state: string | null | undefined) =>
  state === 'active' || state === 'inactive';

const readFormats = () => ({
  locale: getLocales()[0].languageTag,
  uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
});

export function createDevice(): Device {
  // Every displayed time reads the formats, and they change only in the system settings.
  let formats = readFormats();
  AppState.addEventListener('change', () => {
    formats = readFormats();
  });
  let keepAwakeCount = 0;

  return {
    appVersion: DeviceInfo.getVersion(),
    getLocale: () => formats.locale,
    uses24HourClock: () => formats.uses24HourClock,
    getFontScale: () => PixelRatio.getFontScale(),

    subscribeToFold(listener) {
      if (Platform.OS !== 'android') {
        listener(null);
        return () => {};
      }
      const foldModule = getNativeModule('Fold');
      const reportFold = () => listener(foldModule.getFold());
      const subscription = foldModule.addListener('onChange', reportFold);
      reportFold();
      return () => subscription.remove();
    },

    isForeground: () => isForegroundState(AppState.currentState),

    subscribeToForeground(listener) {
      // `inactive` is not reported: only `active` means that the cook has returned.
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'inactive') {
          listener(isForegroundState(state));
        }
      });
      return () => subscription.remove();
    },

    keepAwake() {
      // Each caller has its own tag, so that one screen cannot release another's request.
      const tag = `screen-${++keepAwakeCount}`;
      // Android rejects both calls once the activity is destroyed, which releases the display anyway.
      activateKeepAwakeAsync(tag).catch(() => {});
      return () => {
        deactivateKeepAwake(tag).catch(() => {});
      };
    },

    playHaptic(kind) {
      void HAPTICS[kind]();
    },
    speakText: text => speak(text),
    readClipboardText: () => getStringAsync(),

    async shareText(text) {
      await Share.share({ message: text });
    },

    async openUrl(url) {
      if (!isWebUrl(url)) {
        throw new Error(`url must be an http(s) URL, received "${url}"`);
      }
      await Linking.openURL(url);
    },

    openAppSettings: () => Linking.openSettings(),
  };
}
