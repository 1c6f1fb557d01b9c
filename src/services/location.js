import * as Location from 'expo-location';

import { readPermissionStatus } from './permissions';

export const location = {
  getPermission: async () => readPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    readPermissionStatus(await Location.requestForegroundPermissionsAsync()),
};
