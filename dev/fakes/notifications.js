import { createListenerSet } from './listeners';
import { createFakePermission } from './permission';

/** `launchTapData` is the `data` of the notification whose tap started the app. */
export function createFakeNotifications({ permission, launchTapData } = {}) {
  const fakePermission = createFakePermission(permission);
  const permissionListeners = createListenerSet();
  const tapListeners = createListenerSet();
  const scheduledById = new Map();
  const unhandledTaps = launchTapData ? [launchTapData] : [];

  return {
    ...fakePermission,
    async requestPermission() {
      const status = await fakePermission.requestPermission();
      permissionListeners.callListeners();
      return status;
    },
    subscribeToPermissionRequests: permissionListeners.addListener,
    listScheduledIds: async () => [...scheduledById.keys()],
    scheduleNotification: async (notification) =>
      void scheduledById.set(notification.id, notification),
    cancelNotification: async (id) => void scheduledById.delete(id),
    subscribeToTaps(listener) {
      unhandledTaps.splice(0).forEach((data) => listener(data));
      return tapListeners.addListener(listener);
    },
    clearNotifications: async () => scheduledById.clear(),

    /** Returns the pending notifications, the earliest first. */
    listScheduled: () =>
      [...scheduledById.values()].sort((first, second) => first.fireTime - second.fireTime),
    tapNotification: ({ data }) => tapListeners.callListeners(data),
  };
}
