import { writeNotifications } from './notificationWriter';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { createFakeStorage } from '../../dev/fakes/storage';
import { parseReminders } from '../domain/reminders';
import { createAccountStorage } from '../store/accountStorage';
import { loadSessionStore } from '../store/sessionStore';

function createReminders(...fireAtList) {
  const items = fireAtList.map((fireAt) => ({
    privilegeId: 'pass',
    privilegeTitle: 'Museum pass',
    organization: { name: 'Larkfield' },
    kind: 'expiry',
    dueDate: fireAt.slice(0, 10),
    daysLeft: 5,
    fireAt,
  }));
  return parseReminders(items, 'UTC');
}

async function createPhone() {
  jest.useFakeTimers({ now: Date.parse('2027-03-10T08:00Z') });
  const notifications = createFakeNotifications();
  const services = { notifications, storage: createFakeStorage() };
  const sessionStore = await loadSessionStore(services.storage);
  const session = { token: 'token' };
  sessionStore.getState().startSession(session);
  const accountStorage = createAccountStorage(services.storage, 'member');
  let account = { session, accountStorage };
  return {
    notifications,
    writeReminders: (...fireAtList) =>
      writeNotifications(services, account, createReminders(...fireAtList)),
    listIds: () => notifications.listScheduledIds(),
    restartApp: () => void (account = { session, accountStorage }),
    async signOut() {
      sessionStore.getState().endSession();
      await notifications.clearNotifications();
    },
  };
}

test('a second write touches only the dates that changed', async () => {
  const { notifications, writeReminders } = await createPhone();
  await writeReminders('2027-03-11T10:00Z', '2027-03-12T10:00Z', '2027-03-13T10:00Z');
  const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');
  const cancelSpy = jest.spyOn(notifications, 'cancelNotification');

  await writeReminders('2027-03-11T10:00Z', '2027-03-12T11:00Z');

  expect(scheduleSpy.mock.calls).toMatchObject([[{ id: 'reminder-2027-03-12' }]]);
  expect(cancelSpy.mock.calls).toEqual([['reminder-2027-03-13']]);
});

test('the first write after a restart schedules every date again', async () => {
  const { notifications, writeReminders, restartApp } = await createPhone();
  await writeReminders('2027-03-11T10:00Z');
  const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');

  restartApp();
  await writeReminders('2027-03-11T10:00Z');

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

test('of two concurrent writes, the later one decides', async () => {
  const { writeReminders, listIds } = await createPhone();
  await Promise.all([writeReminders('2027-03-11T10:00Z'), writeReminders('2027-03-12T10:00Z')]);
  expect(await listIds()).toEqual(['reminder-2027-03-12']);
});

test('a notified date is skipped when the settings move its time, after a restart too', async () => {
  const { notifications, writeReminders, listIds, restartApp } = await createPhone();
  await writeReminders('2027-03-10T10:00Z');
  jest.setSystemTime(Date.parse('2027-03-10T11:00Z'));
  await notifications.clearNotifications();

  restartApp();
  await writeReminders('2027-03-10T14:00Z', '2027-03-11T14:00Z');

  expect(await listIds()).toEqual(['reminder-2027-03-11']);
});

test('a date whose notification was cancelled in time can still be notified later', async () => {
  const { writeReminders, listIds } = await createPhone();
  await writeReminders('2027-03-10T10:00Z');
  await writeReminders();
  jest.setSystemTime(Date.parse('2027-03-10T11:00Z'));

  await writeReminders('2027-03-10T14:00Z');

  expect(await listIds()).toEqual(['reminder-2027-03-10']);
});

test('a notification that the system delays past its time is not cancelled', async () => {
  const { writeReminders, listIds } = await createPhone();
  await writeReminders('2027-03-10T10:00Z');
  jest.setSystemTime(Date.parse('2027-03-10T10:05Z'));

  await writeReminders('2027-03-10T10:00Z');

  expect(await listIds()).toEqual(['reminder-2027-03-10']);
});

test('a write after sign-out schedules nothing', async () => {
  const { writeReminders, listIds, signOut } = await createPhone();
  await signOut();
  await writeReminders('2027-03-11T10:00Z');
  expect(await listIds()).toEqual([]);
});

test('a sign-out during a write leaves no notification', async () => {
  const { notifications, writeReminders, listIds, signOut } = await createPhone();
  const { scheduleNotification } = notifications;
  jest.spyOn(notifications, 'scheduleNotification').mockImplementationOnce(async (notification) => {
    await signOut();
    await scheduleNotification(notification);
  });

  await writeReminders('2027-03-11T10:00Z', '2027-03-12T10:00Z');

  expect(await listIds()).toEqual([]);
});

test('the write after a failed one schedules what is missing', async () => {
  const { notifications, writeReminders, listIds } = await createPhone();
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Refused'));
  await expect(writeReminders('2027-03-11T10:00Z')).rejects.toThrow('Refused');

  await writeReminders('2027-03-11T10:00Z');

  expect(await listIds()).toEqual(['reminder-2027-03-11']);
});
