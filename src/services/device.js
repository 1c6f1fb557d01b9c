import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

export const device = {
  appVersion: Constants.expoConfig.version,
  generateId: randomUUID,
  // Hermes can reject the system's name for a zone, such as Asia/Kolkata, until it has read it itself.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  /** Returns an ISO 3166 country code, or null. */
  getRegionCode: () => getLocales()[0].regionCode,
  openSystemSettings: () => Linking.openSettings(),
  isForeground: () => AppState.currentState !== 'background',

  /** Calls `listener(isForeground)` on each change. Returns the function that stops it. */
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" under a permission dialog, while the app is still on screen.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
