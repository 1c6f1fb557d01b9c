import AsyncStorage from '@react-native-async-storage/async-storage';

import { browser } from './browser';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { map } from './map';
import { network } from './network';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { splashScreen } from './splashScreen';

/** Returns the app's adapters for the phone. Only an entry point imports this module. */
export function createPhoneServices(apiUrl) {
  return {
    apiUrl,
    storage: AsyncStorage,
    browser,
    DateTimePicker,
    device,
    filePicker,
    haptics,
    links,
    location,
    map,
    network,
    notifications,
    sharing,
    splashScreen,
  };
}
