import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { readPermissionStatus } from './permissions';

export const REMINDER_CHANNEL_ID = 'reminders';

const permissionListeners = new Set();
let lastTapKey = null;

// Without a handler, a notification that fires while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Benefit reminders',
    description: 'Before a benefit ends, and when one renews. At most one a day.',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission() {
  const status = readPermissionStatus(await Notifications.getPermissionsAsync());
  if (Platform.OS !== 'android') return status;
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  // Android 13 reports `denied` before the first request too. That request creates the channel.
  if (status === 'denied' && !channel) return 'undetermined';
  // The member can turn off the channel and leave the app's permission granted.
  const isChannelOff = channel?.importance === Notifications.AndroidImportance.NONE;
  return status === 'granted' && isChannelOff ? 'blocked' : status;
}

/** The tap that starts the app can arrive both as the last response and as an event. */
function handleResponse({ notification: { date, request } }, listener) {
  Notifications.clearLastNotificationResponse();
  const tapKey = `${request.identifier}/${date}`;
  if (tapKey === lastTapKey) return;
  lastTapKey = tapKey;
  listener(request.content.data ?? {});
}

export const notifications = {
  getPermission,

  async requestPermission() {
    // Android 13 shows its permission dialog only once a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync();
    permissionListeners.forEach((listener) => listener());
    return getPermission();
  },

  /** Calls `listener()` after each `requestPermission`. Returns the function that stops it. */
  subscribeToPermissionRequests(listener) {
    permissionListeners.add(listener);
    return () => permissionListeners.delete(listener);
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  /** Replaces the pending notification with the same `id`. `fireTime` is in milliseconds. */
  async scheduleNotification({ id, title, body, data, fireTime }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireTime,
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /**
   * Calls `listener(data)` once for each tap, the one that started the app included.
   * Returns the function that stops it.
   */
  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
      handleResponse(response, listener),
    );
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse, listener);
    return () => subscription.remove();
  },

  async clearNotifications() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
