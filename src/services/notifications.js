import * as Notifications from 'expo-notifications';

import { readPermissionStatus } from './permissions';

export const notifications = {
  getPermission: async () => readPermissionStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () =>
    readPermissionStatus(await Notifications.requestPermissionsAsync()),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
