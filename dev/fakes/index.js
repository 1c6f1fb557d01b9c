import { createFakeBrowser } from './browser';
import { FakeDateTimePicker } from './DateTimePicker';
import { createFakeDevice } from './device';
import { createFakeFilePicker } from './filePicker';
import { createFakeHaptics } from './haptics';
import { createFakeLinks } from './links';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakeSharing } from './sharing';
import { createFakeSplashScreen } from './splashScreen';
import { createFakeStorage } from './storage';

/**
 * Returns a stand-in for each adapter of `createPhoneServices`.
 *
 * @param options The options of each stand-in, under the name of its service.
 */
export function createFakeServices(apiUrl, options = {}) {
  return {
    apiUrl,
    storage: createFakeStorage(),
    browser: createFakeBrowser(options.browser),
    DateTimePicker: FakeDateTimePicker,
    device: createFakeDevice(options.device),
    filePicker: createFakeFilePicker(options.filePicker),
    haptics: createFakeHaptics(),
    links: createFakeLinks(options.links),
    location: createFakeLocation(options.location),
    map: createFakeMap(options.map),
    network: createFakeNetwork(options.network),
    notifications: createFakeNotifications(options.notifications),
    sharing: createFakeSharing(),
    splashScreen: createFakeSplashScreen(),
  };
}
