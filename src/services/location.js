import * as Location from 'expo-location';

import { readPermissionStatus } from './permissions';

const FIX_TIMEOUT_MILLISECONDS = 15_000;
const RECENT_FIX_OPTIONS = { maxAge: 60_000, requiredAccuracy: 200 };
const WATCH_OPTIONS = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

/** Uses a subscription because `getCurrentPositionAsync` has no timeout and cannot be stopped. */
async function waitForFix(signal) {
  let resolveFix;
  const fix = new Promise((resolve) => (resolveFix = resolve));
  const resolveWithoutFix = () => resolveFix(null);
  signal.addEventListener('abort', resolveWithoutFix);
  const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, resolveFix);
  const timer = setTimeout(resolveWithoutFix, FIX_TIMEOUT_MILLISECONDS);
  return fix.finally(() => {
    clearTimeout(timer);
    subscription.remove();
  });
}

export const location = {
  getPermission: async () => readPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    readPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  /** Resolves with `{lat, lon}`, or with null after the timeout or once `signal` aborts. */
  async getPosition(signal) {
    const recentFix = await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS);
    if (signal.aborted) return null;
    const fix = recentFix ?? (await waitForFix(signal));
    return fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
  },
};
