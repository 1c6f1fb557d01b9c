import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;

function createResponse(identifier, data) {
  return { notification: { date: 1, request: { identifier, content: { data } } } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a notification that fires in the foreground is shown', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('on Android, the channel is created before the permission is requested', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const callNames = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async (id) => callNames.push(id));
  Notifications.requestPermissionsAsync.mockImplementation(async () => callNames.push('request'));

  expect(await notifications.requestPermission()).toBe('granted');
  expect(callNames).toEqual(['reminders', 'request']);
});

test('on Android, a channel that is turned off counts as blocked', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await notifications.getPermission()).toBe('blocked');
});

test.each([
  ['before the first request', 'undetermined', null],
  ['after a request', 'denied', { importance: 6 }],
])('on Android, a denied permission %s counts as %s', async (_name, expectedStatus, channel) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);
  expect(await notifications.getPermission()).toBe(expectedStatus);
});

test('a permission request is reported to the subscribers', async () => {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToPermissionRequests(listener);
  await notifications.requestPermission();
  unsubscribe();
  await notifications.requestPermission();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a notification is scheduled with its identifier, a date trigger and the channel', async () => {
  const content = { title: 'Ends tomorrow', body: 'Museum pass', data: { privilegeId: 'pass' } };
  await notifications.scheduleNotification({ id: 'reminder-1', fireTime: 5000, ...content });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { ...content, sound: true },
    trigger: { type: 'date', date: 5000, channelId: 'reminders' },
  });
});

test('a listed notification is cancelled by its identifier', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'reminder-1' }]);
  const [id] = await notifications.listScheduledIds();
  await notifications.cancelNotification(id);
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
});

test('the tap that started the app is delivered once, even if it also arrives as an event', () => {
  const response = createResponse('reminder-launch', { privilegeId: 'pass' });
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  emitResponse(response);

  expect(listener.mock.calls).toEqual([[{ privilegeId: 'pass' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap on a notification without data is delivered with an empty object', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  emitResponse(createResponse('reminder-group', null));
  expect(listener.mock.calls).toEqual([[{}]]);
});

test('clearing removes the pending and the shown notifications, and an unhandled tap', async () => {
  await notifications.clearNotifications();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
